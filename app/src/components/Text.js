import styled from 'styled-components/native';

const VARIANTS = {
  title: { size: 26, line: 32, weight: 800, role: 'heading' },
  heading: { size: 18, line: 24, weight: 700, role: 'heading' },
  body: { size: 16, line: 22, weight: 400 },
  label: { size: 15, line: 20, weight: 700 },
  caption: { size: 13, line: 18, weight: 400 },
};

/** `tone` is a name from the palette. */
const Text = ({ variant = 'body', tone = 'text', bold, center, ...props }) => (
  <Styled role={VARIANTS[variant].role} $variant={VARIANTS[variant]} $tone={tone} $bold={bold} $center={center} {...props} />
);

const Styled = styled.Text`
  flex-shrink: 1;
  font-size: ${({ $variant }) => $variant.size}px;
  line-height: ${({ $variant }) => $variant.line}px;
  font-weight: ${({ $variant, $bold }) => ($bold ? 700 : $variant.weight)};
  color: ${({ theme, $tone }) => theme.colors[$tone]};
  text-align: ${({ $center }) => ($center ? 'center' : 'auto')};
`;

export default Text;
