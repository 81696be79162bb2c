import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { defineUnrecorded } from './define.js';
import { MEDIA_COLUMNS } from './media.js';

const { UUID } = DataTypes;

// A submit moves these rows into `media`, so the two tables have the same columns.
const columns = { id: { type: UUID, primaryKey: true }, orgId: UUID, ...MEDIA_COLUMNS };

export const DraftMedia = defineUnrecorded('draft_media', columns);

export const draftMediaOf = (draftId) => DraftMedia.findAll({ where: { incidentId: draftId }, order: ['createdAt', 'id'] });

/** Takes uploads out of a draft, for the sweep to remove, and tells whether there were any. */
export const detachDraftMedia = async (draftId, ids) => {
  if (!ids?.length) return false;
  const [count] = await DraftMedia.update({ incidentId: null }, { where: { incidentId: draftId, id: ids } });
  return count > 0;
};

/** Detaches every upload whose draft is gone. Returns the `storageKey` of each upload that is in no draft. */
export const detachLeftoverMedia = () =>
  rows(sql`UPDATE draft_media m SET "incidentId" = NULL WHERE NOT EXISTS (SELECT FROM drafts WHERE id = m."incidentId") RETURNING "storageKey"`);

/** Deletes the rows of a draft's uploads, and returns the `storageKey` of each. */
export const deleteDraftMedia = (draftId) => rows(sql`DELETE FROM draft_media WHERE "incidentId" = ${draftId} RETURNING "storageKey"`);
