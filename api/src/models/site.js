import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Site = sequelize.define(
  'Site',
  { id: { type: UUID, primaryKey: true }, orgId: UUID, name: TEXT, timeZone: TEXT, createdAt: DATE },
  { tableName: 'sites' }
);
