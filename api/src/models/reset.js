import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  memberId: UUID,
  via: TEXT,
  issuedBy: UUID,
  state: { type: TEXT, changeable: true },
  createdAt: DATE,
  expiresAt: DATE,
};

export const Reset = defineRecorded('reset', 'resets', columns);
