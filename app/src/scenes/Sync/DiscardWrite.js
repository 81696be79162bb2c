import { countOf } from '#rules/text';
import FormSheet from '../../components/FormSheet';
import Text from '../../components/Text';
import { deleteDraft, useDraft } from '../../recoil/drafts';
import { discardWrite, useQueued } from '../../recoil/outbox';
import { mustFollow } from '../../services/sync/writesByCase';
import { useMember } from '../../recoil/session';
import { discardAttachments } from '../../recoil/uploads';
import { describeWrite } from '../../services/sync/wording';
import useForm from '../../utils/useForm';
import ShareButton from './ShareButton';

const DiscardWrite = ({ write, onClose }) => {
  const author = useMember()?.displayName;
  const behind = useQueued().filter((other) => other.order > write.order && mustFollow(other, new Set(write.subjectIds)));
  // A refused report that was being put right has a draft too.
  const draft = useDraft(write.id);
  const media = draft?.content?.media ?? write.body.media ?? (write.body.receipt ? [write.body.receipt] : []);
  const discard = async () => {
    await discardWrite(write.id);
    if (draft?.content) await deleteDraft(draft);
    await discardAttachments(media);
  };
  const form = useForm({ onSubmit: discard });
  const what = media.length > 0 ? `with its ${countOf(media.length, 'attachment')} ` : '';
  return (
    <FormSheet title="Discard this?" form={form} submitLabel="Discard for good" danger onClose={onClose}>
      <Text bold>{write.summary}</Text>
      <Text>{`This is the only copy. It will be removed from this device ${what}and cannot be brought back.`}</Text>
      {behind.length > 0 && <Text>{`${countOf(behind.length, 'later item waits', 'later items wait')} for it, and will be tried next.`}</Text>}
      <ShareButton label="Share as text first" text={describeWrite(write, author)} />
    </FormSheet>
  );
};

export default DiscardWrite;
