import { sourceChangeInput, sourceInput, stepInput } from '#rules/inbox/inputs';
import { createRouter, wholeListPage, wholeListQuery } from '../middleware/router.js';
import { created, updated } from '../record/changes.js';
import { mendsRefusal, newSecret, storeSecret } from '../inbox/sources.js';
import { forgetRefusal } from '../models/source-link.js';
import { listSources, readSource } from '../models/source.js';

const router = createRouter();
const roles = ['director'];

// `decide` gives the change and the source as it leaves it. A resend cannot repeat the secret, since only its hash is kept.
const issueSecret = async ({ actor, write }, id, decide) => {
  const secret = newSecret();
  const { resent } = await write(async () => {
    const { change, source } = await decide();
    return { changes: [change], alongside: () => storeSecret(source, secret) };
  });
  return { ...(await readSource(actor, id)), ...(!resent && { secret }) };
};

router.get('/sources', { summary: 'List the sources, each with its last refusal', roles, query: wholeListQuery }, async ({ actor, query }) =>
  wholeListPage(await listSources(actor, query), query)
);

router.get('/sources/:id', { summary: 'Read a source, with a sample of its last payload', roles }, ({ actor, params }) =>
  readSource(actor, params.id)
);

router.post('/sources', { summary: 'Add a source, and see its secret this once', roles, body: sourceInput, records: 'source' }, (request) => {
  const { actor, body, now, writeId } = request;
  const source = { id: writeId, orgId: actor.orgId, name: body.name, mapping: body.mapping ?? {}, active: true, rotations: 0, createdAt: now };
  return issueSecret(request, writeId, () => ({ source, change: created('source', source) }));
});

router.patch(
  '/sources/:id',
  { summary: 'Rename a source, replace its mapping, or switch it off or on', roles, body: sourceChangeInput, records: 'source' },
  async ({ actor, params, body, now, write }) => {
    await write(async () => {
      const source = await readSource(actor, params.id);
      const changes = [updated('source', source, body)];
      return (await mendsRefusal(source, body, now)) ? { changes, alongside: () => forgetRefusal(source) } : changes;
    });
    return readSource(actor, params.id);
  }
);

router.post(
  '/sources/:id/rotate',
  { summary: "Replace a source's secret, and see the new one this once", roles, body: stepInput, records: 'source' },
  (request) =>
    issueSecret(request, request.params.id, async () => {
      const source = await readSource(request.actor, request.params.id);
      const rotations = source.rotations + 1;
      return { source: { ...source, rotations }, change: updated('source', source, { rotations }, { action: 'rotate' }) };
    })
);

export default router;
