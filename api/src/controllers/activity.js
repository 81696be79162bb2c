import { z } from 'zod';
import { reasonInput } from '#rules/input';
import {
  activityCorrectionInput,
  activityInput,
  activityLinkInput,
  decideActivity,
  decideActivityCorrection,
  decideActivityLink,
} from '#rules/shifts/activity';
import { decideVoid } from '#rules/record/amend';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { findActivity, readActivity, storedActivity } from '../models/activity-entry.js';
import { nextStartAfter, readShift } from '../models/shift.js';
import { created, updated } from '../record/changes.js';
import { clockAt } from '../settings/clock.js';
import { assertMayLink } from '../cases/late-work.js';
import { decided, pageByStart, pagingByStart } from '../shifts/shared.js';

const router = createRouter();

router.get(
  '/shifts/:id/activity',
  { summary: "List a shift's entries, earliest first", roles: ROLES, query: z.object(pagingByStart) },
  async ({ actor, params, query: { cursor, limit } }) =>
    pageByStart(await findActivity(actor, await readShift(actor, params.id), { cursor, limit: limit + 1 }), limit)
);

router.post(
  '/shifts/:id/activity',
  { summary: "Add an entry to one's own shift", roles: ROLES, body: activityInput, records: 'activity' },
  async (request) => {
    const { actor, params, body, writeId, write } = request;
    const decide = async () => {
      const shift = await readShift(actor, params.id);
      const { entry, extension } = decideActivity({ shift, nextStart: await nextStartAfter(shift) }, actor, body, await clockAt(shift, request));
      if (entry.incidentId) await assertMayLink(actor, entry.incidentId);
      return [created('activity', { id: writeId, orgId: actor.orgId, shiftId: shift.id, ...entry }), decided('shift', shift, extension)];
    };
    await write(decide, { locked: true });
    return readActivity(actor, params, writeId);
  }
);

const change = (step, route, decideChanges) =>
  router.post(`/shifts/:id/activity/:entryId/${step}`, { ...route, roles: ROLES, records: 'activity' }, async (request) => {
    const { actor, params, write } = request;
    const decide = async () => {
      const shift = await readShift(actor, params.id);
      const entry = await readActivity(actor, shift, params.entryId);
      return decideChanges({ shift, entry, stored: await storedActivity(entry.id) }, request);
    };
    await write(decide, { locked: true });
    return readActivity(actor, await readShift(actor, params.id), params.entryId);
  });

change('corrections', { summary: "Correct an entry's kind, times or note, with a reason", body: activityCorrectionInput }, async (place, request) => {
  const columns = decideActivityCorrection(place, request.actor, request.body, await clockAt(place.shift, request));
  return [decided('activity', place.stored, columns)];
});

change('void', { summary: 'Void an entry: it stays visible, with the reason', body: reasonInput }, ({ entry, stored }, { actor, body, now }) => [
  decided('activity', stored, decideVoid(entry, actor, body, now), 'void'),
]);

// An entry that moves leaves one case and then joins the other, so that the history of each tells its own part.
change(
  'link',
  { summary: 'Link an entry to a case, or with null unlink it', body: activityLinkInput },
  async ({ entry, stored }, { actor, body }) => {
    const { incidentId } = decideActivityLink(entry, body);
    if (incidentId === undefined) return [];
    if (incidentId) await assertMayLink(actor, incidentId);
    return [
      updated('activity', stored, { incidentId: null }, { action: 'unlink' }),
      updated('activity', { ...stored, incidentId: null }, { incidentId }, { action: 'link', incidentId }),
    ];
  }
);

export default router;
