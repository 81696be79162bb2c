import { ACTIVITY_LABELS } from '#rules/shifts/activity';
import CheckField from '../../components/CheckField';
import ChoiceField from '../../components/ChoiceField';
import DateTimeField from '../../components/DateTimeField';
import TextField from '../../components/TextField';

const KINDS = Object.entries(ACTIVITY_LABELS).map(([value, label]) => ({ value, label }));

/** An entry's kind, times and note. `likelyEnd()` is the end that it gets when it is marked as ended. */
const EntryFields = ({ form, zone, shortcuts, likelyEnd }) => {
  const hasEnd = form.values.end !== null;
  return (
    <>
      <ChoiceField label="Kind" options={KINDS} {...form.field('kind')} />
      <DateTimeField label="Start" zone={zone} shortcuts={shortcuts} {...form.field('start')} />
      <CheckField label="It has ended" value={hasEnd} onChange={(ended) => form.set('end', ended ? likelyEnd() : null)} />
      {hasEnd && <DateTimeField label="End" zone={zone} shortcuts={false} {...form.field('end')} />}
      <TextField label="Note" multiline {...form.field('note')} />
    </>
  );
};

export default EntryFields;
