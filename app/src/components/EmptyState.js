import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { color } from '../utils/theme';
import Button from './Button';
import Text from './Text';

/** `action` is a Button's props. */
const EmptyState = ({ icon = 'tray', title, message, action }) => (
  <Box>
    <Halo>
      <Icon name={icon} tone="primary" size={34} />
    </Halo>
    <Text variant="heading" center>
      {title}
    </Text>
    {Boolean(message) && (
      <Text tone="muted" center>
        {message}
      </Text>
    )}
    {action && <Button kind="secondary" {...action} />}
  </Box>
);

const Box = styled.View`
  align-items: center;
  gap: 12px;
  padding: 40px 24px;
`;

const Halo = styled.View`
  padding: 18px;
  border-radius: 48px;
  background-color: ${color('primarySoft')};
`;

export default EmptyState;
