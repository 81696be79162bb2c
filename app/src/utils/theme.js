import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { dark, light } from './colors';
import { TEXT_SCALE } from './textScale';

export const WIDE_FROM = 960;
export const TOUCH_SIZE = 48;

/** A size of type, enlarged as the user asks, up to `most` times. */
export const textSize = (size, most = Infinity) => size * Math.min(TEXT_SCALE, most);

export const SIDE_BAR_WIDTH = textSize(200);

// One object serves Paper and styled-components, so Paper's controls and the kit are one design.
const build = (base, palette) => ({
  ...base,
  roundness: 4,
  columnWidth: textSize(720),
  colors: {
    ...base.colors,
    ...palette,
    primaryContainer: palette.primarySoft,
    onPrimaryContainer: palette.primary,
    secondary: palette.primary,
    secondaryContainer: palette.primarySoft,
    onSecondaryContainer: palette.primary,
    background: palette.sheet,
    onBackground: palette.text,
    surface: palette.sheet,
    onSurface: palette.text,
    surfaceVariant: palette.card,
    onSurfaceVariant: palette.muted,
    outlineVariant: palette.line,
    error: palette.danger,
    backdrop: palette.shadow,
    elevation: { level0: 'transparent', ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.sheet])) },
  },
});

export const themes = { light: build(MD3LightTheme, light), dark: build(MD3DarkTheme, dark) };

/** For a styled component: `color: ${color('text')};`. */
export const color = (name) => (props) => props.theme.colors[name];

/** The names of the ground and the ink of a tone. */
export const colorsOfTone = (tone) => (tone === 'accent' ? ['accent', 'onAccent'] : [`${tone}Soft`, tone]);
