import { DataTypes } from 'sequelize';
import { Problem } from '#rules/problem';
import { empty, row, rows, sql } from '../db/query.js';
import { correctionColumns, voidColumns } from './amendments.js';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  shiftId: UUID,
  kind: { type: TEXT, changeable: true },
  start: { type: DATE, changeable: true },
  end: { type: DATE, changeable: true },
  note: { type: TEXT, changeable: true },
  incidentId: { type: UUID, changeable: true },
  ...correctionColumns(),
  ...voidColumns(),
};

export const ActivityEntry = defineRecorded('activity', 'activity_entries', columns);

const entriesOf = (shift) =>
  sql`SELECT a.*, (SELECT number FROM incidents WHERE id = a."incidentId") AS "incidentNumber" FROM activity_entries a WHERE "shiftId" = ${shift.id}`;

/** One entry of a shift that the member has read, or a 404. */
export const readActivity = async (shift, id) => {
  const entry = await row(sql`${entriesOf(shift)} AND id = ${id}`);
  if (!entry) throw new Problem('not_found');
  return entry;
};

/** The entries of a shift that the member has read, earliest first. `cursor` is the `[start, id]` of the last one read. */
export const findActivity = (shift, { cursor, limit = null } = {}) =>
  rows(sql`${entriesOf(shift)} ${cursor ? sql`AND (start, id) > (${cursor[0]}, ${cursor[1]})` : empty} ORDER BY start, id LIMIT ${limit}`);
