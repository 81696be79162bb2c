import { z } from 'zod';
import { id, oneOf, reasonInput, time } from '#rules/input';
import {
  decideShiftCorrection,
  decideShiftEnd,
  decideShiftStart,
  decideShiftVoid,
  shiftAlreadyOpen,
  shiftCorrectionInput,
  shiftEndInput,
  shiftInput,
} from '#rules/shifts/shifts';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { findActivity } from '../models/activity-entry.js';
import { findShifts, readShift } from '../models/shift.js';
import { assertOwnSite } from '../models/site.js';
import { created } from '../record/changes.js';
import { clockAt } from '../settings/clock.js';
import { decided, pageByStart, pagingByStart } from '../shifts/shared.js';

const router = createRouter();

router.get(
  '/shifts',
  {
    summary: "List one's own shifts, or as a director everybody's, newest first",
    roles: ROLES,
    query: z.object({
      ...pagingByStart,
      memberId: id.optional(),
      open: oneOf(['true', 'false']).optional(),
      from: time.optional(),
      to: time.optional(),
    }),
  },
  async ({ actor, query }) => pageByStart(await findShifts(actor, { ...query, limit: query.limit + 1 }), query.limit)
);

router.post('/shifts', { summary: 'Start a shift; 409 while another is open', roles: ROLES, body: shiftInput, records: 'shift' }, async (request) => {
  const { actor, body, writeId, write } = request;
  const decide = async () => {
    await assertOwnSite(actor, body.siteId);
    return [created('shift', { id: writeId, orgId: actor.orgId, ...decideShiftStart(actor, body, await clockAt(body, request)) })];
  };
  await write(decide, { conflicts: { one_open_shift: shiftAlreadyOpen() } });
  return readShift(actor, writeId);
});

const change = (step, { action, ...route }, decideColumns) =>
  router.post(`/shifts/:id/${step}`, { ...route, roles: ROLES, records: 'shift' }, async (request) => {
    const { actor, params, body, write } = request;
    const decide = async () => {
      const shift = await readShift(actor, params.id);
      const around = { shift, entries: await findActivity(actor, shift) };
      const columns = decideColumns(around, actor, body, await clockAt(shift, request));
      if (columns.siteId) await assertOwnSite(actor, columns.siteId);
      return [decided('shift', shift, columns, action)];
    };
    await write(decide, { locked: true });
    return readShift(actor, params.id);
  });

change(
  'end',
  { summary: "End one's own shift, or as a director a forgotten one, with a reason", body: shiftEndInput, action: 'end' },
  decideShiftEnd
);

change(
  'corrections',
  { summary: "Correct a shift's site or times, with a reason", body: shiftCorrectionInput, action: 'correct' },
  decideShiftCorrection
);

change('void', { summary: 'Void a shift: it stays visible, and its hours no longer count', body: reasonInput, action: 'void' }, decideShiftVoid);

export default router;
