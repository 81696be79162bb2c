import { z } from 'zod';
import { canRead } from '#rules/cases/access';
import { draftInput } from '#rules/cases/content';
import { paging, time } from '#rules/input';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter, idCursor, Page } from '../middleware/router.js';
import { findIncident } from '../services/cases.js';
import { draftView, findDraft, listDrafts, removeDraft, saveDraft } from '../services/drafts.js';
import { eventOfDraft, returned } from '../services/events.js';
import { sweepDraftMedia } from '../services/evidence.js';
import { assertOwnSite } from '../services/sites.js';

const router = createRouter();
const unrecorded = 'a draft is private scratch, and never enters the log';

const refuseIfSubmitted = async (actor, id, message) => {
  const incident = await findIncident(actor, id);
  if (incident) throw canRead(incident, actor) ? new Problem('refused', message) : new Problem('not_found');
};

router.get(
  '/drafts',
  { summary: "List the caller's own drafts", roles: ROLES, query: z.object({ ...paging, cursor: idCursor }) },
  async ({ actor, query }) => {
    const drafts = await listDrafts(actor, query.cursor, query.limit + 1);
    return new Page(drafts.map(draftView), query.limit, ({ id }) => id);
  }
);

router.put(
  '/incidents/:id',
  { summary: 'Save a draft, which may be incomplete', roles: ROLES, query: z.object({ replaces: time.optional() }), body: draftInput, unrecorded },
  async ({ actor, params, query, body }) => {
    await refuseIfSubmitted(actor, params.id, 'This report has been submitted, so it cannot be overwritten. Make a correction instead.');
    if (body.siteId) await assertOwnSite(actor, body.siteId);
    return draftView(await saveDraft(actor, params.id, body, query));
  }
);

router.delete(
  '/incidents/:id',
  { summary: 'Delete a draft; a submitted incident answers 403', roles: ROLES, unrecorded },
  async ({ actor, params, write }) => {
    await write(async () => {
      await refuseIfSubmitted(actor, params.id, 'A submitted incident cannot be deleted.');
      const draft = await findDraft(actor, params.id);
      if (!draft) throw new Problem('not_found');
      // The log gets nothing of the draft, only that the event it was begun from is back in the inbox.
      const event = await eventOfDraft(draft);
      return { changes: [event && returned(event, 'its draft was deleted')], alongside: () => removeDraft(actor, params.id) };
    });
    await sweepDraftMedia();
  }
);

export default router;
