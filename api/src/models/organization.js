import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Organization = sequelize.define(
  'Organization',
  { id: { type: UUID, primaryKey: true }, name: TEXT, createdAt: DATE },
  { tableName: 'organizations' }
);
