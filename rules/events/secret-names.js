// Which of a sender's keys hold its secrets. What is removed is gone for good, so `door_key` and `passenger` must not count.

// These count wherever they stand, also run together with other words, as in `DBPASSWORD`.
const ANYWHERE = /passw(or)?[dt]|passphrase|passcode|secret(?!ar)|token(?!i[sz])|apikey|privatekey|sessionid$|sessid$|connectionstring/;

const LAST_WORD = /(^| )(pass|pwd?|pin|t?otp|jwt|bearer|cookies?|o?auth|authori[sz]ation|authentication|credentials?|creds|psk|hmac|sig|signature)$/;
const KEY =
  /(access|account|admin|app|application|auth|client|consumer|encryption|hmac|integration|licen[cs]e|master|routing|service|session|shared|signing|ssh|stream|subscription|webhook)keys?$/;
const CODE = /(access|auth|authori[sz]ation|duress|otp|pin|recovery|verification)codes?$/;

// `token_type` and `password_changed_at` say something about a secret, and do not hold it.
const ABOUT_A_SECRET = / (type|kind|count|length|status|at|expires|expiry|expires in|ttl|policy)$/;
const PERMIT = /(visitor|guest|parking|boarding|day|gate) pass$/;
// `auth_header` and `X-Hub-Signature-256` are named by the words before these.
const PACKAGING = /( (header|value|string|hash|hex|base|b|sha|md|v))+$/;

const wordsOf = (name) =>
  name
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();

/** Whether a key's name, in any case or spelling, says that `value` is a secret. */
export const holdsSecret = (name, value) => {
  if (value === null || value === '' || typeof value === 'boolean') return false;
  const words = wordsOf(name.slice(-200)).replace(PACKAGING, '');
  if (ABOUT_A_SECRET.test(words) || PERMIT.test(words)) return false;
  // Intrusion detectors call the name of the rule that fired its signature.
  if (/^(alert )?signature$/.test(words) && typeof value === 'string' && value.includes(' ')) return false;
  const joined = words.replaceAll(' ', '');
  return ANYWHERE.test(joined) || LAST_WORD.test(words) || KEY.test(joined) || CODE.test(joined);
};
