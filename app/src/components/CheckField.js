import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { TOUCH_SIZE } from '../utils/theme';
import Field from './Field';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const CheckField = ({ label, help, error, value, onChange, disabled }) => (
  <Field error={error}>
    <Line role="checkbox" aria-label={label} aria-checked={Boolean(value)} disabled={disabled} onPress={() => onChange(!value)}>
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={value ? 'primary' : 'muted'} size={26} />
      <Stack grow gap={0}>
        <Text>{label}</Text>
        {Boolean(help) && (
          <Text variant="caption" tone="muted">
            {help}
          </Text>
        )}
      </Stack>
    </Line>
  </Field>
);

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TOUCH_SIZE}px;
`;

export default CheckField;
