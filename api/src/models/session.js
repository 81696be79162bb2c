// Backups leave sessions out, so a restore signs everyone out.
import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { DATE, INTEGER, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  orgId: UUID,
  memberId: UUID,
  generation: INTEGER,
  expiresAt: DATE,
};

export const Session = defineUnrecorded('sessions', columns, { backedUp: false });
