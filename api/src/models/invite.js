import { DataTypes } from 'sequelize';
import { sql } from '../db/query.js';
import { defineRecorded } from './define.js';
import { listInOrganization } from './in-organization.js';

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

export const listOpenInvites = (actor, query) => listInOrganization(Invite, actor, query, { where: sql`state = 'pending' AND "expiresAt" > now()` });
