import Stack from './Stack';
import Text from './Text';

/** The label, hint and error around any input. */
const Field = ({ label, help, required, error, children, ...props }) => (
  <Stack gap={6} {...props}>
    {Boolean(label) && (
      <Text variant="label">
        {label}
        {required && (
          <Text variant="caption" tone="muted">
            {'  Required'}
          </Text>
        )}
      </Text>
    )}
    {Boolean(help) && (
      <Text variant="caption" tone="muted">
        {help}
      </Text>
    )}
    {children}
    {Boolean(error) && (
      <Text variant="caption" tone="danger" bold role="alert">
        {error}
      </Text>
    )}
  </Stack>
);

export default Field;
