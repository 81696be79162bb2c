// Queries for any table that queues e-mail. It has `memberId`, `createdAt`, `mailAt` (the next try), `mailTries` and `mailOutcome`.
import { raw, rows, sql } from '../db/query.js';

// A claim is renewed for as long as its try lasts, so only the crash of its process lets another send the same e-mail.
const CLAIMED_UNTIL = sql`now() + interval '1 minute'`;

const NEXT_TRY = sql`now() + 2 ^ least("mailTries", 9) * interval '1 second'`;

// No pause is as long as ten minutes, so a later try was planned before the database's clock was set back.
const IS_DUE = sql`("mailAt" <= now() OR "mailAt" > now() + interval '10 minutes')`;

/** Claims up to `count` e-mails that are due, and returns each with its member's `email` and `active`. */
export const claimDueMail = (model, count, order = sql`"mailAt"`) =>
  rows(
    sql`UPDATE ${raw(model.tableName)} mail SET "mailAt" = ${CLAIMED_UNTIL}, "mailTries" = "mailTries" + 1 FROM members m
        WHERE m.id = mail."memberId" AND mail.id = ANY(ARRAY(
          SELECT id FROM ${raw(model.tableName)} WHERE ${IS_DUE} ORDER BY ${order} LIMIT ${count} FOR UPDATE SKIP LOCKED))
        RETURNING mail.*, mail."createdAt" < now() - interval '1 day' AS "isLastTry", m.email, m.active`
  );

export const renewMailClaims = (model, ids) =>
  rows(sql`UPDATE ${raw(model.tableName)} SET "mailAt" = ${CLAIMED_UNTIL} WHERE id = ANY(${ids}::uuid[]) AND "mailAt" IS NOT NULL`);

export const noteMailOutcome = (model, id, outcome) =>
  rows(
    sql`UPDATE ${raw(model.tableName)} SET "mailOutcome" = ${outcome}, "mailAt" = ${outcome === 'retrying' ? NEXT_TRY : sql`NULL`} WHERE id = ${id}`
  );
