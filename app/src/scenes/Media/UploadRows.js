import { useNavigation } from '@react-navigation/native';
import { useDraft } from '../../recoil/drafts';
import { useUploads } from '../../recoil/uploads';
import UploadRow from './UploadRow';

const Row = ({ upload }) => {
  const navigation = useNavigation();
  const id = upload.incidentId;
  const draft = useDraft(id);
  const isOfDraft = Boolean(draft?.content) && !draft.filedAs;
  const open = () => (isOfDraft ? navigation.navigate('Report', { id }) : navigation.navigate('Case', { id, tab: 'media' }));
  return <UploadRow upload={upload} isOfDraft={isOfDraft} onOpen={open} />;
};

/** Every file that is still on this device only, for the Sync screen. */
const UploadRows = () => useUploads().map((upload) => <Row key={upload.id} upload={upload} />);

export default UploadRows;
