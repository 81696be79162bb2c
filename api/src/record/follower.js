// Writing and signing both need a row as the log has it. Remembering recent ones keeps that from costing more with every event of a row.
import { LRUCache } from 'lru-cache';
import { sql } from '../db/query.js';
import { STORED_COLUMNS } from './event.js';
import { eventsWhere } from '../models/audit-event-pages.js';
import { ofEntity, playEvent, unplayed } from './replay.js';

const REMEMBERED_BYTES = 8_000_000;

/**
 * Replays single rows, each from where it last left off. `replay` takes the events below a `seq`, or all. A row `isDoubted` if it rests
 * on an event that `isTrusted` turns down. After a result that shows a fault, `forget` and ask again: the log may have been put right.
 */
export const createFollower = (isTrusted = () => true) => {
  const remembered = new LRUCache({ maxSize: REMEMBERED_BYTES, sizeCalculation: ({ folded }) => JSON.stringify(folded).length });

  const replay = async (table, orgId, id, below = Number.MAX_SAFE_INTEGER) => {
    const key = `${orgId} ${table.entity} ${id}`;
    let replayed = remembered.get(key)?.lastSeq < below ? remembered.get(key) : unplayed(table, id);
    const later = sql`"entityId" = ${id} AND seq > ${replayed.lastSeq} AND seq < ${below} AND ${ofEntity(orgId, table.entity)}`;
    for await (const event of eventsWhere(later, STORED_COLUMNS)) {
      if (!isTrusted(event)) return { ...replayed, isDoubted: true };
      replayed = playEvent(table, replayed, event);
    }
    remembered.set(key, replayed);
    return replayed;
  };

  return { replay, forget: () => remembered.clear() };
};
