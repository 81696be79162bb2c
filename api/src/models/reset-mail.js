import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { defineUnrecorded } from './define.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  orgId: UUID,
  memberId: UUID,
  resetId: UUID,
  createdAt: DATE,
  mailAt: DATE,
  mailTries: INTEGER,
  mailOutcome: TEXT,
};

export const ResetMail = defineUnrecorded('reset_mails', columns, { backedUp: false });

/** Queues the e-mail of a reset. It replaces one that still waits for that member, so an outage does not end in a pile of them. */
export const queueResetMail = async ({ id, orgId, memberId }) => {
  await ResetMail.destroy({ where: { memberId } });
  await rows(sql`INSERT INTO reset_mails ("orgId", "memberId", "resetId") VALUES (${orgId}, ${memberId}, ${id})`);
};
