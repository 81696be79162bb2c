import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { defineUnrecorded } from './define.js';

const { TEXT, UUID } = DataTypes;

const columns = {
  memberId: { type: UUID, primaryKey: true },
  orgId: UUID,
  passwordHash: TEXT,
  seal: TEXT,
};

export const Credential = defineUnrecorded('credentials', columns);

export const storePassword = (member, passwordHash) => Credential.update({ passwordHash }, { where: { memberId: member.id } });

/** Every member of every organization, each with its `seal`. */
export const sealedMembers = () => rows(sql`SELECT m.*, c.seal FROM members m JOIN credentials c ON c."memberId" = m.id`);
