import { pipeline } from 'node:stream/promises';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { gatherCase } from '../exports/bundle/gather.js';
import { prepareExport } from '../exports/bundle/prepare.js';
import { bundleStream } from '../exports/bundle/write.js';
import { config } from '../config.js';
import { createRouter } from '../middleware/router.js';
import { sealsOn } from '../models/media.js';
import { noted } from '../record/changes.js';
import { readIncident } from '../models/incident.js';

const router = createRouter();

router.get(
  '/incidents/:id/export',
  { summary: 'Export a case as a signed bundle: PDF, media, events and proofs', roles: ROLES, media: 'application/zip', records: 'export' },
  async ({ actor, params, write, req, res }) => {
    const { id } = await readIncident(actor, params.id);
    const caller = new AbortController();
    res.once('close', () => caller.abort(new Problem('unreadable', 'The caller hung up.')));
    // The connection is silent while the bundle is made, and must outlast that.
    res.setTimeout(req.socket.timeout + config.EXPORT_SECONDS * 1000);
    const { number, pdf, shown } = await prepareExport(actor, id, caller.signal);

    // Recorded once the bundle can be sent, and before its first byte leaves, so that hanging up early cannot hide an export.
    const decide = async () => {
      caller.signal.throwIfAborted();
      await readIncident(actor, id);
      if ((await sealsOn(actor.orgId, shown)).length > 0) throw new Problem('conflict', 'A file of this case has just been sealed. Export it again.');
      return [noted('export', 'bundle', { number }, { incidentId: id })];
    };
    const { events } = await write(decide, { locked: true });
    const bundle = bundleStream(await gatherCase(events[0]), pdf);
    res.attachment(`case-${number}.zip`);
    await pipeline(bundle, res).catch((error) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  }
);

export default router;
