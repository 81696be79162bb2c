import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { defineUnrecorded } from './define.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  orgId: UUID,
  incidentId: UUID,
  memberId: UUID,
  kind: TEXT,
  sizeBytes: INTEGER,
  sha256: TEXT,
  uploadState: TEXT,
  storageKey: TEXT,
  mimeType: TEXT,
  durationSeconds: INTEGER,
  createdAt: DATE,
  sealedAt: DATE,
  sealedBy: UUID,
  sealReason: TEXT,
};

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
