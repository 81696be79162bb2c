// Limits on what a stranger can try. Only failures count against guessing, since a whole site signs in from one address.
import { ipKeyGenerator, MemoryStore } from 'express-rate-limit';
import { invalid, Problem } from '#rules/problem';
import { countOf } from '#rules/text';
import { HOUR, MINUTE } from '#rules/time/clock';
import { grantOfCode } from './codes.js';
import { matchPassword } from './credentials.js';

const createLimit = (most, windowMs, complaint) => {
  const store = new MemoryStore();
  store.init({ windowMs });
  const refuse = (res, { resetTime }) => {
    res.set('Retry-After', String(Math.ceil((resetTime - Date.now()) / 1000)));
    throw new Problem('too_fast', `${complaint} Try again in ${countOf(Math.ceil((resetTime - Date.now()) / MINUTE), 'minute')}.`);
  };
  return {
    check: async (res, key) => {
      const tally = await store.get(key);
      if (tally?.totalHits >= most && tally.resetTime > Date.now()) refuse(res, tally);
    },
    spend: async (res, key) => {
      const tally = await store.increment(key);
      if (tally.totalHits > most) refuse(res, tally);
    },
  };
};

const WRONG_PASSWORDS = 'Too many wrong passwords.';
const wrongPasswordsForAccountFromAddress = createLimit(10, 15 * MINUTE, WRONG_PASSWORDS);
const wrongPasswordsForAccount = createLimit(100, HOUR, WRONG_PASSWORDS);
const wrongPasswordsFromAddress = createLimit(100, MINUTE, WRONG_PASSWORDS);
const wrongCodes = createLimit(30, MINUTE, 'Too many wrong codes.');
const resetsForAccount = createLimit(5, HOUR, 'Too many codes were asked for.');
const resetsFromAddress = createLimit(100, MINUTE, 'Too many codes were asked for.');
const localOrganizations = createLimit(1000, 10 * MINUTE, 'Too many new organizations.');
const remoteOrganizations = createLimit(20, HOUR, 'Too many new organizations.');

const addressOf = (req) => ipKeyGenerator(req.ip ?? '');

// A right guess is checked again afterwards, so a burst sent all at once learns no more than the same guesses sent in turn.
const limitGuess = async (res, limits, guess) => {
  const apply = (step) => Promise.all(limits.map(([limit, key]) => limit[step](res, key)));
  await apply('check');
  const found = await guess();
  await apply(found ? 'check' : 'spend');
  return found;
};

/** `matchPassword`, within the limits on wrong passwords. They go by `email`, so an address with no account behaves alike. */
export const tryPassword = (req, { email, member, password }) => {
  const limits = [
    [wrongPasswordsForAccountFromAddress, `${addressOf(req)} ${email}`],
    [wrongPasswordsForAccount, email],
    [wrongPasswordsFromAddress, addressOf(req)],
  ];
  return limitGuess(req.res, limits, () => matchPassword(member, password));
};

/** The invite or reset that a code belongs to, within the limit on wrong codes. */
export const tryCode = async (req, entity, code) => {
  const grant = await limitGuess(req.res, [[wrongCodes, addressOf(req)]], () => grantOfCode(entity, code));
  if (!grant) throw invalid({ code: `No ${entity} has this code. Check it for a typing mistake.` });
  return grant;
};

export const limitResetRequests = async (req, email) => {
  await resetsFromAddress.spend(req.res, addressOf(req));
  await resetsForAccount.spend(req.res, email);
};

const FORWARDING_HEADERS = ['Forwarded', 'X-Forwarded-For', 'X-Forwarded-Host', 'X-Forwarded-Proto', 'X-Real-IP', 'Via'];

/** Whether the caller is on this machine. A request that a proxy on this machine passed on is not. */
export const isLocal = (req) => /^(::1$|(::ffff:)?127\.)/.test(req.socket.remoteAddress) && !FORWARDING_HEADERS.some((name) => req.get(name));

export const limitNewOrganizations = (req) => (isLocal(req) ? localOrganizations : remoteOrganizations).spend(req.res, addressOf(req));
