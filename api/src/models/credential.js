import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { TEXT, UUID } = DataTypes;

const columns = {
  memberId: { type: UUID, primaryKey: true },
  orgId: UUID,
  passwordHash: TEXT,
  seal: TEXT,
};

export const Credential = defineUnrecorded('credentials', columns);
