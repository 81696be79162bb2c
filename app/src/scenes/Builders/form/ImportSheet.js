import { describeWorkflowChanges } from '#rules/editing/changes';
import { freeName } from '#rules/editing/lists';
import { importType, MAX_IMPORT_LENGTH } from '#rules/editing/transfer';
import Button from '../../../components/Button';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import { beginCopy } from '../../../recoil/editing';
import { useMembers, useSites } from '../../../recoil/organization';
import { pickText } from '../../../services/device/pickText';
import useForm from '../../../utils/useForm';

// UTF-8 takes at most three bytes for a character, so this much of a longer file is enough to have it refused.
const MOST_BYTES = 3 * MAX_IMPORT_LENGTH + 3;

const renamed = (definition, entries) => ({
  ...definition,
  name: freeName(
    definition.name,
    entries.map(({ value }) => value.name)
  ),
});

const ImportSheet = ({ types, workflows, onImported, onClose }) => {
  const [sites, members] = [useSites(), useMembers()];

  const workflowIdFor = (workflow) => {
    const isAlike = ({ published }) => published && describeWorkflowChanges(published, { ...workflow, name: published.name }).length === 0;
    return workflows.find(isAlike)?.id ?? beginCopy('workflow', renamed(workflow, workflows));
  };
  const form = useForm({
    initial: { text: '' },
    onSubmit: ({ text }) => {
      const { type, workflow, notes } = importType(text, { sites, members });
      onImported(beginCopy('type', { ...renamed(type, types), workflowId: workflow && workflowIdFor(workflow) }, notes));
    },
  });
  const chooseFile = async () => {
    const file = await pickText('.json,application/json');
    if (file) form.set('text', await file.slice(0, MOST_BYTES).text());
  };

  return (
    <FormSheet
      title="Import a type"
      message="It opens in the builder with its workflow. Nothing changes until you publish."
      form={form}
      submitLabel="Import"
      onClose={onClose}>
      {pickText && <Button kind="secondary" icon="file-outline" label="Choose a file" onPress={chooseFile} />}
      <TextField
        label="Exported type"
        help="Paste the text of the JSON file."
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('text')}
      />
    </FormSheet>
  );
};

export default ImportSheet;
