// The one way that e-mail leaves. A queue is a table with `memberId`, `createdAt`, `mailAt` (the next try), `mailTries` and `mailOutcome`.
import { setTimeout as sleep } from 'node:timers/promises';
import { raw, rows, sql } from '../db/query.js';
import { logError } from '../errors.js';
import { repeat } from '../utils/repeat.js';
import { isRefusedForGood, sendMail } from './send.js';

const AT_ONCE = 10;
const POLL_MS = 500;
const STOP_MS = 10_000;

// A claim is renewed for as long as its try lasts, so only the crash of its process lets another send the same e-mail.
const CLAIMED_UNTIL = sql`now() + interval '1 minute'`;
const RENEW_MS = 10_000;

const NEXT_TRY = sql`now() + 2 ^ least("mailTries", 9) * interval '1 second'`;

// No pause is as long as ten minutes, so a later try was planned before the database's clock was set back.
const IS_DUE = sql`("mailAt" <= now() OR "mailAt" > now() + interval '10 minutes')`;

const claimDue = (table, order, count) =>
  rows(
    sql`UPDATE ${table} mail SET "mailAt" = ${CLAIMED_UNTIL}, "mailTries" = "mailTries" + 1 FROM members m
        WHERE m.id = mail."memberId" AND mail.id = ANY(ARRAY(
          SELECT id FROM ${table} WHERE ${IS_DUE} ORDER BY ${order} LIMIT ${count} FOR UPDATE SKIP LOCKED))
        RETURNING mail.*, mail."createdAt" < now() - interval '1 day' AS "isLastTry", m.email, m.active`
  );

const renewClaims = (table, ids) =>
  rows(sql`UPDATE ${table} SET "mailAt" = ${CLAIMED_UNTIL} WHERE id = ANY(${ids}::uuid[]) AND "mailAt" IS NOT NULL`);

const noteOutcome = (table, id, outcome) =>
  rows(sql`UPDATE ${table} SET "mailOutcome" = ${outcome}, "mailAt" = ${outcome === 'retrying' ? NEXT_TRY : sql`NULL`} WHERE id = ${id}`);

const outcomeOf = async (name, mail, letter) => {
  if (!letter) return 'abandoned';
  try {
    await sendMail({ id: mail.id, to: mail.email, ...letter });
    return 'sent';
  } catch (error) {
    logError(error.responseCode ? `${name}, answered ${error.responseCode}` : name, error);
    if (isRefusedForGood(error)) return 'refused';
    return mail.isLastTry ? 'abandoned' : 'retrying';
  }
};

/**
 * Sends what is due in a `model`'s table, in an `order`, and tries again with growing pauses for a day. `letterOf(row)` gives
 * `{ subject, text }`, or null if there is no longer a reason to send. `onTried(row)` follows each try. Returns the way to stop.
 */
export const startMailQueue = ({ name, model, order = sql`"mailAt"`, letterOf, onTried }) => {
  const table = raw(model.tableName);
  const underWay = new Map();

  const attempt = async (mail) => {
    try {
      const letter = mail.active && (await letterOf(mail));
      await noteOutcome(table, mail.id, await outcomeOf(name, mail, letter));
      await onTried?.(mail);
    } catch (error) {
      logError(name, error);
    }
    underWay.delete(mail.id);
  };

  // No try is waited for, so a slow one holds up no other.
  const startDue = async () => {
    for (const mail of await claimDue(table, order, AT_ONCE - underWay.size)) if (!underWay.has(mail.id)) underWay.set(mail.id, attempt(mail));
  };

  const stoppers = [repeat(name, POLL_MS, startDue), repeat(name, RENEW_MS, () => underWay.size > 0 && renewClaims(table, [...underWay.keys()]))];
  return async () => {
    await Promise.all(stoppers.map((stop) => stop()));
    await Promise.race([Promise.all(underWay.values()), sleep(STOP_MS, null, { ref: false })]);
  };
};
