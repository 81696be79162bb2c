import { DataTypes, Op } from 'sequelize';
import { row, sql } from '../db/query.js';
import { defineRecorded } from './define.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const MEDIA_COLUMNS = {
  incidentId: UUID,
  memberId: UUID,
  kind: TEXT,
  sizeBytes: INTEGER,
  sha256: TEXT,
  uploadState: { type: TEXT, changeable: true },
  storageKey: { type: TEXT, changeable: true },
  mimeType: { type: TEXT, changeable: true },
  durationSeconds: { type: INTEGER, changeable: true },
  createdAt: DATE,
  sealedAt: { type: DATE, changeable: true },
  sealedBy: { type: UUID, changeable: true },
  sealReason: { type: TEXT, changeable: true },
};

export const Media = defineRecorded('media', 'media', MEDIA_COLUMNS);

/** The organization's sealed items that have the same bytes as any of these, the earliest seal first. */
export const sealsOn = (orgId, items) =>
  Media.findAll({ where: { orgId, sha256: items.map(({ sha256 }) => sha256), sealedAt: { [Op.ne]: null } }, order: ['sealedAt'] });

/** Every item on the organization's record that has this one's bytes, itself included. */
export const copiesOf = ({ orgId, sha256 }) => Media.findAll({ where: { orgId, sha256 } });

/** An item on the record, or one uploaded to a draft (marked `draft`), whoever may see it. */
export const findMedia = (id) =>
  row(sql`SELECT *, false AS draft FROM media WHERE id = ${id} UNION ALL SELECT *, true FROM draft_media WHERE id = ${id}`);

/** How many items a case or draft has `held`, failed ones aside, and how many are still `awaited` from one member. */
export const countMedia = (incidentId, memberId) =>
  row(
    sql`SELECT (count(*) + (SELECT count(*) FROM draft_media WHERE "incidentId" = ${incidentId}))::integer AS held,
          count(*) FILTER (WHERE "uploadState" = 'pending' AND "memberId" = ${memberId})::integer AS awaited
        FROM media WHERE "incidentId" = ${incidentId} AND "uploadState" <> 'failed'`
  );

/** Whether an item of a case or a draft names this stored file. One statement reads both, since a submit moves items between them. */
export const isStorageKeyUsed = async (key) =>
  Boolean(await row(sql`SELECT FROM media WHERE "storageKey" = ${key} UNION ALL SELECT FROM draft_media WHERE "storageKey" = ${key}`));
