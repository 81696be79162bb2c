import { changesBetween, clashingPaths, editedPaths, valueAt, withChanges } from '#rules/cases/changes';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { correctCase } from '../../recoil/incidents';
import useForm from '../../utils/useForm';
import useEntryWords from './useEntryWords';

/** A correction's changes, each from what to what, and its reason. Closing it loses nothing: the reason is kept with the rest. */
const ReviewSheet = ({ file, correction: { base, content, reason }, onReason, onSaved, onClose }) => {
  const { type, incident } = file;
  const wordsFor = useEntryWords(file);
  const changes = changesBetween(type, base, content);
  const clashes = clashingPaths(type, base, content, incident);
  const form = useForm({ initial: { reason }, onSubmit: async (values) => onSaved(await correctCase(file, { ...values, changes })) });
  const reasonField = form.field('reason');
  const wordsIn = (version, path) => wordsFor(path, valueAt(version, path));

  const footer = (
    <Stack>
      {Boolean(form.error) && <Notice tone="danger" message={form.error} />}
      <Button label={clashes.length > 0 ? 'Replace with my correction' : 'Save correction'} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
  return (
    <Sheet title="Review the correction" footer={footer} onClose={onClose}>
      <Card gap={12}>
        {editedPaths(type, base, content).map((path) => (
          <LabelledValue key={path} label={wordsIn(base, path).label} value={wordsIn(withChanges(base, changes), path).text}>
            <Text variant="caption" tone="muted">{`Was: ${wordsIn(base, path).text}`}</Text>
            {clashes.includes(path) && <Notice tone="warning" message={`Someone else has just changed this to: ${wordsIn(incident, path).text}`} />}
          </LabelledValue>
        ))}
      </Card>
      <TextField
        label="Reason"
        required
        multiline
        {...reasonField}
        onChange={(typed) => {
          reasonField.onChange(typed);
          onReason(typed);
        }}
      />
    </Sheet>
  );
};

export default ReviewSheet;
