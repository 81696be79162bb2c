import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  email: TEXT,
  role: TEXT,
  issuedBy: UUID,
  state: { type: TEXT, changeable: true },
  createdAt: DATE,
  expiresAt: DATE,
};

export const Invite = defineRecorded('invite', 'invites', columns);
