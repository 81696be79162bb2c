import { DataTypes } from 'sequelize';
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
