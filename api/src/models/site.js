import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { BOOLEAN, DATE, TEXT } = DataTypes;

const columns = {
  name: { type: TEXT, changeable: true },
  timeZone: { type: TEXT, changeable: true },
  archived: { type: BOOLEAN, changeable: true, defaultValue: false },
  createdAt: DATE,
};

export const Site = defineRecorded('site', 'sites', columns, { governs: true });
