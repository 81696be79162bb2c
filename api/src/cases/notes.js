import { created } from '../record/changes.js';

/** The change that adds a note to a case. */
export const noteChange = (actor, incidentId, { id, text, amendsId }, now) =>
  created('note', { id, orgId: actor.orgId, incidentId, authorId: actor.id, text, amendsId: amendsId ?? null, createdAt: now });
