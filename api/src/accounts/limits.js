// Limits on what a stranger can try. Only failures count against guessing, since a whole site signs in from one address.
import { ipKeyGenerator } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import { invalid, Problem } from '#rules/problem';
import { countOf } from '#rules/text';
import { DAY, HOUR, MINUTE } from '#rules/time/clock';
import { isLoopback } from '../utils/loopback.js';
import { createQueues } from '../utils/queues.js';
import { createTally } from '../utils/tally.js';
import { grantOfCode } from './codes.js';
import { HASHES_AT_ONCE, matchPassword, storedHashOf } from './credentials.js';

const createLimit = (most, windowMs, complaint) => ({ ...createTally(most, windowMs), complaint });

const WRONG_PASSWORDS = 'Too many wrong passwords.';
const wrongPasswordsForAccountFromAddress = createLimit(10, 15 * MINUTE, WRONG_PASSWORDS);
const wrongPasswordsForAccount = createLimit(100, HOUR, WRONG_PASSWORDS);
const wrongPasswordsFromAddress = createLimit(100, MINUTE, WRONG_PASSWORDS);
const wrongCodes = createLimit(30, MINUTE, 'Too many wrong codes.');
const resetsForAccount = createLimit(5, HOUR, 'Too many codes were asked for.');
const resetsFromAddress = createLimit(100, MINUTE, 'Too many codes were asked for.');
const localOrganizations = createLimit(1000, 10 * MINUTE, 'Too many new organizations.');
const remoteOrganizations = createLimit(20, HOUR, 'Too many new organizations.');

// Where each member has given their right password. Guesses from elsewhere cannot shut them out there.
const knownCallers = new LRUCache({ maxSize: 100_000, sizeCalculation: () => 1, ttl: 30 * DAY });

const queuesByAddress = createQueues(HASHES_AT_ONCE);
const queuesByCaller = createQueues(1);
const queuesOfCodes = createQueues(1);

const addressOf = (req) => ipKeyGenerator(req.ip ?? '');

// Counts against every one of the `[limit, key]` pairs, or refuses and counts against none. Returns a function that takes the count back.
const spend = (req, limits) => {
  const waits = limits.map(([limit, key]) => ({ complaint: limit.complaint, waitMs: limit.waitOf(key) }));
  const [longest] = waits.sort((a, b) => b.waitMs - a.waitMs);
  if (longest.waitMs > 0) {
    req.res.set('Retry-After', String(Math.ceil(longest.waitMs / 1000)));
    throw new Problem('too_fast', `${longest.complaint} Try again in ${countOf(Math.ceil(longest.waitMs / MINUTE), 'minute')}.`);
  }
  const counts = limits.map(([limit, key]) => limit.count(key));
  return () => counts.forEach((takeBack) => takeBack());
};

// A guess counts before it is judged, so a burst learns no more than the same guesses sent in turn, and costs the server no more.
const limitGuess = async (req, limits, guess) => {
  const takeBack = spend(req, limits);
  try {
    const found = await guess();
    if (found) takeBack();
    return found;
  } catch (error) {
    takeBack();
    throw error;
  }
};

/** Runs an action that hashes a password. Each address queues by itself, so a flood from one delays another by a single hash. */
export const inCallersTurn = (req, action) => queuesByAddress(addressOf(req), action);

/** `matchPassword`, within the limits on wrong passwords. They go by `email`, so an address with no account behaves alike. */
export const tryPassword = (req, { email, member, password }) => {
  const address = addressOf(req);
  const caller = `${address} ${email}`;
  const attempt = async () => {
    // Wrong passwords count against the password that they missed, so a new one lifts a lockout in every process.
    const account = `${email} ${await storedHashOf(member)}`;
    const limits = [
      [wrongPasswordsForAccountFromAddress, `${address} ${account}`],
      [wrongPasswordsFromAddress, address],
    ];
    if (!knownCallers.has(caller)) limits.push([wrongPasswordsForAccount, account]);
    const matched = await limitGuess(req, limits, () => matchPassword(member, password));
    if (matched) knownCallers.set(caller, true);
    return matched;
  };
  // Guesses at one account go singly, which leaves room for a colleague behind the same address.
  return queuesByCaller(caller, () => inCallersTurn(req, attempt));
};

/** What `guess` finds for a code, within the limit on wrong codes. They go singly, so that many right ones at once never fill it. */
export const limitCodes = (req, guess) => queuesOfCodes(addressOf(req), () => limitGuess(req, [[wrongCodes, addressOf(req)]], guess));

/** The invite or reset that a code belongs to, within the limit on wrong codes. */
export const tryCode = async (req, model, code) => {
  const grant = await limitCodes(req, () => grantOfCode(model, code));
  if (!grant) throw invalid({ code: `No ${model.name} has this code. Check it for a typing mistake.` });
  return grant;
};

export const limitResetRequests = (req, email) => {
  spend(req, [[resetsFromAddress, addressOf(req)]]);
  spend(req, [[resetsForAccount, email]]);
};

const FORWARDING_HEADERS = ['Forwarded', 'X-Forwarded-For', 'X-Forwarded-Host', 'X-Forwarded-Proto', 'X-Real-IP', 'Via'];

// A proxy that adds no header passes for a local caller, so this may choose a limit but must never grant anything.
const seemsLocal = (req) => isLoopback(req.socket.remoteAddress) && !FORWARDING_HEADERS.some((name) => req.get(name));

export const limitNewOrganizations = (req) => spend(req, [[seemsLocal(req) ? localOrganizations : remoteOrganizations, addressOf(req)]]);
