import { showMessage } from 'react-native-flash-message';
import { compileForm, fieldAt } from '#rules/forms/compile';
import { listOf } from '#rules/text';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import { addDraftToCase, severityOf } from '../../recoil/drafts';
import { useCase } from '../../recoil/incidents';
import useForm from '../../utils/useForm';

const LABELS = {
  typeId: 'Type',
  title: 'Title',
  siteId: 'Site',
  severity: 'Severity',
  location: 'Location',
  occurredAt: 'Occurred at',
  persons: 'Persons involved',
  media: 'Photos and videos',
};
const NAMED_AT_MOST = 3;

const whatIsMissing = ({ unsaid = [] }, type) => {
  const labels = unsaid.map((path) => LABELS[path] ?? fieldAt(compileForm(type.fields), path.slice('answers.'.length))?.label).filter(Boolean);
  if (labels.length === 0 || labels.length > NAMED_AT_MOST) return 'some of what is here';
  return `what is here under ${listOf(
    labels.map((label) => `“${label}”`),
    'and'
  )}`;
};

/** Takes the place of Submit when the report went in from another device, without what was added on this one. */
const FiledElsewhere = ({ draft, type, onDone }) => {
  const { caseContext, error } = useCase(draft.id);
  const form = useForm({
    onSubmit: async () => {
      await addDraftToCase(draft, type, caseContext);
      showMessage({ message: `Added to #${draft.filedAs}`, type: 'success' });
      onDone();
    },
  });
  const problem = form.error ?? (!caseContext && error?.message);
  const isUnalerted = severityOf(draft, type) === 'critical' && caseContext?.incident.severity !== 'critical';
  const advice = isUnalerted
    ? 'Directors have not been alerted to this as critical. Adding it alerts them.'
    : 'Add this to it, or delete this draft.';
  return (
    <Stack>
      <Notice
        tone={problem || isUnalerted ? 'danger' : 'warning'}
        title={`Already submitted as #${draft.filedAs}`}
        message={problem || `It went in without ${whatIsMissing(draft, type)}. ${advice}`}
      />
      <Button label={`Add to #${draft.filedAs} as a note`} busy={form.busy} disabled={!caseContext} onPress={form.submit} />
    </Stack>
  );
};

export default FiledElsewhere;
