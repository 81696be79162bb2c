import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { assignmentInput, decideAssignment } from '#rules/cases/assign';
import { draftInput, reportInput } from '#rules/cases/content';
import { correctionInput, decideCorrection } from '#rules/cases/correct';
import { isOverdue } from '#rules/cases/due';
import { decideTransition, transitionInput } from '#rules/cases/transition';
import { numberInQuery, paging, time } from '#rules/input';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter, MAX_KEY, Page } from '../middleware/router.js';
import { acknowledgingToo } from '../alerts/acknowledge.js';
import { caseAsOf, caseView, decisionChanges, caseContextOf, viewNow } from '../cases/cases.js';
import { storedIncident, readIncident } from '../models/incident.js';
import { draftView } from '../cases/drafts.js';
import { knownIncident } from '../cases/late-work.js';
import { filterInput } from '../cases/filters.js';
import { listIncidents } from '../models/incident-lists.js';
import { noteChange } from '../cases/notes.js';
import { prepareSubmit } from '../cases/submission.js';
import { findDraft } from '../models/draft.js';
import { assertOwnSite } from '../models/site.js';

const router = createRouter();

router.get(
  '/incidents',
  {
    summary: 'List the incidents that the caller may see, newest first',
    roles: ROLES,
    query: filterInput.extend({ ...paging, cursor: numberInQuery.default(MAX_KEY) }),
  },
  async ({ actor, query, now }) => {
    const found = await listIncidents(actor, query, { before: query.cursor, limit: query.limit + 1 });
    const listed = found.map((incident) => ({ ...incident, draft: false, overdue: isOverdue(incident, now) }));
    return new Page(listed, query.limit, ({ number }) => number);
  }
);

const asOf = z.union([time, numberInQuery], 'Give the seq of an audit event, or a time with its zone.').optional();

router.get(
  '/incidents/:id',
  { summary: "Read an incident, now or as it once stood, or one's own draft", roles: ROLES, query: z.object({ asOf }) },
  async ({ actor, params, query, now }) => {
    const draft = await findDraft(actor, params.id);
    if (draft) return draftView(draft);
    const incident = await readIncident(actor, params.id);
    return query.asOf === undefined ? caseView(await caseContextOf(incident), actor, now) : caseAsOf(actor, incident, query.asOf);
  }
);

router.post(
  '/incidents/:id/submit',
  { summary: 'Submit a report, or with no body the saved draft', roles: ROLES, body: draftInput, reads: reportInput, records: 'incident' },
  async ({ actor, params: { id }, body, now, write, req }) => {
    const content = Object.keys(req.body ?? {}).some((key) => key !== 'id') ? body : (await findDraft(actor, id))?.content;
    if (!content) {
      // The draft is gone, which for its author means that this submit has been through already.
      if ((await storedIncident(actor, id))?.reporterId !== actor.id) throw new Problem('not_found', 'There is no saved draft to submit.');
      return viewNow(actor, id, now);
    }
    let prepared;
    const { resent, events } = await write(async () => (prepared = await prepareSubmit(actor, id, content, now)), { id, content });
    if (resent) return viewNow(actor, id, now);
    const { caseContext } = prepared;
    return caseView({ ...caseContext, incident: { ...caseContext.incident, number: events[0].after.number } }, actor, now);
  }
);

// `more` may add changes of its own, or throw, once the engine has decided.
const work = (step, summary, input, decide, more) =>
  router.post(`/incidents/:id/${step}`, { summary, roles: ROLES, body: input, records: 'incident' }, async (request) => {
    const { actor, params, body, now, writeId, write } = request;
    await write(async () => {
      const caseContext = await caseContextOf(await knownIncident(actor, params.id), body.assigneeId);
      try {
        const decision = decide(caseContext, actor, { ...body, id: writeId }, now);
        const written = decisionChanges(decision, await more?.(request, decision.incident));
        const closes = decision.incident.closedAt && !caseContext.incident.closedAt;
        return closes ? await acknowledgingToo(written, actor, caseContext.incident, now) : written;
      } catch (problem) {
        if (problem.current) problem.current = caseView(caseContext, actor, now);
        throw problem;
      }
    });
    return viewNow(actor, params.id, now);
  });

work('transitions', 'Move a case to another status', transitionInput, decideTransition, ({ actor, params, body, now }) =>
  body.note ? [noteChange(actor, params.id, { id: randomUUID(), text: body.note }, now)] : []
);

work('assignments', 'Assign a case, or with null unassign it', assignmentInput, decideAssignment);

work('corrections', 'Correct a submitted incident, with a reason', correctionInput, decideCorrection, ({ actor }, { siteId }) =>
  assertOwnSite(actor, siteId)
);

export default router;
