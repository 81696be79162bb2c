import { useNavigation } from '@react-navigation/native';
import { useUploads } from '../../recoil/uploads';
import UploadRow from './UploadRow';

/** Every file that is still on this device only, for the Sync screen. */
const UploadRows = () => {
  const navigation = useNavigation();
  return useUploads().map((upload) => (
    <UploadRow key={upload.id} upload={upload} onOpenCase={() => navigation.navigate('Case', { id: upload.incidentId, tab: 'media' })} />
  ));
};

export default UploadRows;
