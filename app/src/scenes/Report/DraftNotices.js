import Anchor from '../../components/form/Anchor';
import Notice from '../../components/Notice';
import Clashes from './Clashes';

/** What the server or another device did to a draft, at the top of its form. */
const DraftNotices = ({ draft, type, refused, clashError }) => (
  <>
    {Boolean(refused) && <Notice tone="warning" title="Not sent" message="The server refused this report. Put it right, then submit it again." />}
    {Boolean(draft.refusal) && (
      <Notice tone="warning" title="On this device only" message={`${draft.refusal.message} It is safe here, and you can still submit it.`} />
    )}
    {Boolean(draft.restored) && (
      <Notice
        tone="warning"
        title="Not deleted"
        message="Another device had changed this draft, so it was kept. Check it, and delete it again if it is not needed."
      />
    )}
    {draft.clashes?.length > 0 && (
      <Anchor path="clashes">
        <Clashes draft={draft} type={type} error={clashError} />
      </Anchor>
    )}
  </>
);

export default DraftNotices;
