import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';
import { readInOrganization } from './in-organization.js';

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

export const memberByEmail = (email) => Member.findOne({ where: { email } });

export const readMember = (actor, id) => readInOrganization(Member, actor, id);
