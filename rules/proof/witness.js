// A phone as a witness. It pins the key, keeps checkpoints that it has seen, and accepts a new one only with proof that it adds to the last.
//
// Whoever runs the server can sign anything, even a director's acknowledgement of a changed record. So an acknowledgement counts only
// once, must be new to this phone, and leaves a `change` that keeps the old checkpoint and is shown until the member has read it.
import { utf8 } from '@scure/base';
import { decodeProof, openCheckpoint, originOf, readCheckpoint } from './checkpoint.js';
import { merkle } from './merkle.js';
import { ProofError } from './note.js';

/** What a phone knows before its first check. `seen` holds `{ note, size, at }`, newest first. */
export const NEW_WITNESS = { key: null, seen: [], verifiedAt: null, breaks: [], knownIds: [], ownIds: [], failure: null, changes: [] };

const WHY = {
  key: 'The server now signs with another key than the one this device first saw.',
  shorter: 'The record is shorter than when this device last saw it.',
  rewritten: 'Entries that this device saw earlier are gone or have changed.',
  overreach: 'More has changed than the acknowledged restore explains.',
  impersonated: 'The change was acknowledged in your name, but not on this device. If that was you, acknowledge it here too.',
};

// One checkpoint is kept for each doubling of distance from the newest, so a few dozen span the whole log.
const withCheckpoint = (seen, { note, size }, at) => {
  const doublings = (older) => Math.floor(Math.log2(size - older.size));
  const earlier = seen.filter((older) => older.size < size);
  const isKept = (older, index) => index === earlier.length - 1 || doublings(older) !== doublings(earlier[index + 1]);
  return [{ note, size, at }, ...earlier.filter(isKept)];
};

const provenBreaks = async (ask, checkpoint) =>
  (await ask('/record/breaks', { size: checkpoint.size })).map(({ leaf, proof }) => {
    const auditEvent = JSON.parse(leaf);
    if (!merkle.verifyInclusion(merkle.leafHash(utf8.decode(leaf)), auditEvent.seq, checkpoint, decodeProof(proof))) {
      throw new ProofError(`Entry ${auditEvent.seq} is not the one that was signed.`);
    }
    return auditEvent;
  });

const newestHeld = async (seen, holds) => {
  for (const older of seen) if (await holds(older)) return older;
  return null;
};

/** The restores and resumptions that no director has acknowledged since. */
export const unacknowledged = (breaks) => {
  const lastAcknowledged = Math.max(-1, ...breaks.filter(({ action }) => action === 'acknowledge').map(({ seq }) => seq));
  return breaks.filter(({ action, seq }) => ['restore', 'resume'].includes(action) && seq > lastAcknowledged);
};

const failed = (witness, message, now, more) => ({ ...witness, failure: { since: now, ...witness.failure, message, ...more } });

const accepted = (witness, { key, checkpoint, breaks }, now) => ({
  ...witness,
  key,
  seen: withCheckpoint(witness.seen, checkpoint, now),
  verifiedAt: now,
  breaks,
  knownIds: [...new Set([...witness.knownIds, ...breaks.map(({ id }) => id)])],
  failure: null,
});

const withChange = (witness, change, now) => ({
  ...witness,
  changes: [{ at: now, lost: witness.seen[0], key: witness.key, read: false, ...change }, ...witness.changes],
});

const afterDivergence = async (witness, served, holds, { memberId, now }) => {
  const fresh = served.breaks.filter(({ id }) => !witness.knownIds.includes(id));
  const acknowledgement = unacknowledged(fresh).length === 0 && fresh.filter(({ action }) => action === 'acknowledge').pop();
  const shown = { ...witness, breaks: served.breaks };
  const keyChanged = served.key !== witness.key;
  if (!acknowledgement) {
    if (witness.failure?.overreach) return failed(shown, WHY.overreach, now);
    if (keyChanged) return failed(shown, WHY.key, now);
    return failed(shown, served.checkpoint.size < witness.seen[0].size ? WHY.shorter : WHY.rewritten, now);
  }

  const isOwn = witness.ownIds.includes(acknowledgement.id);
  if (acknowledgement.actorId === memberId && !isOwn) return failed(shown, WHY.impersonated, now);

  // A restore or resumption claims to have kept the log up to some size. It overreaches if a checkpoint within that size no longer holds.
  const unchanged = await newestHeld(witness.seen, holds);
  const claims = fresh.map(({ after }) => after?.kept).filter(Number.isInteger);
  const isLostDespiteClaim = ({ size }) => size <= Math.min(...claims) && size > (unchanged?.size ?? 0);
  const overreach = claims.length > 0 && witness.seen.some(isLostDespiteClaim);
  if (overreach && !isOwn) {
    return failed({ ...shown, knownIds: [...witness.knownIds, ...fresh.map(({ id }) => id)] }, WHY.overreach, now, { overreach });
  }

  const { actorId, reason } = acknowledgement;
  const change = {
    actorId,
    reason,
    keyChanged,
    unchanged,
    overreach: overreach || Boolean(witness.failure?.overreach),
    read: isOwn,
  };
  const stillTrue = witness.seen.filter(({ size }) => size <= (unchanged?.size ?? 0));
  return accepted({ ...withChange(witness, change, now), seen: stillTrue }, served, now);
};

const examineOrThrow = async (witness, { ask, orgId, memberId, now }) => {
  const [{ key }, { checkpoint: note, stopped }] = await Promise.all([ask('/record/key'), ask('/record/checkpoint')]);
  const current = { ...witness, stopped };
  const [last] = witness.seen;
  if (key === witness.key && note === last.note && !witness.failure) return { ...current, verifiedAt: now };

  const checkpoint = openCheckpoint(note, key);
  if (checkpoint.origin !== originOf(orgId)) throw new ProofError('It is the checkpoint of another organization.');
  const served = { key, checkpoint, breaks: await provenBreaks(ask, checkpoint) };
  if (!last) return accepted(current, served, now);

  const holds = async (older) => {
    if (older.size > checkpoint.size) return false;
    const { proof } = await ask('/record/consistency', { from: older.size, to: checkpoint.size });
    return merkle.verifyConsistency(readCheckpoint(older.note), checkpoint, decodeProof(proof));
  };
  if (key !== witness.key || !(await holds(last))) return afterDivergence(current, served, holds, { memberId, now });
  return accepted(witness.failure ? withChange(current, { passed: witness.failure }, now) : current, served, now);
};

/**
 * Checks the server's record against what a witness has seen, and returns what the witness knows afterwards. A failed check sets
 * `failure` and keeps the old checkpoints. `ask(path, params)` gives the data of a GET; if it rejects, so does this.
 */
export const examine = async (witness, context) => {
  try {
    return await examineOrThrow(witness, context);
  } catch (error) {
    if (!(error instanceof ProofError)) throw error;
    return failed(witness, `The server's proof does not hold. ${error.message}`, context.now);
  }
};
