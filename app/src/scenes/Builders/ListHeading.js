import Button from '../../components/Button';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

/** A list's title, with the switch that shows the arrows for reordering it. */
const ListHeading = ({ title, count, reordering, onReorder }) => (
  <Stack row justify="space-between">
    <Text variant="heading">{title}</Text>
    {count > 1 && (
      <Button
        flush
        kind="quiet"
        icon={reordering ? 'check' : 'swap-vertical'}
        label={reordering ? 'Finish' : 'Reorder'}
        onPress={() => onReorder(!reordering)}
      />
    )}
  </Stack>
);

export default ListHeading;
