// Hashes an organization's log afresh and holds it against the tree in DATA_DIR.
import { sameBytes } from '#rules/proof/merkle';
import { rows, sql } from '../../db/query.js';
import { admissionFaults, isGenuine, numberBefore } from '../admission.js';
import { treeFault } from '../alarm.js';
import { opensIncident } from '../event.js';
import { eventsBetween, faultOf, hashOfEvent, leavesBetween, logSize, missing, pagesOf } from '../log.js';
import { PAGE } from '../../models/audit-event-pages.js';
import { signedSoFar } from '../signer.js';
import { Frontier, storedHashes } from '../tree.js';
import { Findings } from './findings.js';

const complaintAbout = async (event, signedHash) => {
  if (!isGenuine(event)) return 'was changed or forged: it is not the event that was signed.';
  if (opensIncident(event)) {
    const number = (await numberBefore(event.orgId, event.seq)) + 1;
    const renumbered = hashOfEvent({ ...event, after: { ...event.after, number } }).equals(signedHash);
    if (renumbered) return `has had its incident number changed from ${number}.`;
  }
  return 'is out of place: another event was signed here.';
};

const nameFaults = async (orgId, { start, end }, findings) => {
  const { events } = await eventsBetween(orgId, start, end);
  const stored = storedHashes(orgId, start, Math.min(end, start + PAGE));
  let expected = start;
  for (const event of events) {
    if (event.seq > expected) findings.add(missing(expected, event.seq));
    const signedHash = stored.leaf(event.seq);
    if (event.seq < expected) findings.add(faultOf(event, 'shares its place with another event.'));
    else if (!signedHash.equals(hashOfEvent(event))) findings.add(faultOf(event, await complaintAbout(event, signedHash)));
    expected = event.seq + 1;
  }
  if (expected < end) findings.add(missing(expected, end));
};

const earlyFaults = async (orgId) =>
  (await rows(sql`SELECT seq, entity, action FROM audit_events WHERE "orgId" = ${orgId} AND seq < 0 ORDER BY seq LIMIT 10`)).map((event) => ({
    ...faultOf(event, 'lies before the start of the log.'),
    seq: Infinity,
  }));

/**
 * Adds what is wrong with a log to `findings`, and returns its `size` and last `checkpoint`. With a `saved` checkpoint, `matchesSaved`
 * says whether the log still begins with it. `advance(count)` is awaited after each page.
 */
export const checkHistory = async (orgId, findings, { saved, advance }) => {
  // The checkpoint is read first: the log can only have grown since.
  const { checkpoint, fault } = signedSoFar(orgId);
  const signed = checkpoint?.size ?? 0;
  const size = await logSize(orgId);
  const end = Math.max(size, signed);
  const frontier = new Frontier();
  const inSigned = new Findings();
  const inTail = new Findings();
  const roots = new Map();
  let hashesDiffer = false;

  let from = 0;
  for (const stop of [...new Set([signed, Math.min(saved?.size ?? 0, end), end])].sort((a, b) => a - b)) {
    for await (const page of pagesOf(orgId, from, stop, from < signed ? leavesBetween : eventsBetween)) {
      const hashes = page.events.map(hashOfEvent);
      const added = frontier.add(hashes);
      if (page.start >= signed) inTail.addAll(await admissionFaults(orgId, page));
      else if (hashes.length !== page.end - page.start || !added.equals(storedHashes(orgId, page.start, page.end).bytes)) {
        hashesDiffer = true;
        await nameFaults(orgId, page, inSigned);
      }
      await advance(page.events.length);
    }
    roots.set(stop, frontier.root);
    from = stop;
  }

  const matches = ({ size: length, root }) => roots.has(length) && sameBytes(roots.get(length), root);
  if (fault) findings.add(fault);
  if (checkpoint && !matches(checkpoint)) {
    if (inSigned.count > 0) findings.absorb(inSigned);
    else findings.add({ kind: 'tree', seq: 0, message: `The first ${signed} events are not those of the last checkpoint.` });
  } else if (hashesDiffer) findings.add(treeFault(orgId, 'hashes', 'The log itself matches the checkpoint.'));
  findings.absorb(inTail);
  findings.addAll(await earlyFaults(orgId));
  return { size, checkpoint, matchesSaved: saved && matches(saved) };
};
