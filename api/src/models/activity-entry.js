import { DataTypes } from 'sequelize';
import { Problem } from '#rules/problem';
import { empty, row, rows, sql } from '../db/query.js';
import { casesKnownTo } from './access.js';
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

// A director can link an officer's entry to a case that was never theirs. To the officer, it then looks unlinked.
const entriesOf = (actor, shift) =>
  sql`SELECT a.*, linked."knownId", linked."incidentNumber" FROM activity_entries a
      LEFT JOIN (SELECT id AS "knownId", number AS "incidentNumber" FROM incidents i WHERE ${casesKnownTo(actor)}) linked
        ON "knownId" = a."incidentId"
      WHERE "shiftId" = ${shift.id}`;

const asShown = ({ knownId, ...entry }) => ({ ...entry, incidentId: knownId });

/** One entry of a shift that the member has read, as they may see it, or a 404. */
export const readActivity = async (actor, shift, id) => {
  const entry = await row(sql`${entriesOf(actor, shift)} AND id = ${id}`);
  if (!entry) throw new Problem('not_found');
  return asShown(entry);
};

/** The entries of a shift that the member has read, as they may see them, earliest first. `cursor` is the `[start, id]` of the last one read. */
export const findActivity = async (actor, shift, { cursor, limit = null } = {}) => {
  const later = cursor ? sql`AND (start, id) > (${cursor[0]}, ${cursor[1]})` : empty;
  return (await rows(sql`${entriesOf(actor, shift)} ${later} ORDER BY start, id LIMIT ${limit}`)).map(asShown);
};

/** An entry as it is stored, for the event that changes it. It is not for a reply. */
export const storedActivity = (id) => row(sql`SELECT * FROM activity_entries WHERE id = ${id}`);
