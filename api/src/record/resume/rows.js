// Brings a row and its events back into agreement. Whichever side gives way, what it said is kept in the log.
import { columnList } from '../../db/catalog.js';
import { withoutTriggers } from '../../db/guards/install.js';
import { raw, row, rows, sql } from '../../db/query.js';
import { codeOf } from '../../errors.js';
import { created, noted, updated } from '../changes.js';
import { replayRow } from '../replay.js';

const REFUSED_VALUE = /^2[23]/;

// The log's version may not fit: its incident number, say, may have been given out again.
const putBack = async ({ name, columns }, folded) => {
  await rows(sql`SAVEPOINT put_back`);
  try {
    await withoutTriggers(name, ['only_by_event', 'require_event'], () =>
      rows(sql`INSERT INTO ${raw(name)} (${columnList(columns)})
               SELECT ${columnList(columns)} FROM jsonb_populate_record(NULL::${raw(name)}, ${JSON.stringify(folded)})
               ON CONFLICT (id) DO UPDATE SET (${columnList(columns)}) = ROW(${columnList(columns, 'excluded.')})`)
    );
    await rows(sql`RELEASE SAVEPOINT put_back`);
    return true;
  } catch (error) {
    if (!REFUSED_VALUE.test(codeOf(error))) throw error;
    await rows(sql`ROLLBACK TO SAVEPOINT put_back`);
    return false;
  }
};

/**
 * Settles one row and returns the change that says how. A sound log overrules the row. A `broken` one cannot, so there the row is
 * adopted as it was found, and so is any row that has no events: it may be a real report, and nothing is ever deleted.
 */
export const settleRow = async (orgId, { table, id }, broken) => {
  const { name, entity, columns } = table;
  const stored = await row(sql`SELECT ${columnList(columns)} FROM ${raw(name)} WHERE id = ${id}`);
  const folded = (await replayRow(table, orgId, id))?.folded;
  if (!folded) return stored && created(entity, stored, { action: 'adopt' });
  const adoption = updated(entity, { ...table.blank, ...folded, id }, stored ?? { id: null }, {
    action: 'adopt',
  });
  if ((!broken || !stored) && (await putBack(table, folded))) {
    return noted('record', 'mend', { table: name, id, found: stored ? (adoption?.after ?? {}) : null }, { incidentId: adoption?.incidentId });
  }
  // Where the event that stored the row is lost, the log has lost its id too.
  return stored && folded.id !== id ? { ...created(entity, stored), action: 'adopt', before: adoption?.before ?? {} } : adoption;
};
