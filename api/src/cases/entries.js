import { z } from 'zod';
import { numberInQuery, paging } from '#rules/input';
import { Page } from '../middleware/router.js';
import { findEntries } from '../models/case-entries.js';
import { readIncident } from '../models/incident.js';

export const entriesQuery = z.object({ ...paging, cursor: numberInQuery.default(0) });

/** A handler that pages what hangs on a case, such as its notes, in the order in which it joined the record. */
export const listEntries =
  (Model) =>
  async ({ actor, params, query: { cursor, limit } }) => {
    await readIncident(actor, params.id);
    const found = await findEntries(actor, Model, params.id, { cursor, limit: limit + 1 });
    return new Page(found, limit, ({ seq }) => seq);
  };
