import Stack from './Stack';
import Text from './Text';

/** A read-only value under its small green label. */
const LabelledValue = ({ label, value, children }) => (
  <Stack gap={2}>
    <Text variant="caption" tone="primary" bold>
      {label}
    </Text>
    {value !== undefined && <Text selectable>{value}</Text>}
    {children}
  </Stack>
);

export default LabelledValue;
