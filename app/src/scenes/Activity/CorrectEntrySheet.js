import { useState } from 'react';
import { reason } from '#rules/input';
import { activityInput } from '#rules/shifts/activity';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import { correctActivity } from '../../recoil/shifts';
import useForm from '../../utils/useForm';
import EntryFields from './EntryFields';

const schema = activityInput.pick({ kind: true, start: true, end: true, note: true }).extend({ reason });

const CorrectEntrySheet = ({ place, onClose }) => {
  // The entry as it was when the form opened, so that a colleague's later change is not sent back as an edit.
  const [entry] = useState(place.entry);
  const form = useForm({
    schema,
    initial: { kind: entry.kind, start: entry.start, end: entry.end, note: entry.note },
    onSubmit: ({ end = entry.end, ...values }) => correctActivity({ ...place, entry }, { ...values, end }),
  });
  return (
    <FormSheet title="Correct entry" form={form} onClose={onClose}>
      <EntryFields form={form} zone={place.site.timeZone} shortcuts={false} likelyEnd={() => entry.end ?? form.values.start} />
      <TextField label="Reason" multiline {...form.field('reason')} />
    </FormSheet>
  );
};

export default CorrectEntrySheet;
