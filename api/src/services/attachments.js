import { created } from '../record/changes.js';

/** The changes that put attachments on the record by their hashes, while the files are still on the phone. */
export const announce = (actor, incidentId, list, now) =>
  list.map((item) =>
    created('media', { ...item, orgId: actor.orgId, incidentId, memberId: actor.id, uploadState: 'pending', storageKey: null, createdAt: now })
  );
