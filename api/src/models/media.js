import { DataTypes } from 'sequelize';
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
