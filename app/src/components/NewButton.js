import styled, { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import { color } from '../utils/theme';
import Column from './Column';
import Touchable from './Touchable';

const NewButton = ({ label, ...props }) => {
  const shadow = { boxShadow: `0 3px 8px ${useTheme().colors.shadow}` };
  return (
    <Corner pointerEvents="box-none">
      <Disc style={shadow} aria-label={label} {...props}>
        <Icon name="plus" tone="onAccent" size={30} />
      </Disc>
    </Corner>
  );
};

const Corner = styled(Column)`
  position: absolute;
  bottom: 16px;
  align-items: flex-end;
`;

const Disc = styled(Touchable)`
  width: 60px;
  height: 60px;
  align-items: center;
  justify-content: center;
  border-radius: 30px;
  background-color: ${color('accent')};
`;

export default NewButton;
