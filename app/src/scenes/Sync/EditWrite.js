import { z } from 'zod';
import { time } from '#rules/input';
import { capitalize } from '#rules/text';
import DateField from '../../components/DateField';
import DateTimeField from '../../components/DateTimeField';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import NumberField from '../../components/NumberField';
import TextField from '../../components/TextField';
import { queueAndWait } from '../../recoil/outbox';
import { deviceZone } from '../../services/session/clock';
import { withEdits } from '../../services/sync/rewrites';
import useForm from '../../utils/useForm';

const words = { Input: TextField, multiline: true };
const moment = { Input: DateTimeField, shortcuts: false, schema: time };

// What a member typed into a write, by its key in the body. A report is edited in its own form instead.
const INPUTS = {
  start: moment,
  end: moment,
  startedAt: { ...moment, label: 'Start' },
  date: { Input: DateField },
  minutes: { Input: NumberField },
  category: { Input: TextField },
  text: { ...words, label: 'Note' },
  note: words,
  reason: words,
  mitigation: words,
};

const keysOf = ({ body, problem }) => Object.keys(INPUTS).filter((key) => body[key] != null || problem.fields?.[key]);

/** Whether editing could get a write past its refusal. No edit helps one that the member may not make. */
export const canEdit = (write) =>
  Boolean(write.problem) && (write.kind === 'submit' || (!['refused', 'not_found'].includes(write.problem.code) && keysOf(write).length > 0));

const EditWrite = ({ write, onClose }) => {
  const problem = write.problem ?? {};
  const keys = keysOf({ ...write, problem });
  // An activity whose case refused it still belongs in its shift.
  const unlinked = problem.fields?.incidentId && {
    ...write,
    body: { ...write.body, incidentId: null },
    preview: { ...write.preview, incidentId: null },
  };
  const form = useForm({
    schema: z.object(Object.fromEntries(keys.map((key) => [key, INPUTS[key].schema ?? z.unknown().optional()]))),
    initial: write.body,
    onSubmit: (edits) => queueAndWait(withEdits(unlinked || write, edits), { keep: true }),
  });
  return (
    <FormSheet
      title="Edit and send again"
      message={write.summary}
      form={form}
      submitLabel={unlinked ? 'Send without the case' : 'Send again'}
      onClose={onClose}>
      {Boolean(problem.message) && !keys.some((key) => problem.fields?.[key]) && !form.error && <Notice tone="danger" message={problem.message} />}
      {keys.map((key) => {
        const { Input, schema, label = capitalize(key), ...props } = INPUTS[key];
        const field = form.field(key);
        const error = field.error ?? (field.value === write.body[key] ? problem.fields?.[key] : undefined);
        return <Input key={key} label={label} {...(schema && { zone: write.zone ?? deviceZone() })} {...props} {...field} error={error} />;
      })}
    </FormSheet>
  );
};

export default EditWrite;
