import { isDate } from '#rules/time/dates';
import Field from './Field';
import WallInput from './form/WallInput';
import IconButton from './IconButton';
import Stack from './Stack';

/** A calendar day, YYYY-MM-DD, which is the same in every zone. `min` and `max` are days too. */
const DateField = ({ value, onChange, min, max, error, clearable, ...field }) => (
  <Field {...field} error={error && value && !isDate(value) ? 'Finish the date: day, month and year.' : error}>
    <Stack row>
      <WallInput mode="date" label={field.label} value={value} onChange={onChange} min={min} max={max} error={error} />
      {clearable && Boolean(value) && <IconButton icon="close" tone="muted" label={`Clear ${field.label}`} onPress={() => onChange(undefined)} />}
    </Stack>
  </Field>
);

export default DateField;
