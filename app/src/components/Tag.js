import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { colorsOfTone } from '../utils/theme';
import Text from './Text';

/** A word on a coloured chip. Tones: muted, primary, info, warning, danger, and accent for the gravest. */
const Tag = ({ label, tone = 'muted', icon }) => {
  const [ground, ink] = colorsOfTone(tone);
  return (
    <Chip $ground={ground}>
      {icon && <Icon name={icon} tone={ink} size={14} />}
      <Text variant="caption" tone={ink} bold>
        {label}
      </Text>
    </Chip>
  );
};

const Chip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({ theme, $ground }) => theme.colors[$ground]};
`;

export default Tag;
