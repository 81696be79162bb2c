import { pipeline } from 'node:stream/promises';
import { ROLES } from '#rules/vocabulary';
import { gatherCase, proveCase } from '../bundle/gather.js';
import { bundleStream } from '../bundle/write.js';
import { createRouter } from '../middleware/router.js';
import { noted } from '../record/changes.js';
import { readIncident } from '../services/cases.js';

const router = createRouter();

router.get(
  '/incidents/:id/export',
  { summary: 'Export a case as a signed bundle: PDF, media, events and proofs', roles: ROLES, media: 'application/zip', records: 'export' },
  async ({ actor, params, write, res }) => {
    const { id, number } = await readIncident(actor, params.id);
    // An export that will be refused must not stand in the record as made.
    await proveCase(actor.orgId, id);
    const { events } = await write(() => [noted('export', 'bundle', { number }, { incidentId: id })]);
    const bundle = await bundleStream(await gatherCase(events[0]));
    res.attachment(`case-${number}.zip`);
    await pipeline(bundle, res).catch((error) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  }
);

export default router;
