// Invite and reset codes are read out over a radio, so they use Crockford's base 32, which has no letters that pass for digits.
import { invalid } from '../problem.js';

export const CODE_LENGTH = 12;

/** A code as it was meant, whatever its letter case, spaces or dashes, and with O, I or L typed for a digit. */
export const readCode = (typed) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** A code in groups of four, for reading. */
export const showCode = (code) => code.match(/.{1,4}/g).join('-');

/** Throws unless an invite or a reset can still be used at `now`. `remedy` says how to get another. */
export const assertUsable = ({ state, expiresAt }, now, remedy) => {
  if (state === 'used') throw invalid({ code: `This code has been used already. Sign in, or ${remedy}.` });
  if (state === 'revoked') throw invalid({ code: `This code was withdrawn. Please ${remedy}.` });
  if (expiresAt <= now) throw invalid({ code: `This code has expired. Please ${remedy}.` });
};
