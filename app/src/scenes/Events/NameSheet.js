import { useState } from 'react';
import { sourceInput } from '#rules/inbox/inputs';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import { addEventSource, changeEventSource } from '../../recoil/eventSources';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';

/** Renames `source`, or without one adds a source and hands it to `onAdded`. */
const NameSheet = ({ source, onAdded, onClose }) => {
  const [id] = useState(newId);
  const form = useForm({
    schema: sourceInput,
    initial: { name: source?.name },
    onSubmit: ({ name }) => (source ? changeEventSource(source.id, { name }) : addEventSource({ id, name }).then(onAdded)),
  });
  return (
    <FormSheet title={source ? 'Rename source' : 'New source'} submitLabel={source ? 'Save' : 'Create'} form={form} onClose={onClose}>
      <TextField label="Name" help="The platform that will send events, as your team calls it." {...form.field('name')} />
    </FormSheet>
  );
};

export default NameSheet;
