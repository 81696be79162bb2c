import { countOf } from '#rules/text';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

const progressOf = ({ remaining, wrong, isMarked, attaching, refusal }) => {
  if (attaching) return { icon: 'content-save-outline', tone: 'muted', words: 'Saving attachments…' };
  if (remaining > 0) return { icon: 'progress-pencil', tone: isMarked ? 'danger' : 'muted', words: `${countOf(remaining, 'required answer')} left` };
  if (wrong > 0)
    return { icon: 'alert-circle-outline', tone: isMarked ? 'danger' : 'warning', words: `${countOf(wrong, 'entry', 'entries')} to put right` };
  return refusal ? null : { icon: 'check-circle-outline', tone: 'primary', words: 'All required answers given' };
};

/** How far the report is, and its two ways out. It stays in view, so whatever must be seen at once is said here. */
const ReportFooter = ({ saveProblem, submitting, onSave, onRetrySave, onSubmit, ...state }) => {
  const progress = progressOf(state);
  return (
    <Stack>
      {saveProblem ? (
        <Notice tone="danger" message={saveProblem.message} action={{ label: 'Try again', onPress: onRetrySave }} />
      ) : (
        Boolean(state.refusal) && <Notice tone="danger" message={state.refusal} />
      )}
      {progress && (
        <Stack row gap={6} justify="center" aria-live="polite">
          <Icon name={progress.icon} tone={progress.tone} size={16} />
          <Text variant="caption" tone={progress.tone} bold>
            {progress.words}
          </Text>
        </Stack>
      )}
      <Stack row wrap align="stretch">
        <Button kind="secondary" label="Save draft" disabled={submitting} onPress={onSave} />
        <Button grow label="Submit" busy={submitting} disabled={state.attaching} onPress={onSubmit} />
      </Stack>
    </Stack>
  );
};

export default ReportFooter;
