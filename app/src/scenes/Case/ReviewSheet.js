import { useState } from 'react';
import { clashingPaths, correctedCase, correctionFor } from '#rules/cases/changes';
import { changedPaths } from '#rules/cases/revisions';
import { describeChange, describeEntryIn } from '#rules/history/entries';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { correctCase } from '../../recoil/incidents';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';
import { useEntryContext } from './useEntryWords';

const clashSentence = ({ verb, was }, first) => {
  if (verb === 'added') return 'Someone else has just removed this.';
  if (verb === 'removed') return `Someone else has just ${first.given ? 'changed' : 'added'} this.`;
  return `Someone else has just changed this to: ${was.text}`;
};

const Change = ({ change, first, clashes }) => {
  const { label, verb, was, is } = change;
  return (
    <LabelledValue label={verb ? `${label} ${verb}` : label} value={verb === 'removed' ? was.text : is.text}>
      {!verb && <Text variant="caption" tone="muted">{`Was: ${first.text}`}</Text>}
      {clashes && <Notice tone="warning" message={clashSentence(change, first)} />}
    </LabelledValue>
  );
};

/** What a correction would do to the case as it stands, and its reason. Closing it loses nothing: the reason is kept with the rest. */
const ReviewSheet = ({ caseContext, correction, onReason, onSaved, onClose }) => {
  const { base, reason } = correction;
  const context = useEntryContext(caseContext);
  // While saving, compare with the case as it was: the queued correction is applied at once, and the list of changes would empty.
  const [sentFrom, setSentFrom] = useState(null);
  const form = useForm({
    initial: { reason },
    onSubmit: async (values) => {
      setSentFrom(caseContext.incident);
      onSaved(await correctCase(caseContext, { ...values, ...correctionFor(caseContext.type, correction, caseContext.incident, newId()) }));
    },
  });
  const present = form.busy ? sentFrom : caseContext.incident;
  const after = correctedCase(caseContext.type, present, correctionFor(caseContext.type, correction, present));
  const paths = changedPaths(present, after);
  const clashes = clashingPaths(paths, base, present);
  const hasClash = clashes.length > 0;
  const reasonField = form.field('reason');

  const footer = (
    <Stack>
      {Boolean(form.error) && <Notice tone="danger" message={form.error} />}
      {/* A colleague's change can arrive at any moment, so a tap meant for Save must never land on Replace. */}
      {hasClash && <Button label="Replace with my correction" busy={form.busy} onPress={form.submit} />}
      <Button label="Save correction" disabled={hasClash} busy={form.busy && !hasClash} onPress={form.submit} />
    </Stack>
  );
  return (
    <Sheet title="Review the correction" footer={footer} onClose={onClose}>
      <Card gap={12}>
        {paths.length === 0 && <Text>Someone else has just made the same correction.</Text>}
        {paths.map((path) => (
          <Change
            key={path}
            change={describeChange(path, present, after, context)}
            first={describeEntryIn(base, path, context)}
            clashes={clashes.includes(path)}
          />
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
