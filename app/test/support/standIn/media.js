import { createHash } from 'node:crypto';
import { Problem } from '#rules/problem';
import { found } from './found';

export const newMedia = ({ id, actor, now }, item) => ({
  ...item,
  incidentId: id,
  memberId: actor.id,
  uploadState: 'pending',
  storageKey: null,
  createdAt: now,
});

export const mediaRoutes = (db, { knownIncident, incidentToAddTo, draftFor, of }) => {
  const ofDraft = (request) => draftFor(request) && db.draftMedia.filter(({ incidentId }) => incidentId === request.id);
  const findItem = (request, id) => (ofDraft(request) ?? (knownIncident(request) && db.media)).find((item) => item.id === id);

  const addItem = (request, read) => {
    const draft = draftFor(request);
    if (!draft) incidentToAddTo(request);
    if (request.query.announced === 'true' && !draft?.media.some(({ id }) => id === read.id))
      throw new Problem('conflict', 'This file is no longer part of the report.');
    const item = { ...newMedia(request, read), draft: Boolean(draft) };
    (draft ? db.draftMedia : db.media).push(item);
    return item;
  };

  return {
    'GET /incidents/:id/media': (request) => ofDraft(request) ?? of(db.media, request),
    'GET /incidents/:id/media/:id': (request) => found(findItem(request, request.ids[1])),
    'POST /incidents/:id/media/:id/withdraw': (request) => {
      const item = found(findItem(request, request.ids[1]));
      return item.uploadState === 'pending' ? Object.assign(item, { uploadState: 'failed' }) : item;
    },
    'POST /incidents/:id/media': (request) => {
      const { id, file } = request.form;
      const read = {
        id,
        kind: file[0] === 0xff ? 'photo' : 'video',
        sizeBytes: file.length,
        sha256: createHash('sha256').update(file).digest('hex'),
      };
      const item = findItem(request, id) ?? addItem(request, read);
      if (item.sha256 !== read.sha256) throw new Problem('conflict', 'This is not the file that was announced.');
      return Object.assign(item, { uploadState: 'uploaded', storageKey: read.sha256 });
    },
  };
};
