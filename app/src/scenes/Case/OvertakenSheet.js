import FormSheet from '../../components/FormSheet';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import { addNote } from '../../recoil/incidents';
import useForm from '../../utils/useForm';

/** Shown when a colleague moved the case first. Their move stands, and what was `typed` here can become a note. */
const OvertakenSheet = ({ caseContext, action, typed, onClose }) => {
  const text = `My move to ${action.to} was not applied, because someone else moved the case first.\n\n${typed}`;
  const form = useForm({ onSubmit: () => typed && addNote(caseContext, { text }) });
  return (
    <FormSheet title={action.label} form={{ ...form, dirty: Boolean(typed) }} submitLabel={typed ? 'Keep this as a note' : 'OK'} onClose={onClose}>
      <Notice
        tone="warning"
        title="Someone else moved this case first"
        message={`It is now ${caseContext.incident.status}. Your move was not applied.`}
      />
      {Boolean(typed) && <LabelledValue label="What you entered" value={typed} />}
    </FormSheet>
  );
};

export default OvertakenSheet;
