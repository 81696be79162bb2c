// Finds a sender's secrets inside a text: an address, a form body, a header, a log line or a piece of XML.
// A text can be 256 KB of anything, so no pattern here may start afresh at every character of a long run.
import { holdsSecret } from './secret-names.js';

export const REMOVED = '[secret removed]';

const MOST_DECODINGS = 3;
// Most texts in a payload are single words, and every pattern below needs one of these.
const WORTH_SEARCHING = /[ :=<%]|eyJ/;

// A password may hold an @ or a slash, though not start like a port.
const URL_LOGIN = /(:\\?\/\\?\/)(?:[^\s/:@"]{1,100}:(?!\d+[/?#])[^\s"]{0,200}@|[^\s/?#"]{1,500}@)/g;
const SCHEME_AND_TOKEN = /\b([Bb]earer|Basic) (?![A-Z]?[a-z]*(?:[\s.,;]|$))[\w.~+/=-]{8,}/g;
const WEB_TOKEN = /(?<![\w-])eyJ[\w-]{8,}\.[\w-]+\.[\w-]*/g;
const PRIVATE_KEY = /-----BEGIN [A-Z ]{0,20}PRIVATE KEY-----[^]*?(?:-----END [A-Z ]{0,20}PRIVATE KEY-----|$)/g;
// In an address, and only there, these two names are how services take an API key.
const URL_KEY = /([?&](?:key|code)=)(?!\[secret)[^\s&#"]{12,}/gi;

const ELEMENT = /(<([\w:.-]{1,80})(?: [^<>]{0,200})?(?<!\/)>)(<!\[CDATA\[[^]*?(?:\]\]>|$)|[^<]*)/g;
const NAME = /(?<![\w.%[\]-])([\w.%[\]-]+)\\?["']? {0,4}(=>?|:) {0,4}/g;
const QUOTED = /\\"[^]*?(?:\\"|$)|"(?:[^"\\]|\\[^])*"?|'[^']*'?/y;
const VALUE_AFTER = {
  '=': /[^]*?(?=[\s&]|[;,][\w-]{1,40}=|$)/y,
  ':': /.*?(?=[,;] ?["']?[\w-]{1,40}["']?:|$)/my,
};

const matchAt = (pattern, text, index) => {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0];
};

const decoded = (text) => text.replace(/%([2-7][0-9a-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

const withoutNamedValues = (text) => {
  let kept = '';
  let done = 0;
  for (const found of text.matchAll(NAME)) {
    const [whole, name, sign] = found;
    const start = found.index + whole.length;
    if (found.index < done || text.startsWith(REMOVED, start) || !holdsSecret(decoded(name))) continue;
    const quoted = matchAt(QUOTED, text, start);
    const value = quoted ?? matchAt(VALUE_AFTER[sign[0]], text, start);
    const quote = quoted?.match(/^\\?./)[0] ?? '';
    kept += text.slice(done, start) + (holdsSecret(decoded(name), value) ? quote + REMOVED + quote : value);
    done = start + value.length;
  }
  return kept + text.slice(done);
};

// An encoded part stays as it was sent, unless it hides a secret.
const withoutEncodedSecrets = (text, decodings) =>
  text.replace(/[^\s&=?]+/g, (part) => {
    if (!/%(25)*(3[ad]|40)/i.test(part)) return part;
    const plain = decoded(part);
    const kept = withoutSecrets(plain, decodings + 1);
    return kept === plain ? part : kept;
  });

/** A text with every password, token and key in it replaced by REMOVED. */
export const withoutSecrets = (text, decodings = 0) => {
  if (!WORTH_SEARCHING.test(text)) return text;
  const rest = text
    .replace(PRIVATE_KEY, REMOVED)
    .replace(URL_LOGIN, `$1${REMOVED}@`)
    .replace(URL_KEY, `$1${REMOVED}`)
    .replace(WEB_TOKEN, REMOVED)
    .replace(ELEMENT, (whole, tag, name, content) => (holdsSecret(name, content.trim()) ? tag + REMOVED : whole));
  const kept = withoutNamedValues(rest).replace(SCHEME_AND_TOKEN, `$1 ${REMOVED}`);
  return decodings < MOST_DECODINGS ? withoutEncodedSecrets(kept, decodings) : kept;
};
