import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT } = DataTypes;

const columns = {
  name: { type: TEXT, changeable: true },
  mapping: { type: JSONB, changeable: true },
  active: { type: BOOLEAN, changeable: true },
  rotations: { type: INTEGER, changeable: true },
  createdAt: DATE,
};

export const Source = defineRecorded('source', 'sources', columns, { governs: true });
