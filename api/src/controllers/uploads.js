import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { id, parse } from '#rules/input';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter, Page } from '../middleware/router.js';
import { receiveFile } from '../middleware/upload.js';
import { Media } from '../models/media.js';
import { updated } from '../record/changes.js';
import { decideRefusal, decideUpload, isDraftTarget } from '../evidence/attachments.js';
import { entriesQuery, listEntries } from '../cases/entries.js';
import { inspect, settleIncoming, store } from '../evidence/storage.js';
import { withSeals } from '../evidence/seals.js';
import { draftMediaOf } from '../models/draft-media.js';
import { findDraft } from '../models/draft.js';
import { findMedia } from '../models/media.js';
import { hashFile } from '../utils/hash.js';

const router = createRouter();
const fields = z.object({ id: id.default(randomUUID) });
const uploadQuery = z.object({ announced: z.stringbool('Give true or false.').optional() });
const listRecorded = listEntries(Media);
const listDrafted = async ({ params, query: { cursor, limit } }) =>
  new Page((await draftMediaOf(params.id)).slice(cursor), limit, () => cursor + limit);

router.get(
  '/incidents/:id/media',
  { summary: "List the photos and videos of a case, or of one's own draft", roles: ROLES, query: entriesQuery },
  async (request) => {
    const page = await ((await findDraft(request.actor, request.params.id)) ? listDrafted : listRecorded)(request);
    page.data = await withSeals(request.actor.orgId, page.data);
    return page;
  }
);

const readOwn = async ({ actor, params }) => {
  const item = await findMedia(params.mediaId);
  if (item?.incidentId !== params.id || item.memberId !== actor.id) throw new Problem('not_found');
  return item;
};

router.get('/incidents/:id/media/:mediaId', { summary: 'Ask whether an item of one’s own has been announced or uploaded', roles: ROLES }, readOwn);

router.post(
  '/incidents/:id/media/:mediaId/withdraw',
  { summary: 'Say that a file which one announced will not come', roles: ROLES, body: z.object({ id: id.optional() }), records: 'media' },
  async (request) => {
    await request.write(async () => {
      const item = await readOwn(request);
      return item.uploadState === 'pending' ? [updated('media', item, { uploadState: 'failed' }, { action: 'withdraw' })] : [];
    });
    return readOwn(request);
  }
);

const accept = async ({ actor, params, query, write, req }, received) => {
  const file = { ...parse(fields, { ...req.body }), sha256: await hashFile(received.path) };
  const facts = await inspect(received).catch(async (problem) => {
    if (problem instanceof Problem) await write(() => decideRefusal(actor, params.id, file));
    throw problem;
  });
  const stored = { ...file, ...facts, storageKey: await store(received.filename) };
  await write(() => decideUpload(actor, params.id, stored, new Date().toISOString(), query), { locked: true });
  return findMedia(file.id);
};

router.post(
  '/incidents/:id/media',
  {
    summary: "Upload a photo or video to a case, or to one's own draft",
    roles: ROLES,
    query: uploadQuery,
    upload: fields.extend({ file: z.file() }),
    records: 'media',
  },
  async (request) => {
    await isDraftTarget(request.actor, request.params.id);
    const received = await receiveFile(request.req, request.res);
    const item = await accept(request, received).catch(async (error) => {
      // After any other failure the row may yet commit, so the sweep decides later.
      if (error instanceof Problem) await settleIncoming(received.filename);
      throw error;
    });
    await settleIncoming(received.filename);
    return item;
  }
);

export default router;
