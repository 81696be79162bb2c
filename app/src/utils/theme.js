import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { dark, light } from './colors';

export const COLUMN_WIDTH = 720;
export const TOUCH_SIZE = 48;

// One object serves Paper and styled-components, so Paper's controls and the kit are one design.
const build = (base, palette) => ({
  ...base,
  roundness: 4,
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
