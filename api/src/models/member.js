import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { BOOLEAN, DATE, TEXT } = DataTypes;

const columns = {
  authUid: TEXT,
  email: TEXT,
  displayName: { type: TEXT, changeable: true },
  role: { type: TEXT, changeable: true },
  active: { type: BOOLEAN, changeable: true },
  createdAt: DATE,
};

export const Member = defineRecorded('member', 'members', columns, { governs: true });
