import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { TOUCH_SIZE } from '../utils/theme';
import Touchable from './Touchable';

const IconButton = ({ icon, label, tone = 'primary', ...props }) => (
  <Target aria-label={label} {...props}>
    <Icon name={icon} tone={tone} size={24} />
  </Target>
);

const Target = styled(Touchable)`
  width: ${TOUCH_SIZE}px;
  height: ${TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: 24px;
`;

export default IconButton;
