import { countOf } from '#rules/text';
import Notice from '../../components/Notice';
import { useDraftMedia } from '../../recoil/draftMedia';
import { attachToDraft, markAttaching, removeFromDraft, useAttaching } from '../../recoil/drafts';
import AttachmentsField from '../Media/AttachmentsField';

/** A draft's photos and videos. They are added to the draft itself, so saving them goes on after its form has closed. */
const DraftAttachments = ({ draft, error }) => {
  const items = useDraftMedia(draft);
  const absent = items.filter((item) => item.absent).length;
  return (
    <AttachmentsField
      value={items}
      error={error}
      busy={useAttaching(draft.id)}
      onBusy={(isBusy) => markAttaching(draft.id, isBusy)}
      onAdd={(item) => attachToDraft(draft, item)}
      onRemove={(item) => removeFromDraft(draft, item)}>
      {absent > 0 && (
        <Notice
          title={`${countOf(absent, 'attachment is', 'attachments are')} on another device`}
          message="You can still submit from here. The other device sends its files when it has a signal and SIMS is open."
        />
      )}
    </AttachmentsField>
  );
};

export default DraftAttachments;
