import { nameInput } from '#rules/editing/inputs';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import useForm from '../../utils/useForm';

/** Asks for a name that none of `taken` has. */
const NameSheet = ({ taken, initial, help, onName, ...sheet }) => {
  const form = useForm({ schema: nameInput(taken), initial: { name: initial }, onSubmit: ({ name }) => onName(name) });
  return (
    <FormSheet form={form} submitLabel="Create" {...sheet}>
      <TextField label="Name" help={help} autoFocus {...form.field('name')} />
    </FormSheet>
  );
};

export default NameSheet;
