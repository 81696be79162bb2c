import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Note = sequelize.define(
  'Note',
  { id: { type: UUID, primaryKey: true }, orgId: UUID, incidentId: UUID, authorId: UUID, text: TEXT, amendsId: UUID, createdAt: DATE },
  { tableName: 'notes' }
);
