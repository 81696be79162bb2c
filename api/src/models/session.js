// Backups leave sessions out, so a restore signs everyone out.
import { randomUUID } from 'node:crypto';
import { DataTypes, fn, Op } from 'sequelize';
import { row, sql } from '../db/query.js';
import { defineUnrecorded } from './define.js';

const { DATE, INTEGER, UUID } = DataTypes;

const columns = {
  id: { type: UUID, primaryKey: true },
  orgId: UUID,
  memberId: UUID,
  generation: INTEGER,
  expiresAt: DATE,
};

export const Session = defineUnrecorded('sessions', columns, { backedUp: false });

const IDLE_UNTIL = sql`now() + interval '90 days'`;

/**
 * A new session, or undefined unless the member is active and still has this password. The row locks keep a sign-in from outliving a
 * reset or a deactivation that overtakes it.
 */
export const createSession = async (memberId, passwordHash) => {
  await Session.destroy({ where: { memberId, expiresAt: { [Op.lt]: fn('now') } } });
  return row(
    sql`INSERT INTO sessions SELECT ${randomUUID()}, m."orgId", m.id, 0, ${IDLE_UNTIL}
        FROM members m JOIN credentials c ON c."memberId" = m.id
        WHERE m.id = ${memberId} AND m.active AND c."passwordHash" = ${passwordHash} FOR SHARE RETURNING *`
  );
};

export const findLiveSessions = (ids) => Session.findAll({ where: { id: ids, expiresAt: { [Op.gt]: fn('now') } } });

/** Extends a session and sets its generation. Returns it, or undefined if it is past that generation. */
export const advanceSession = (id, generation) =>
  row(sql`UPDATE sessions SET generation = ${generation}, "expiresAt" = ${IDLE_UNTIL} WHERE id = ${id} AND generation <= ${generation} RETURNING *`);

/** A session's member if they are active, with `sessionId`, `seal`, and the log's last event as `seenSeq`. Asked on every request. */
export const findSessionMember = (id, memberId) =>
  row(
    sql`SELECT m.*, s.id AS "sessionId", c.seal,
          (SELECT seq FROM audit_events WHERE "orgId" = m."orgId" ORDER BY seq DESC LIMIT 1) AS "seenSeq"
        FROM sessions s JOIN members m ON m.id = s."memberId" JOIN credentials c ON c."memberId" = m.id
        WHERE s.id = ${id} AND m.id = ${memberId} AND m.active`,
    'member of session'
  );

export const endSession = (id) => Session.destroy({ where: { id } });

/** Signs a member out on every device. */
export const endSessionsOf = (memberId) => Session.destroy({ where: { memberId } });
