import Icon from '../icons/Icon';
import Card from './Card';
import Stack from './Stack';
import Text from './Text';

/** A card that leads somewhere. Children, such as a Tag, go before the chevron. */
const LinkRow = ({ icon, label, detail, children, ...props }) => (
  <Card row {...props}>
    {icon && <Icon name={icon} tone="primary" size={24} />}
    <Stack row wrap grow justify="space-between">
      <Stack gap={2} style={{ maxWidth: '100%' }}>
        <Text bold>{label}</Text>
        {Boolean(detail) && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
    {props.onPress && <Icon name="chevron-right" />}
  </Card>
);

export default LinkRow;
