import { showMessage } from 'react-native-flash-message';
import { useRefusedWrites } from '../../recoil/outbox';

const SECOND_VERSION = 'What you entered here is added to the case as a note, with your attachments.';

const wordsFor = ({ kind, summary, body }, { message }, noted) => {
  if (!noted) return { message: `Not sent: ${summary}`, description: `${message} It is kept under Sync.` };
  if (kind === 'submit') return { message: `Already submitted from another device: ${body.title}`, description: SECOND_VERSION };
  return { message: `Not applied: ${summary}`, description: `${message} Your change is added to the case as a note.` };
};

const showRefusal = (write, problem, { noted, shown }) => {
  if (!shown) showMessage({ ...wordsFor(write, problem, noted), type: noted ? 'warning' : 'danger', duration: 7000 });
};

/** Says so when work that was queued earlier is refused, or loses to a colleague's change. */
const RefusalWatcher = () => {
  useRefusedWrites(showRefusal);
  return null;
};

export default RefusalWatcher;
