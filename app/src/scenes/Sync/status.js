import { countOf } from '#rules/text';
import { useQueued, useReachable } from '../../recoil/outbox';
import { awaitsChoice, useUploads } from '../../recoil/uploads';
import { isStuck } from '../../services/sync/writesByCase';

export const needsAttention = (write) => Boolean(write.problem) || isStuck(write);

/** The state of all unsent work in a few words, `{ tone, icon, title, message }`, or null if there is none. */
export const useSyncStatus = () => {
  const writes = useQueued();
  const uploads = useUploads();
  const reachable = useReachable();
  const undecided = uploads.filter(awaitsChoice).length;
  const waiting = writes.length + uploads.length - undecided;
  const troubled = writes.filter(needsAttention).length + uploads.filter(({ failure }) => failure).length;

  if (writes.some(({ urgent }) => urgent)) {
    const message = 'A critical report is still on this device. Call or radio them if you can.';
    return { tone: 'danger', icon: 'bell-off-outline', title: 'Directors have not been alerted yet', message, isSending: reachable && !troubled };
  }
  if (troubled > 0) {
    const title = `${countOf(troubled, 'item needs', 'items need')} your attention`;
    return { tone: 'danger', icon: 'alert-circle-outline', title, message: 'Nothing is lost. It is all still on this device.' };
  }
  if (undecided > 0) {
    const title = `${countOf(undecided, 'file is', 'files are')} not on a case yet`;
    return { tone: 'warning', icon: 'image-multiple-outline', title, message: 'Nobody else can see a photo or video until you add it.' };
  }
  if (waiting === 0) return null;
  if (reachable) return { tone: 'info', icon: 'cloud-upload-outline', title: `Sending ${countOf(waiting, 'item')}`, isSending: true };
  const message = 'Saved on this device, and sent as soon as the server can be reached.';
  return { tone: 'warning', icon: 'cloud-off-outline', title: `${countOf(waiting, 'item')} waiting to sync`, message };
};
