import { DataTypes, fn, Op } from 'sequelize';
import { sql } from '../db/query.js';
import { defineRecorded } from './define.js';
import { listInOrganization, readInOrganization } from './in-organization.js';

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

const openInvites = (where) => Invite.findAll({ where: { ...where, state: 'pending', expiresAt: { [Op.gt]: fn('now') } } });

export const openInvitesTo = ({ orgId, email }) => openInvites({ orgId, email });

export const openInvitesIssuedBy = ({ orgId, id }) => openInvites({ orgId, issuedBy: id });

export const readInvite = (actor, id) => readInOrganization(Invite, actor, id);

export const listOpenInvites = (actor, query) => listInOrganization(Invite, actor, query, { where: sql`state = 'pending' AND "expiresAt" > now()` });
