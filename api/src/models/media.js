import { DataTypes, Op } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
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

export const Media = defineRecorded('media', 'media', columns);

/** The organization's sealed items that have the same bytes as any of these, the earliest seal first. */
export const sealsOn = (orgId, items) =>
  Media.findAll({ where: { orgId, sha256: items.map(({ sha256 }) => sha256), sealedAt: { [Op.ne]: null } }, order: ['sealedAt'] });

/** Every item on the organization's record that has this one's bytes, itself included. */
export const copiesOf = ({ orgId, sha256 }) => Media.findAll({ where: { orgId, sha256 } });
