import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export const Member = sequelize.define(
  'Member',
  { id: { type: UUID, primaryKey: true }, orgId: UUID, authUid: TEXT, email: TEXT, displayName: TEXT, role: TEXT, active: BOOLEAN, createdAt: DATE },
  { tableName: 'members' }
);
