import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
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

const MAX_NOTICES = 25;

/** Each time a reset code for a member was issued or used, or their password changed, newest first. Read from the log itself. */
export const noticesOf = (member) =>
  rows(
    sql`(SELECT e.id, e.action, r.via, issuer."displayName" AS "issuerName", e.device ->> 'model' AS "deviceModel", e.at
        FROM resets r JOIN audit_events e ON e."entityId" = r.id AND e."orgId" = r."orgId" AND e.entity = 'reset' AND e.action <> 'revoke'
        LEFT JOIN members issuer ON issuer.id = r."issuedBy"
        WHERE r."memberId" = ${member.id} AND (r.via <> 'email' OR e.action = 'use' OR e.at > now() - interval '1 day')
        ORDER BY e.seq DESC LIMIT ${MAX_NOTICES})
        UNION ALL
        (SELECT id, action, NULL, NULL, device ->> 'model', at FROM audit_events
        WHERE "orgId" = ${member.orgId} AND entity = 'password' AND "actorId" = ${member.id} ORDER BY seq DESC LIMIT ${MAX_NOTICES})
        ORDER BY at DESC`
  );
