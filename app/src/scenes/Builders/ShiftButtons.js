import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';

/** Moves the item at `index` of `count` up or down, through `onShift(steps)`. */
const ShiftButtons = ({ name, index, count, onShift }) => (
  <Stack row gap={0}>
    <IconButton icon="arrow-up" label={`Move ${name} up`} disabled={index === 0} onPress={() => onShift(-1)} />
    <IconButton icon="arrow-down" label={`Move ${name} down`} disabled={index === count - 1} onPress={() => onShift(1)} />
  </Stack>
);

export default ShiftButtons;
