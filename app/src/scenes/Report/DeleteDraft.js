import { showMessage } from 'react-native-flash-message';
import { countOf } from '#rules/text';
import FormSheet from '../../components/FormSheet';
import { deleteDraft } from '../../recoil/drafts';
import useForm from '../../utils/useForm';

const DeleteDraft = ({ draft, onDeleted, onClose }) => {
  const { title, media } = draft.content;
  const form = useForm({
    onSubmit: async () => {
      await deleteDraft(draft);
      showMessage({ message: 'Draft deleted', type: 'success' });
      onDeleted?.();
    },
  });
  const name = title?.trim() ? `“${title.trim()}”` : 'It';
  const what = media.length > 0 ? `${name}, with its ${countOf(media.length, 'attachment')},` : name;
  const where = draft.filedAs ? `this device. #${draft.filedAs} stays as it was submitted` : 'all your devices and the server';
  const message = `${what} will be deleted from ${where}. This cannot be undone.`;
  return <FormSheet danger title="Delete this draft?" message={message} submitLabel="Delete" form={form} onClose={onClose} />;
};

export default DeleteDraft;
