import { canReturn, reportFrom } from '#rules/inbox/inbox';
import { convertInput, inboxQuery, stepInput } from '#rules/inbox/inputs';
import { shownExternalEvent } from '#rules/inbox/payload';
import { reasonInput } from '#rules/input';
import { Problem } from '#rules/problem';
import { CASE_ROLES } from '#rules/vocabulary';
import { empty, raw, row, rows, sql } from '../db/query.js';
import { createRouter, Page } from '../middleware/router.js';
import { Type } from '../models/type.js';
import { updated } from '../record/changes.js';
import { caseView, caseContextOf, findIncident } from '../cases/cases.js';
import { draftView, findDraft, saveDraft, unknownType } from '../cases/drafts.js';
import { derivedId, readEvent, returned, untieDrafts } from '../inbox/external-events.js';
import { readMember } from '../accounts/members.js';
import { sitesOf } from '../settings/sites.js';

const router = createRouter();
const roles = CASE_ROLES;

const ROW = raw(
  `id, "orgId", "sourceId", "sourceName", "externalId", "eventType", "occurredAt", "timeNote", "siteName", "siteId", "receivedAt",
   state, "handledBy", "dismissReason", "draftId", "incidentId", (SELECT number FROM incidents WHERE id = e."incidentId") AS "incidentNumber"`
);

const PLACE = raw('"receivedAt", "occurredAt", id');

const readNewEvent = async (actor, id) => {
  const event = await readEvent(actor, id);
  if (event.state === 'new') return event;
  const who = event.handledBy === actor.id ? 'You have' : `${(await readMember(actor, event.handledBy)).displayName} has`;
  throw new Problem('conflict', `${who} already ${event.state} this event.`, { current: event });
};

router.get(
  '/events',
  { summary: 'List the events from other platforms, last received first', roles, query: inboxQuery },
  async ({ actor, query }) => {
    const { state, cursor, limit, payloads } = query;
    const found = await rows(
      sql`SELECT ${ROW} ${payloads === 'false' ? empty : sql`, payload`} FROM external_events e
        WHERE "orgId" = ${actor.orgId} ${state ? sql`AND state = ${state}` : empty}
        ${cursor ? sql`AND (${PLACE}) < (SELECT ${PLACE} FROM external_events WHERE id = ${cursor} AND "orgId" = ${actor.orgId})` : empty}
        ORDER BY "receivedAt" DESC, "occurredAt" DESC, id DESC LIMIT ${limit + 1}`
    );
    return new Page(found.map(shownExternalEvent), limit, ({ id }) => id);
  }
);

router.get('/events/:id', { summary: 'Read an event from another platform', roles }, ({ actor, params }) => readEvent(actor, params.id));

router.post(
  '/events/:id/convert',
  { summary: 'Begin a report from an event, as a prefilled draft', roles, body: convertInput, records: 'event' },
  async ({ actor, params, body, now, writeId: draftId, write }) => {
    const decide = async () => {
      const event = await readNewEvent(actor, params.id);
      const type = await Type.findOne({ where: { id: body.typeId, orgId: actor.orgId } });
      if (!type) throw unknownType();
      if (await row(sql`SELECT id FROM drafts WHERE id = ${draftId} UNION SELECT id FROM incidents WHERE id = ${draftId}`)) {
        throw new Problem('conflict', 'This id was already used for something else.');
      }
      const content = reportFrom(event, type, await sitesOf(actor.orgId));
      return {
        changes: [updated('event', event, { state: 'converted', handledBy: actor.id, draftId }, { action: 'convert' })],
        alongside: () => saveDraft(actor, draftId, content, { sourceEventId: event.id }),
      };
    };
    // The draft's own id is kept free for its submit.
    await write(decide, { id: derivedId('conversion', draftId) });
    const draft = await findDraft(actor, draftId);
    if (draft) return draftView(draft);
    const incident = await findIncident(actor, draftId);
    return incident && caseView(await caseContextOf(incident), actor, now);
  }
);

router.post(
  '/events/:id/dismiss',
  { summary: 'Dismiss an event, with a reason', roles, body: reasonInput, records: 'event' },
  async ({ actor, params, body: { reason }, write }) => {
    const dismissal = { state: 'dismissed', handledBy: actor.id, dismissReason: reason };
    await write(async () => [updated('event', await readNewEvent(actor, params.id), dismissal, { action: 'dismiss', reason })]);
    return readEvent(actor, params.id);
  }
);

router.post(
  '/events/:id/return',
  { summary: 'Put back in the inbox an event that was dismissed or waits in a draft', roles, body: stepInput, records: 'event' },
  async ({ actor, params, write }) => {
    await write(async () => {
      const event = await readEvent(actor, params.id);
      if (event.state === 'new') return [];
      if (event.incidentId) throw new Problem('conflict', `This event has become incident #${event.incidentNumber}.`, { current: event });
      if (!canReturn(event, actor)) throw new Problem('refused', "Only a director can take an event out of someone else's draft.");
      return { changes: [returned(event)], alongside: () => untieDrafts([event]) };
    });
    return readEvent(actor, params.id);
  }
);

export default router;
