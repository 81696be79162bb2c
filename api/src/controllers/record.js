import { pipeline } from 'node:stream/promises';
import { invalid, Problem } from '#rules/problem';
import { originOf, readCheckpoint } from '#rules/proof/checkpoint';
import { ProofError } from '#rules/proof/note';
import { acknowledgementInput, breaksQuery, consistencyQuery, entriesQuery, inclusionQuery } from '#rules/proof/requests';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { alarmOf, readState } from '../record/alarm.js';
import { breaksOf } from '../record/breaks.js';
import { noted } from '../record/changes.js';
import { holdsMoreThanDownloads, leafLines } from '../record/entries.js';
import { leafOf } from '../record/event.js';
import { verifierKey } from '../record/keys.js';
import { logSize } from '../record/log.js';
import { currentCheckpoint, signedSoFar } from '../record/signer.js';
import { consistencyProof, inclusionProof } from '../record/tree.js';
import { askForCheck, checkUnderWay } from '../record/watch.js';

const router = createRouter();

const assertSigned = async (orgId, size, field) => {
  if (size <= signedSoFar(orgId).checkpoint?.size) return;
  const signed = (await currentCheckpoint(orgId)).size;
  if (size > signed) throw invalid({ [field]: `The signed record holds ${signed} entries.` });
};

router.get('/record/key', { summary: "Get the key that verifies the organization's checkpoints", roles: ROLES }, ({ actor }) => ({
  key: verifierKey(actor.orgId),
}));

router.get('/record/checkpoint', { summary: 'Get a signed checkpoint that covers every acknowledged write', roles: ROLES }, async ({ actor }) => {
  const { note, stopped } = await currentCheckpoint(actor.orgId);
  return { checkpoint: note, stopped };
});

router.get(
  '/record/consistency',
  { summary: 'Prove that one checkpoint only adds to another', roles: ROLES, query: consistencyQuery },
  async ({ actor, query }) => {
    await assertSigned(actor.orgId, query.to, 'to');
    return { proof: consistencyProof(actor.orgId, query.from, query.to) };
  }
);

router.get(
  '/record/inclusion',
  { summary: 'Prove that an entry is under a checkpoint', roles: ROLES, query: inclusionQuery },
  async ({ actor, query }) => {
    await assertSigned(actor.orgId, query.size, 'size');
    return { proof: inclusionProof(actor.orgId, query.seq, query.size) };
  }
);

router.get(
  '/record/entries',
  {
    summary: "Stream the log, one leaf's exact bytes a line",
    roles: ['director'],
    query: entriesQuery,
    media: 'application/x-ndjson',
    records: 'export',
  },
  async ({ actor, query, write, res }) => {
    // It ends before its own entry, so it matches a checkpoint that was fetched just before.
    const size = await logSize(actor.orgId);
    if (await holdsMoreThanDownloads(actor.orgId, query.from, size)) await write(() => [noted('export', 'log', { from: query.from, to: size - 1 })]);
    res.type('application/x-ndjson');
    await pipeline(leafLines(actor.orgId, query.from, size), res).catch((error) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  }
);

// A fault names cases and entries that only a director may read.
const statusFor = ({ orgId, role }) => {
  const details = (values) => role === 'director' && values;
  const alarm = alarmOf(orgId);
  const checked = readState(orgId, 'checked');
  return {
    alarm: alarm && !alarm.gone ? { since: alarm.since, stopped: alarm.stopped, ...details({ count: alarm.count, faults: alarm.faults }) } : null,
    checked: checked && { startedAt: checked.startedAt ?? checked.at, at: checked.at, passed: checked.faults === 0, ...details(checked) },
    checking: checkUnderWay(orgId),
  };
};

router.get('/record/status', { summary: "Get what the server's own checks of the record have found", roles: ROLES }, ({ actor }) => statusFor(actor));

router.post(
  '/record/checks',
  { summary: 'Ask for a check of the whole record', roles: ROLES, unrecorded: 'A check only reads the record.' },
  ({ actor, now }) => {
    askForCheck(actor.orgId);
    return { ...statusFor(actor), askedAt: now };
  }
);

router.get(
  '/record/breaks',
  { summary: 'List restores, resumptions and their acknowledgements, each with its inclusion proof', roles: ROLES, query: breaksQuery },
  async ({ actor: { orgId }, query: { size } }) => {
    await assertSigned(orgId, size, 'size');
    return (await breaksOf(orgId, size)).map((auditEvent) => ({ leaf: leafOf(auditEvent), proof: inclusionProof(orgId, auditEvent.seq, size) }));
  }
);

const claimsOf = (checkpoint) => {
  try {
    return readCheckpoint(checkpoint);
  } catch (error) {
    throw error instanceof ProofError ? invalid({ checkpoint: error.message }) : error;
  }
};

// The checkpoint's signature is not checked: after the loss of DATA_DIR it is by a key that the server no longer has.
router.post(
  '/record/acknowledgements',
  { summary: 'Acknowledge that the record no longer follows from a checkpoint', roles: ['director'], body: acknowledgementInput, records: 'record' },
  async ({ actor, body: { checkpoint, reason }, write, writeId }) => {
    if (claimsOf(checkpoint).origin !== originOf(actor.orgId)) throw invalid({ checkpoint: 'This is the checkpoint of another record.' });
    await write(() => {
      if (alarmOf(actor.orgId)?.stopped) throw new Problem('conflict', 'The server has stopped signing. Its operator must run "sims resume" first.');
      return [noted('record', 'acknowledge', { checkpoint }, { reason })];
    });
    return { id: writeId };
  }
);

export default router;
