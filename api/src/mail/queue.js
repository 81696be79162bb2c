// The one way that e-mail leaves.
import { setTimeout as sleep } from 'node:timers/promises';
import { logError } from '../errors.js';
import { claimDueMail, noteMailOutcome, renewMailClaims } from '../models/mail-queue.js';
import { repeat } from '../utils/repeat.js';
import { isRefusedForGood, sendMail } from './send.js';

const AT_ONCE = 10;
const POLL_MS = 500;
const STOP_MS = 10_000;
const RENEW_MS = 10_000;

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
export const startMailQueue = ({ name, model, order, letterOf, onTried }) => {
  const underWay = new Map();

  const attempt = async (mail) => {
    try {
      const letter = mail.active && (await letterOf(mail));
      await noteMailOutcome(model, mail.id, await outcomeOf(name, mail, letter));
      await onTried?.(mail);
    } catch (error) {
      logError(name, error);
    }
    underWay.delete(mail.id);
  };

  // No try is waited for, so a slow one holds up no other.
  const startDue = async () => {
    const claimed = await claimDueMail(model, AT_ONCE - underWay.size, order);
    for (const mail of claimed) if (!underWay.has(mail.id)) underWay.set(mail.id, attempt(mail));
  };
  const renewClaims = () => underWay.size > 0 && renewMailClaims(model, [...underWay.keys()]);

  const stoppers = [repeat(name, POLL_MS, startDue), repeat(name, RENEW_MS, renewClaims)];
  return async () => {
    await Promise.all(stoppers.map((stop) => stop()));
    await Promise.race([Promise.all(underWay.values()), sleep(STOP_MS, null, { ref: false })]);
  };
};
