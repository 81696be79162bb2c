import { draftInput } from '#rules/cases/content';
import { parse } from '#rules/input';
import { Problem } from '#rules/problem';
import { toIso } from '#rules/time/clock';
import { found } from './found';

export const draftRoutes = (db, { incidentFor, draftFor }) => {
  const refuseIfSubmitted = (request) => {
    if (db.incidents.has(request.id) && incidentFor(request)) throw new Problem('refused', 'A submitted incident cannot be changed or deleted.');
  };

  const unchangedDraft = (request) => {
    const draft = found(draftFor(request));
    if (request.query.replaces && request.query.replaces !== draft.updatedAt) throw new Problem('conflict', undefined, { current: draft });
    return draft;
  };

  return {
    'GET /drafts': ({ actor }) => [...db.drafts.values()].filter(({ reporterId }) => reporterId === actor.id),
    'PUT /incidents/:id': (request) => {
      const { id, actor, body, now } = request;
      refuseIfSubmitted(request);
      const { createdAt = now, updatedAt: last } = db.drafts.has(id) ? unchangedDraft(request) : {};
      const updatedAt = last >= now ? toIso(Date.parse(last) + 1) : now;
      const content = parse(draftInput, body);
      db.drafts.set(id, { ...content, id, reporterId: actor.id, sourceEventId: null, createdAt, updatedAt, draft: true, number: null });
      db.draftMedia = db.draftMedia.filter((item) => item.incidentId !== id || !content.removedMedia?.includes(item.id));
      return db.drafts.get(id);
    },
    'DELETE /incidents/:id': (request) => {
      refuseIfSubmitted(request);
      unchangedDraft(request);
      db.drafts.delete(request.id);
      db.draftMedia = db.draftMedia.filter(({ incidentId }) => incidentId !== request.id);
    },
  };
};
