import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import Button from './Button';
import Stack from './Stack';
import Text from './Text';

const ICONS = { info: 'information-outline', primary: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline' };

/** A message that stays in the page. `action` is a Button's props. */
const Notice = ({ tone = 'info', icon = ICONS[tone], title, message, action, children, ...props }) => (
  <Box $tone={tone} role={tone === 'danger' ? 'alert' : 'status'} {...props}>
    <Icon name={icon} tone={tone} />
    <Stack grow gap={4}>
      {Boolean(title) && (
        <Text bold tone={tone}>
          {title}
        </Text>
      )}
      {Boolean(message) && <Text>{message}</Text>}
      {children}
      {action && <Action kind="quiet" {...action} />}
    </Stack>
  </Box>
);

const Box = styled.View`
  flex-direction: row;
  align-items: flex-start;
  gap: 10px;
  padding: 12px;
  border-radius: 16px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;

const Action = styled(Button)`
  align-self: flex-start;
  margin: -6px 0 -10px -18px;
`;

export default Notice;
