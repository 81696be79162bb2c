import { pipeline } from 'node:stream/promises';
import { invalid } from '#rules/problem';
import { consistencyQuery, entriesQuery, inclusionQuery } from '#rules/proof/requests';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { leafLines } from '../record/entries.js';
import { verifierKey } from '../record/keys.js';
import { currentCheckpoint, signedSoFar } from '../record/signer.js';
import { consistencyProof, inclusionProof } from '../record/tree.js';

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
  { summary: "Stream the log, one leaf's exact bytes a line", roles: ['director'], query: entriesQuery },
  async ({ actor, query, res }) => {
    res.type('application/x-ndjson');
    await pipeline(leafLines(actor.orgId, query.from), res);
  }
);

export default router;
