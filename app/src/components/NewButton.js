import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import { color, COLUMN_WIDTH } from '../utils/theme';
import Touchable from './Touchable';

const NewButton = ({ label, ...props }) => {
  const { width } = useWindowDimensions();
  const shadow = { boxShadow: `0 3px 8px ${useTheme().colors.shadow}` };
  return (
    <Disc style={shadow} aria-label={label} $right={Math.max(0, width - COLUMN_WIDTH) / 2 + 16} {...props}>
      <Icon name="plus" tone="onAccent" size={30} />
    </Disc>
  );
};

const Disc = styled(Touchable)`
  position: absolute;
  right: ${({ $right }) => $right}px;
  bottom: 16px;
  width: 60px;
  height: 60px;
  align-items: center;
  justify-content: center;
  border-radius: 30px;
  background-color: ${color('accent')};
`;

export default NewButton;
