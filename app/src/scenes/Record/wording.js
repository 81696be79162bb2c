import { unacknowledged } from '#rules/proof/witness';
import { DAY, formatDateTime } from '#rules/time/clock';
import { deviceZone, now } from '../../services/session/clock';

export const when = (time) => formatDateTime(time, deviceZone());

/** The time up to which a check vouches for the record: its start, since it may have missed a change made while it ran. */
export const checkedAsOf = ({ startedAt, at }) => when(startedAt ?? at);

/** Whether the server has been withholding its proofs for too long to be a passing fault. */
export const isWithheld = (witness) => now() - Date.parse(witness?.refusedSince) > DAY;

/** The gravest thing that the home screens must say about the record, as `{ tone, title }`, or null. */
export const warningOf = (witness, alarm, isDirector) => {
  if (witness?.failure) return { tone: 'danger', title: 'The record may have been altered' };
  if (alarm) return { tone: 'danger', title: "The record failed the server's check" };
  if (witness?.changes.some(({ read }) => !read)) return { tone: 'warning', title: "The record's history was changed" };
  if (isWithheld(witness)) return { tone: 'warning', title: 'The server is not proving its record' };
  if (isDirector && unacknowledged(witness?.breaks ?? []).length > 0) return { tone: 'warning', title: 'A break in the record awaits your review' };
  return null;
};

/** A change to the record that this device has accepted, in sentences. */
export const describeChange = ({ passed, actorId, reason, keyChanged, lost, unchanged, overreach }, nameOf) => {
  if (passed) return [`From ${when(passed.since)} the check failed: ${passed.message}`, 'It now passes again.'];
  return [
    `According to the server, ${nameOf(actorId)} acknowledged it: “${reason}”`,
    unchanged
      ? `Of the ${lost.size} entries that this device had seen, the first ${unchanged.size} are proved unchanged.`
      : 'This device cannot tell how far back the change goes.',
    overreach && 'More changed than the restore explains.',
    keyChanged && 'The signing key was replaced.',
  ].filter(Boolean);
};
