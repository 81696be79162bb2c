import { canReturn, INBOX_ROLES } from '#rules/access/inbox';
import { reportFrom } from '#rules/inbox/inbox';
import { convertInput, inboxQuery, stepInput } from '#rules/inbox/inputs';
import { reasonInput } from '#rules/input';
import { Problem } from '#rules/problem';
import { createRouter, Page } from '../middleware/router.js';
import { isReportIdTaken } from '../models/incident.js';
import { Type } from '../models/type.js';
import { updated } from '../record/changes.js';
import { viewNow } from '../cases/cases.js';
import { draftView, saveDraft, unknownType } from '../cases/drafts.js';
import { derivedId, returned } from '../inbox/external-events.js';
import { listExternalEvents, readExternalEvent } from '../models/external-event.js';
import { findDraft, untieDrafts } from '../models/draft.js';
import { readMember } from '../models/member.js';
import { sitesOf } from '../models/site.js';

const router = createRouter();
const roles = INBOX_ROLES;

const readNewEvent = async (actor, id) => {
  const externalEvent = await readExternalEvent(actor, id);
  if (externalEvent.state === 'new') return externalEvent;
  const who = externalEvent.handledBy === actor.id ? 'You have' : `${(await readMember(actor, externalEvent.handledBy)).displayName} has`;
  throw new Problem('conflict', `${who} already ${externalEvent.state} this event.`, { current: externalEvent });
};

router.get(
  '/events',
  { summary: 'List the events from other platforms, last received first', roles, query: inboxQuery },
  async ({ actor, query }) => new Page(await listExternalEvents(actor, { ...query, limit: query.limit + 1 }), query.limit, ({ id }) => id)
);

router.get('/events/:id', { summary: 'Read an event from another platform', roles }, ({ actor, params }) => readExternalEvent(actor, params.id));

router.post(
  '/events/:id/convert',
  { summary: 'Begin a report from an event, as a prefilled draft', roles, body: convertInput, records: 'event' },
  async ({ actor, params, body, now, writeId: draftId, write }) => {
    const decide = async () => {
      const externalEvent = await readNewEvent(actor, params.id);
      const type = await Type.findOne({ where: { id: body.typeId, orgId: actor.orgId } });
      if (!type) throw unknownType();
      if (await isReportIdTaken(draftId)) {
        throw new Problem('conflict', 'This id was already used for something else.');
      }
      const content = reportFrom(externalEvent, type, await sitesOf(actor.orgId));
      return {
        changes: [updated('event', externalEvent, { state: 'converted', handledBy: actor.id, draftId }, { action: 'convert' })],
        alongside: () => saveDraft(actor, draftId, content, { sourceEventId: externalEvent.id }),
      };
    };
    // The draft's own id is kept free for its submit.
    await write(decide, { id: derivedId('conversion', draftId) });
    const draft = await findDraft(actor, draftId);
    return draft ? draftView(draft) : viewNow(actor, draftId, now);
  }
);

router.post(
  '/events/:id/dismiss',
  { summary: 'Dismiss an event, with a reason', roles, body: reasonInput, records: 'event' },
  async ({ actor, params, body: { reason }, write }) => {
    const dismissal = { state: 'dismissed', handledBy: actor.id, dismissReason: reason };
    await write(async () => [updated('event', await readNewEvent(actor, params.id), dismissal, { action: 'dismiss', reason })]);
    return readExternalEvent(actor, params.id);
  }
);

router.post(
  '/events/:id/return',
  { summary: 'Put back in the inbox an event that was dismissed or waits in a draft', roles, body: stepInput, records: 'event' },
  async ({ actor, params, write }) => {
    await write(async () => {
      const externalEvent = await readExternalEvent(actor, params.id);
      if (externalEvent.state === 'new') return [];
      if (externalEvent.incidentId)
        throw new Problem('conflict', `This event has become incident #${externalEvent.incidentNumber}.`, { current: externalEvent });
      if (!canReturn(externalEvent, actor)) throw new Problem('refused', "Only a director can take an event out of someone else's draft.");
      return { changes: [returned(externalEvent)], alongside: () => untieDrafts([externalEvent]) };
    });
    return readExternalEvent(actor, params.id);
  }
);

export default router;
