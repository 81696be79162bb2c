import { showMessage } from 'react-native-flash-message';
import { useSetbacks } from '../../recoil/outbox';

const announce = ({ summary }, { message }, { noted, shown }) => {
  if (shown) return;
  showMessage({
    message: `${noted ? 'Not applied' : 'Not sent'}: ${summary}`,
    description: `${message} ${noted ? 'Your change is added to the case as a note.' : 'It is kept under Sync.'}`,
    type: noted ? 'warning' : 'danger',
    duration: 7000,
  });
};

/** Says so when work that was queued earlier is refused, or loses to a colleague's change. */
const SetbackWatcher = () => {
  useSetbacks(announce);
  return null;
};

export default SetbackWatcher;
