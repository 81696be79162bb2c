import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { TOUCH_SIZE } from '../utils/theme';
import Text from './Text';
import Touchable from './Touchable';

/** A small control in a screen's green header, with a full-sized touch target. */
const HeaderPill = ({ label, icon, iconAfter, selected, ...props }) => {
  const tone = selected ? 'header' : 'onHeader';
  return (
    <Target {...props}>
      <Pill $selected={selected}>
        {Boolean(icon) && <Icon name={icon} tone={tone} size={18} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {Boolean(iconAfter) && <Icon name={iconAfter} tone={tone} size={18} />}
      </Pill>
    </Target>
  );
};

const Target = styled(Touchable)`
  min-height: ${TOUCH_SIZE}px;
  justify-content: center;
`;

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 8px 12px;
  border-radius: 20px;
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'onHeader' : 'headerPill']};
`;

export default HeaderPill;
