import { showMessage } from 'react-native-flash-message';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import { addDraftToCase } from '../../recoil/drafts';
import { useCase } from '../../recoil/incidents';
import useForm from '../../utils/useForm';

/** Takes the place of Submit when the report went in from another device, without what was added on this one. */
const FiledElsewhere = ({ draft, type, onDone }) => {
  const { file, error } = useCase(draft.id);
  const form = useForm({
    onSubmit: async () => {
      await addDraftToCase(draft, type, file);
      showMessage({ message: `Added to #${draft.filedAs}`, type: 'success' });
      onDone();
    },
  });
  const problem = form.error ?? (!file && error?.message);
  return (
    <Stack>
      <Notice
        tone={problem ? 'danger' : 'warning'}
        title={`Already submitted as #${draft.filedAs}`}
        message={problem || 'It went in without some of what is here. Add this to it, or delete this draft.'}
      />
      <Button label={`Add to #${draft.filedAs} as a note`} busy={form.busy} disabled={!file} onPress={form.submit} />
    </Stack>
  );
};

export default FiledElsewhere;
