import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import { TOUCH_SIZE } from '../utils/theme';
import Text from './Text';
import Touchable from './Touchable';

const KINDS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'primarySoft', ink: 'primary' },
  quiet: { ink: 'primary' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  onHeader: { ground: 'onHeader', ink: 'header' },
};

/** `flush` lines the words of a quiet button up with the right edge of the content. */
const Button = ({ label, kind = 'primary', icon, busy, disabled, grow, flush, ...props }) => {
  const { colors } = useTheme();
  const { ground, ink } = KINDS[kind];
  return (
    <Shape $ground={colors[ground] ?? 'transparent'} $grow={grow} $flush={flush} disabled={disabled || busy} aria-busy={busy} {...props}>
      {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : icon && <Icon name={icon} tone={ink} size={20} />}
      <Text tone={ink} bold center>
        {label}
      </Text>
    </Shape>
  );
};

const Shape = styled(Touchable)`
  flex-direction: row;
  flex-grow: ${({ $grow }) => ($grow ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: ${TOUCH_SIZE}px;
  margin-right: ${({ $flush }) => ($flush ? -12 : 0)}px;
  padding: 10px ${({ $flush }) => ($flush ? 12 : 18)}px;
  border-radius: 16px;
  background-color: ${({ $ground }) => $ground};
`;

export default Button;
