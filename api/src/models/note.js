import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  incidentId: UUID,
  authorId: UUID,
  text: TEXT,
  amendsId: UUID,
  createdAt: DATE,
};

export const Note = defineRecorded('note', 'notes', columns);
