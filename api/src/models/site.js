import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT } = DataTypes;

const columns = {
  name: { type: TEXT, changeable: true },
  timeZone: { type: TEXT, changeable: true },
  createdAt: DATE,
};

export const Site = defineRecorded('site', 'sites', columns, { governs: true });
