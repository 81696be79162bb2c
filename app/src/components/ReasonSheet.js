import { reasonInput } from '#rules/input';
import useForm from '../utils/useForm';
import FormSheet from './FormSheet';
import TextField from './TextField';

/** Asks why, for the record. `onSubmit` gets `{ reason }`. */
const ReasonSheet = ({ onSubmit, ...sheet }) => {
  const form = useForm({ schema: reasonInput, onSubmit });
  return (
    <FormSheet form={form} {...sheet}>
      <TextField label="Reason" multiline {...form.field('reason')} />
    </FormSheet>
  );
};

export default ReasonSheet;
