import NumberField from '../NumberField';
import Stack from '../Stack';

/** A field's `min` and `max` side by side, under their two `labels`. */
const BoundFields = ({ labels, signed = false, setting }) => (
  <Stack row gap={12} align="flex-start">
    {['min', 'max'].map((side, index) => (
      <Stack grow key={side}>
        <NumberField label={labels[index]} placeholder="No limit" signed={signed} {...setting(side)} />
      </Stack>
    ))}
  </Stack>
);

export default BoundFields;
