import { showMessage } from 'react-native-flash-message';
import Button from '../../components/Button';
import { shareText } from '../../services/device/files';

const warn = () => showMessage({ message: 'This could not be shared. Select the text and copy it instead.', type: 'danger' });

const ShareButton = ({ text, ...props }) => (
  <Button kind="secondary" icon="share-variant-outline" label="Share as text" onPress={() => shareText(text).catch(warn)} {...props} />
);

export default ShareButton;
