import { reasonInput } from '#rules/input';
import { mediaFileName } from '#rules/media/media';
import { canOpenMedia } from '#rules/access/cases';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { dataPath } from '../config.js';
import { createRouter } from '../middleware/router.js';
import { copiesOf, findMedia } from '../models/media.js';
import { updated } from '../record/changes.js';
import { readIncident } from '../models/incident.js';
import { sweepDraftMedia } from '../evidence/storage.js';
import { withSeals } from '../evidence/seals.js';
import { forgetThumbnail, thumbnailOf } from '../evidence/thumbnails.js';
import { detachDraftMedia } from '../models/draft-media.js';
import { findDraft } from '../models/draft.js';

const router = createRouter();

// Whatever a file holds, a browser must never run it or show it as a page.
const INERT = { 'Content-Security-Policy': "default-src 'none'; sandbox" };

const readMedia = async (actor, id) => {
  const item = await findMedia(id);
  const home = item && (await (item.draft ? findDraft : readIncident)(actor, item.incidentId));
  if (!home) throw new Problem('not_found');
  return item;
};

const readWithSeal = async (actor, id) => (await withSeals(actor.orgId, [await readMedia(actor, id)]))[0];

const whyClosed = ({ sealedAt, kind, sha256 }) =>
  sealedAt
    ? new Problem('refused', `This ${kind} is sealed, and only directors can open it. Its SHA-256 is ${sha256}.`)
    : new Problem('not_found', `This ${kind} has not been uploaded.`);

const sendStored = (res, item) =>
  new Promise((resolve, reject) => {
    const headers = {
      ...INERT,
      'Content-Type': item.mimeType,
      'Content-Disposition': `attachment; filename="${mediaFileName(item)}"`,
      ETag: `"${item.sha256}"`,
    };
    res.sendFile(item.storageKey, { root: dataPath('media'), headers, lastModified: false }, (error) => {
      // A player hangs up whenever it seeks.
      if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return resolve(res.end());
      if (error.status === 416) {
        const problem = new Problem('unreadable', 'That range lies outside the file.');
        return resolve(res.status(416).type('json').json({ ok: false, error: problem }));
      }
      reject(error.code === 'ENOENT' ? new Problem('failed', 'The stored file is missing. The operator should run "sims verify".') : error);
    });
  });

router.get(
  '/media/:id',
  { summary: 'Fetch a photo or video, or with Range a part of it', roles: ROLES, media: '*/*' },
  async ({ actor, params, res }) => {
    const item = await readWithSeal(actor, params.id);
    if (!canOpenMedia(item, actor)) throw whyClosed(item);
    await sendStored(res, item);
  }
);

router.get('/media/:id/thumbnail', { summary: "Fetch a photo's thumbnail", roles: ROLES, media: 'image/jpeg' }, async ({ actor, params, res }) => {
  const item = await readWithSeal(actor, params.id);
  if (item.sealedAt || !item.storageKey) throw whyClosed(item);
  const thumbnail = item.kind === 'photo' && (await thumbnailOf(item, actor.id));
  if (!thumbnail) throw new Problem('not_found', 'This file has no thumbnail.');
  res.set(INERT).type('jpeg').send(thumbnail);
});

router.post(
  '/media/:id/seal',
  { summary: 'Seal a misfiled photo or video, so that only directors can open it', roles: ['director'], body: reasonInput, records: 'media' },
  async ({ actor, params, body: { reason }, now, write }) => {
    await write(async () => {
      const item = await readMedia(actor, params.id);
      if (item.draft) throw new Problem('refused', 'This is part of a draft, so it can simply be deleted.');
      if (item.sealedAt) throw new Problem('conflict', `This ${item.kind} is already sealed.`, { current: item });
      return [updated('media', item, { sealedAt: now, sealedBy: actor.id, sealReason: reason }, { action: 'seal', reason })];
    });
    const item = await findMedia(params.id);
    await Promise.all((await copiesOf(item)).map(forgetThumbnail));
    return item;
  }
);

router.delete(
  '/media/:id',
  { summary: 'Delete an upload from a draft; one on the record answers 403', roles: ROLES, unrecorded: "a draft's uploads never enter the log" },
  async ({ actor, params, write }) => {
    const detach = async () => {
      const item = await readMedia(actor, params.id);
      if (!item.draft) throw new Problem('refused', 'Stored records cannot be deleted. A director can seal a misfiled photo or video.');
      return { changes: [], alongside: () => detachDraftMedia(item.incidentId, [item.id]) };
    };
    await write(detach, { locked: true });
    await sweepDraftMedia();
  }
);

export default router;
