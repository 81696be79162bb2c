// Which of a sender's keys hold its secrets. What is removed is gone for good, so `door_key` and `passenger` must not count.
import { isMap } from '../forms/values.js';

// These count wherever they stand, also run together with other words, as in `DBPASSWORD`.
const ANYWHERE = /passw(or)?[dt]|passphrase|passcode|secret(?!ar)|token(?!i[sz])|apikey|privatekey|sessionid$|sessid$|connectionstring/;

const LAST_WORD = /(^| )(pass|pwd?|pin|t?otp|jwt|bearer|cookies?|o?auth|authori[sz]ation|authentication|credentials?|creds|psk|hmac|sig|signature)$/;
const KEY =
  /(access|account|admin|app|application|auth|client|consumer|encryption|hmac|integration|licen[cs]e|master|routing|service|session|shared|signing|ssh|stream|subscription|webhook)keys?$/;
const CODE = /(access|auth|authori[sz]ation|duress|otp|pin|recovery|verification)codes?$/;

// `token_type` and `password_changed_at` say something about a secret, and do not hold it.
const ABOUT_A_SECRET =
  /(^| )(type|kind|count|length|status|at|date|time|timestamp|expires|expiring|expiry|expires in|ttl|policy|name|owner|holder|by|method|result|reason|reader)$/;
// Names that only sound secret: door controllers call a badge a token, and a wiring terminal a pin.
const NAMESAKE = /(visitor|guest|parking|boarding|day|gate) pass$|token (id|number|serial)$|(gpio|input|output|relay|map) pin$/;
const TALLY = /(attempts|failures)$/;
const OUTCOME = /^(granted|denied|allowed|accepted|rejected|failed|failure|success|succeeded|successful)( |$)/i;

// An object under one of these keys describes a sign-in. Its parts that say who and how are kept, and the rest count as secret.
const SIGN_IN = /(^| )(auth|authori[sz]ation|authentication|credentials?)$/;
const WHO = /(^| )(id|user|username|cardholder|(card|badge) number)$/;
// Endings to ignore: `auth_header` is judged as `auth`, and `X-Hub-Signature-256` as `x hub signature`.
const PACKAGING = /( (header|value|string|hash|hex|base|b|sha|md|v))+$/;

const wordsOf = (name) =>
  name
    .slice(-200)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim()
    .replace(PACKAGING, '');

/** Whether a key's name, in any case or spelling, says that `value` is a secret. `parent` is the key of the object that it is in. */
export const holdsSecret = (name, value, parent = '') => {
  if (value === null || value === '' || typeof value === 'boolean') return false;
  const words = wordsOf(name);
  if (ABOUT_A_SECRET.test(words) || NAMESAKE.test(words) || (TALLY.test(words) && typeof value === 'number')) return false;
  if (SIGN_IN.test(words) && (isMap(value) || (typeof value === 'string' && OUTCOME.test(value)))) return false;
  if (parent && SIGN_IN.test(wordsOf(parent)) && !WHO.test(words)) return true;
  // Intrusion detectors call the name of the rule that fired its signature.
  if (/^(alert )?signature$/.test(words) && typeof value === 'string' && value.includes(' ')) return false;
  const joined = words.replaceAll(' ', '');
  return ANYWHERE.test(joined) || LAST_WORD.test(words) || KEY.test(joined) || CODE.test(joined);
};
