import { createContext, useContext } from 'react';
import styled from 'styled-components/native';
import { textSize } from '../utils/theme';

const VARIANTS = {
  title: { size: 26, line: 32, weight: 800, role: 'heading', level: 1 },
  longTitle: { size: 20, line: 24, weight: 800, role: 'heading', level: 1 },
  heading: { size: 18, line: 24, weight: 700, role: 'heading', level: 2 },
  body: { size: 16, line: 22, weight: 400 },
  label: { size: 15, line: 20, weight: 700 },
  caption: { size: 13, line: 18, weight: 400 },
  small: { size: 12, line: 16, weight: 600 },
};

/** How far the user's setting may enlarge the text inside. Only parts that do not scroll set a limit. */
export const MostEnlarged = createContext(undefined);

/** `tone` is a name from the palette. */
const Text = ({ variant = 'body', tone = 'text', bold, center, role = VARIANTS[variant].role, ...props }) => (
  <Styled
    role={role}
    aria-level={role === 'heading' ? (VARIANTS[variant].level ?? 3) : undefined}
    maxFontSizeMultiplier={useContext(MostEnlarged)}
    $variant={VARIANTS[variant]}
    $tone={tone}
    $bold={bold}
    $center={center}
    {...props}
  />
);

const Styled = styled.Text`
  flex-shrink: 1;
  font-size: ${({ $variant, maxFontSizeMultiplier }) => textSize($variant.size, maxFontSizeMultiplier)}px;
  line-height: ${({ $variant, maxFontSizeMultiplier }) => textSize($variant.line, maxFontSizeMultiplier)}px;
  font-weight: ${({ $variant, $bold }) => ($bold ? 700 : $variant.weight)};
  color: ${({ theme, $tone }) => theme.colors[$tone]};
  text-align: ${({ $center }) => ($center ? 'center' : 'auto')};
`;

export default Text;
