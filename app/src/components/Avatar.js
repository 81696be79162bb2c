import styled from 'styled-components/native';
import Text from './Text';

const initialsOf = (name) => {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
};

/** A member's initials. It only decorates: the name stands beside it. */
const Avatar = ({ member }) => {
  const tone = member.active ? 'primary' : 'muted';
  return (
    <Disc $tone={tone} aria-hidden>
      <Text bold tone={tone} maxFontSizeMultiplier={1.2}>
        {initialsOf(member.displayName)}
      </Text>
    </Disc>
  );
};

const Disc = styled.View`
  width: 48px;
  height: 48px;
  align-items: center;
  justify-content: center;
  border-radius: 24px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;

export default Avatar;
