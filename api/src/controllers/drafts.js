import { z } from 'zod';
import { canRead } from '#rules/access/cases';
import { draftInput } from '#rules/cases/content';
import { paging, time } from '#rules/input';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter, idCursor, Page } from '../middleware/router.js';
import { storedIncident } from '../models/incident.js';
import { draftView, saveDraft, savedElsewhere } from '../cases/drafts.js';
import { returned } from '../inbox/external-events.js';
import { eventOfDraft } from '../models/external-event.js';
import { sweepDraftMedia } from '../evidence/storage.js';
import { detachDraftMedia } from '../models/draft-media.js';
import { findDraft, listDrafts, removeDraft } from '../models/draft.js';
import { assertOwnSite } from '../models/site.js';

const router = createRouter();
const unrecorded = 'a draft is private scratch, and never enters the log';
const replacing = z.object({ replaces: time.optional() });

const refuseIfSubmitted = async (actor, id, message) => {
  const incident = await storedIncident(actor, id);
  if (incident) throw canRead(incident, actor) ? new Problem('refused', message) : new Problem('not_found');
};

router.get(
  '/drafts',
  { summary: "List the caller's own drafts", roles: ROLES, query: z.object({ ...paging, cursor: idCursor }) },
  async ({ actor, query }) => {
    const { drafts, next } = await listDrafts(actor, query.cursor, query.limit);
    return Object.assign(new Page(drafts.map(draftView), query.limit), { next });
  }
);

router.put(
  '/incidents/:id',
  { summary: 'Save a draft, which may be incomplete', roles: ROLES, query: replacing, body: draftInput, unrecorded },
  async ({ actor, params, query, body }) => {
    await refuseIfSubmitted(actor, params.id, 'This report has been submitted, so it cannot be overwritten. Make a correction instead.');
    if (body.siteId) await assertOwnSite(actor, body.siteId);
    const saved = await saveDraft(actor, params.id, body, query);
    if (await detachDraftMedia(params.id, body.removedMedia)) await sweepDraftMedia();
    return draftView(saved);
  }
);

router.delete(
  '/incidents/:id',
  { summary: 'Delete a draft; a submitted incident answers 403', roles: ROLES, query: replacing, unrecorded },
  async ({ actor, params, query, write }) => {
    await write(async () => {
      await refuseIfSubmitted(actor, params.id, 'A submitted incident cannot be deleted.');
      const draft = await findDraft(actor, params.id);
      if (!draft) throw new Problem('not_found');
      // The log gets nothing of the draft, only that the external event it was begun from is back in the inbox.
      const externalEvent = await eventOfDraft(draft);
      // The row is judged as it is removed, so that a save cannot slip in between. A refusal rolls the removal back.
      const remove = async () => {
        const removed = await removeDraft(actor, params.id);
        if (removed && query.replaces && Date.parse(query.replaces) !== new Date(removed.updatedAt).getTime()) throw savedElsewhere(removed);
      };
      return { changes: [externalEvent && returned(externalEvent, 'its draft was deleted')], alongside: remove };
    });
    await sweepDraftMedia();
  }
);

export default router;
