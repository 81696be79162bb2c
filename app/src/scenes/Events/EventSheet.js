import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { convertInput } from '#rules/inbox/inputs';
import ChoiceField from '../../components/ChoiceField';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormSheet from '../../components/FormSheet';
import ReasonSheet from '../../components/ReasonSheet';
import { handleExternalEvent } from '../../recoil/events';
import { useTypes } from '../../recoil/organization';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';

const Convert = ({ onSubmit, onClose }) => {
  const navigation = useNavigation();
  const types = useTypes().filter(({ archived }) => !archived);
  const options = types.map(({ id, name }) => ({ value: id, label: name })).sort((a, b) => a.label.localeCompare(b.label));
  const convert = async (values) => {
    const draft = await onSubmit(values);
    navigation.navigate('Report', { id: draft.id });
  };
  const form = useForm({ schema: convertInput, onSubmit: convert });
  return (
    <FormSheet title="Convert to an incident" submitLabel="Start the report" form={{ ...form, dirty: false }} onClose={onClose}>
      <ChoiceField label="Incident type" options={options} {...form.field('typeId')} />
    </FormSheet>
  );
};

const Dismiss = ({ onSubmit, onClose }) => {
  const navigation = useNavigation();
  const dismiss = async (values) => {
    await onSubmit(values);
    showMessage({ message: 'Event dismissed', type: 'success' });
    navigation.goBack();
  };
  const message = 'It stays on the record, with your name and the reason.';
  return <ReasonSheet title="Dismiss this event?" message={message} submitLabel="Dismiss event" onSubmit={dismiss} onClose={onClose} />;
};

const Return = ({ externalEvent, onSubmit, onClose }) => {
  const message = externalEvent.draftId
    ? 'Someone else can then take it up. The draft stays with its author, but is no longer tied to this event.'
    : 'It counts as new again. The dismissal stays in the audit trail.';
  return <ConfirmSheet title="Return it to the inbox?" message={message} submitLabel="Return" onConfirm={() => onSubmit()} onClose={onClose} />;
};

const SHEETS = { convert: Convert, dismiss: Dismiss, return: Return };

/** Takes one `step` with an event. The write keeps its id for as long as the sheet is open, so trying again is safe. */
const EventSheet = ({ step, externalEvent, onClose }) => {
  const [id] = useState(newId);
  const submit = (values) => handleExternalEvent(externalEvent.id, step, { ...values, id });
  const Step = SHEETS[step];
  return <Step externalEvent={externalEvent} onSubmit={submit} onClose={onClose} />;
};

export default EventSheet;
