import { formatDateTime } from '#rules/time/clock';
import ConfirmSheet from '../../components/ConfirmSheet';
import { zoneOfSite } from '../../services/sync/wording';

/** Asks before a report is filed with a time so far back that its year or month may be a slip. */
const LongAgo = ({ content, ...sheet }) => (
  <ConfirmSheet
    title="Did it happen that long ago?"
    message={`This report says ${formatDateTime(content.occurredAt, zoneOfSite(content.siteId))}. If that is a slip, close this and change Occurred at.`}
    submitLabel="Yes, submit"
    {...sheet}
  />
);

export default LongAgo;
