import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import Findings from './Findings';

/** A part of a type or workflow in a list, with whatever is wrong `at` its paths. `aside` takes the place of the chevron. */
const PartRow = ({ builder, at, icon, title, detail, aside, children, ...card }) => (
  <Card row {...card}>
    <Icon name={icon} tone="primary" size={24} />
    <Stack grow gap={2}>
      <Text bold>{title}</Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
      {children}
      <Findings builder={builder} at={at} />
    </Stack>
    {aside || <Icon name="chevron-right" />}
  </Card>
);

export default PartRow;
