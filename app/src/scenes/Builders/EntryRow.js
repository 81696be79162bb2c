import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

/** A type or workflow in its list. */
const EntryRow = ({ entry: { value, published, isEdited }, detail, onPress }) => (
  <Card row onPress={onPress}>
    <Stack grow gap={4}>
      <Text bold>{value.name || 'No name'}</Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
      <Stack row wrap gap={6}>
        {published && <Tag label={`Version ${published.version}`} />}
        {published?.archived && <Tag label="Archived" icon="archive-outline" />}
        {isEdited && <Tag tone="warning" icon="pencil-outline" label={published ? 'Unpublished edits' : 'Not published'} />}
      </Stack>
    </Stack>
    <Icon name="chevron-right" />
  </Card>
);

export default EntryRow;
