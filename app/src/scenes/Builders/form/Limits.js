import CheckField from '../../../components/CheckField';
import DateField from '../../../components/DateField';
import NumberField from '../../../components/NumberField';
import Stack from '../../../components/Stack';

const BOUND_LABELS = {
  number: ['Minimum', 'Maximum'],
  multi: ['Fewest choices', 'Most choices'],
  repeat: ['Fewest entries', 'Most entries'],
};

/** The bounds that a kind of field can have. `setting(key)` gives an input's value, change and error. */
const Limits = ({ kind, setting }) => {
  if (kind === 'text') {
    return (
      <Stack gap={16}>
        <CheckField label="Several lines" help="For a longer account." {...setting('multiline')} />
        <NumberField label="Most characters" placeholder="No limit" {...setting('maxLength')} />
      </Stack>
    );
  }
  if (kind === 'date') {
    return (
      <Stack gap={16}>
        <DateField label="Earliest date" clearable {...setting('min')} />
        <DateField label="Latest date" clearable {...setting('max')} />
      </Stack>
    );
  }
  if (!BOUND_LABELS[kind]) return null;
  return (
    <Stack row gap={12} align="flex-start">
      {['min', 'max'].map((side, index) => (
        <Stack grow key={side}>
          <NumberField label={BOUND_LABELS[kind][index]} placeholder="No limit" signed={kind === 'number'} {...setting(side)} />
        </Stack>
      ))}
    </Stack>
  );
};

export default Limits;
