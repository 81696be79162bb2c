import { z } from 'zod';
import { id, oneOf, paging, time } from '#rules/input';
import { invalid, Problem } from '#rules/problem';
import { activityInput, checkActivity, checkShiftEnd, checkShiftStart, shiftAlreadyOpen, shiftEndInput, shiftInput } from '#rules/resources/shifts';
import { ROLES } from '#rules/vocabulary';
import { empty, row, rows, sql } from '../db/query.js';
import { createRouter, Page } from '../middleware/router.js';
import { Site } from '../models/site.js';
import { created, updated } from '../record/changes.js';
import { assertMayLink } from '../services/late-work.js';
import { assertOwnSite } from '../services/sites.js';
import { shiftsVisibleTo } from '../services/visibility.js';

const router = createRouter();

const cursorOf = (stored) => `${stored.start}_${stored.id}`;
const page = {
  ...paging,
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([time, id], 'This is not a cursor.'))
    .optional(),
};

const readShift = async (actor, shiftId) => {
  const shift = await row(sql`SELECT * FROM shifts s WHERE id = ${shiftId} AND ${shiftsVisibleTo(actor)}`);
  if (!shift) throw new Problem('not_found');
  return shift;
};

const zoneOf = async (shift) => (await Site.findByPk(shift.siteId)).timeZone;

router.get(
  '/shifts',
  {
    summary: "List one's own shifts, or as a director everybody's, newest first",
    roles: ROLES,
    query: z.object({ ...page, memberId: id.optional(), open: oneOf(['true', 'false']).optional(), from: time.optional(), to: time.optional() }),
  },
  async ({ actor, query: { memberId, open, from, to, cursor, limit } }) => {
    const found = await rows(
      sql`SELECT * FROM shifts s WHERE ${shiftsVisibleTo(actor)}
          ${memberId ? sql`AND "memberId" = ${memberId}` : empty}
          ${open ? sql`AND ("end" IS NULL) = ${open === 'true'}` : empty}
          ${from ? sql`AND ("end" IS NULL OR "end" >= ${from})` : empty}
          ${to ? sql`AND start <= ${to}` : empty}
          ${cursor ? sql`AND (start, id) < (${cursor[0]}, ${cursor[1]})` : empty}
          ORDER BY start DESC, id DESC LIMIT ${limit + 1}`
    );
    return new Page(found, limit, cursorOf);
  }
);

router.post(
  '/shifts',
  { summary: 'Start a shift; 409 while another is open', roles: ROLES, body: shiftInput, records: 'shift' },
  async ({ actor, body, now, writeId, write }) => {
    const decide = async () => {
      await assertOwnSite(actor, body.siteId);
      const start = body.start ?? now;
      checkShiftStart(start, now);
      return [
        created('shift', {
          id: writeId,
          orgId: actor.orgId,
          memberId: actor.id,
          siteId: body.siteId,
          start,
          end: null,
          endedBy: null,
          endReason: null,
        }),
      ];
    };
    await write(decide, { conflicts: { one_open_shift: shiftAlreadyOpen() } });
    return readShift(actor, writeId);
  }
);

router.post(
  '/shifts/:id/end',
  { summary: "End one's own shift, or as a director a forgotten one, with a reason", roles: ROLES, body: shiftEndInput, records: 'shift' },
  async ({ actor, params, body, now, write }) => {
    const decide = async () => {
      const shift = await readShift(actor, params.id);
      if (shift.end && shift.endedBy === actor.id && (body.end ?? shift.end) === shift.end) return [];
      if (shift.end) throw new Problem('conflict', 'This shift has already been ended.', { current: shift });
      if (shift.memberId !== actor.id && !body.reason) throw invalid({ reason: "Say why you are ending someone else's shift." });
      const entries = await rows(sql`SELECT start, "end" FROM activity_entries WHERE "shiftId" = ${shift.id}`);
      const end = body.end ?? now;
      checkShiftEnd(shift, entries, end, { now, zone: await zoneOf(shift) });
      return [updated('shift', shift, { end, endedBy: actor.id, endReason: body.reason }, { action: 'end', reason: body.reason })];
    };
    await write(decide, { locked: true });
    return readShift(actor, params.id);
  }
);

router.get(
  '/shifts/:id/activity',
  { summary: "List a shift's entries, earliest first", roles: ROLES, query: z.object(page) },
  async ({ actor, params, query: { cursor, limit } }) => {
    await readShift(actor, params.id);
    const found = await rows(
      sql`SELECT a.*, (SELECT number FROM incidents WHERE id = a."incidentId") AS "incidentNumber" FROM activity_entries a WHERE "shiftId" = ${params.id}
        ${cursor ? sql`AND (start, id) > (${cursor[0]}, ${cursor[1]})` : empty} ORDER BY start, id LIMIT ${limit + 1}`
    );
    return new Page(found, limit, cursorOf);
  }
);

router.post(
  '/shifts/:id/activity',
  { summary: "Add an entry to one's own shift", roles: ROLES, body: activityInput, records: 'activity' },
  async ({ actor, params, body, now, writeId, write }) => {
    const decide = async () => {
      const shift = await readShift(actor, params.id);
      if (shift.memberId !== actor.id) throw new Problem('refused', 'Only the member on this shift can add to it.');
      checkActivity(shift, body, { now, zone: await zoneOf(shift) });
      if (body.incidentId) await assertMayLink(actor, body.incidentId);
      return [created('activity', { end: null, incidentId: null, ...body, id: writeId, orgId: actor.orgId, shiftId: shift.id })];
    };
    await write(decide, { locked: true });
    return row(sql`SELECT * FROM activity_entries WHERE id = ${writeId}`);
  }
);

export default router;
