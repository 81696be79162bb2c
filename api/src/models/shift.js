import { DataTypes } from 'sequelize';
import { canReadShift } from '#rules/access/shifts';
import { Problem } from '#rules/problem';
import { empty, row, rows, sql } from '../db/query.js';
import { shiftsVisibleTo } from './access.js';
import { correctionColumns, voidColumns } from './amendments.js';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  memberId: UUID,
  siteId: { type: UUID, changeable: true },
  start: { type: DATE, changeable: true },
  end: { type: DATE, changeable: true },
  endedBy: { type: UUID, changeable: true },
  endReason: { type: TEXT, changeable: true },
  ...correctionColumns(),
  ...voidColumns(),
};

export const Shift = defineRecorded('shift', 'shifts', columns);

/** A shift that the member may see, or a 404. */
export const readShift = async (actor, id) => {
  const shift = await row(sql`SELECT * FROM shifts WHERE id = ${id}`);
  if (!shift || !canReadShift(shift, actor)) throw new Problem('not_found');
  return shift;
};

/** Up to `limit` shifts that the member may see, newest first. `cursor` is the `[start, id]` of the last one read. */
export const findShifts = (actor, { memberId, open, from, to, cursor, limit }) =>
  rows(
    sql`SELECT * FROM shifts s WHERE ${shiftsVisibleTo(actor)}
        ${memberId ? sql`AND "memberId" = ${memberId}` : empty}
        ${open ? sql`AND ("end" IS NULL) = ${open === 'true'}` : empty}
        ${from ? sql`AND ("end" IS NULL OR "end" >= ${from})` : empty}
        ${to ? sql`AND start <= ${to}` : empty}
        ${cursor ? sql`AND (start, id) < (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY start DESC, id DESC LIMIT ${limit}`
  );

/** When the same member next began a shift that is not voided, or undefined. */
export const nextStartAfter = async ({ orgId, memberId, start }) => {
  const next = await row(
    sql`SELECT start FROM shifts WHERE "orgId" = ${orgId} AND "memberId" = ${memberId} AND start > ${start} AND "voidedAt" IS NULL ORDER BY start LIMIT 1`
  );
  return next?.start;
};
