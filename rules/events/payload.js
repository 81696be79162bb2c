// A sender cannot change what it sends, so what could not be stored is spelled out instead of refused.
import { isMap, shorten } from '../forms/values.js';
import { Problem } from '../problem.js';

export const MAX_DELIVERY_KB = 256;
const MAX_NESTING = 32;
export const SECRET_PREFIX = 'sims_';
export const SECRET_BYTES = 24;

const REMOVED = '[secret removed]';
const SECRETS = new RegExp(`${SECRET_PREFIX}[0-9a-f]{${2 * SECRET_BYTES}}`, 'gi');
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"|-?\d[\d.eE+-]*/g;
const SHORT_NUMBER = /^-?[\d.]{1,15}([eE][+-]?\d\d?)?$/;
const PRIVATE_KEY = /secret|token|passw|credential|authorization|signature|api.?key/i;

/** Everything in a text that has the form of a source's secret. */
export const secretsIn = (text) => text.match(SECRETS) ?? [];

const isExact = (token) => token[0] === '"' || SHORT_NUMBER.test(token) || String(Number(token)) === token;

/** Reads JSON. A number that JavaScript would round, such as a 64-bit id, is kept as the text of its digits. */
export const parsePayload = (text) => {
  try {
    JSON.parse(text);
  } catch ({ message }) {
    if (!text.trim()) throw new Problem('unreadable', 'The request has no body. Send the event as JSON.');
    // The engine's own message quotes the text, which may hold the secret.
    const position = message.match(/JSON at position (\d+)/)?.[1];
    throw new Problem('unreadable', `The request is not valid JSON${position ? `, from character ${Number(position) + 1}` : ''}.`);
  }
  return JSON.parse(text.replace(STRING_OR_NUMBER, (token) => (isExact(token) ? token : `"${token}"`)));
};

/** A sender's text as it may be kept: without any source's secret or any of the `hidden` texts, and with U+0000 and half emoji spelled out. */
export const keptText = (text, hidden = []) =>
  hidden
    .reduce((rest, secret) => rest.split(secret).join(REMOVED), text)
    .replace(SECRETS, REMOVED)
    .replace(UNSTORABLE, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** A sender's JSON as it may be kept: every text through `keptText`, and nothing deeper than MAX_NESTING. */
export const keptPayload = (value, hidden, depth = 0) => {
  if (typeof value === 'string') return keptText(value, hidden);
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_NESTING) return '[nested too deeply]';
  if (Array.isArray(value)) return value.map((item) => keptPayload(item, hidden, depth + 1));
  const kept = new Map();
  Object.keys(value).forEach((key, index) => {
    let name = key === '__proto__' ? '[__proto__]' : keptText(key, hidden);
    while (kept.has(name)) name += ` (${index})`;
    kept.set(name, keptPayload(value[key], hidden, depth + 1));
  });
  return Object.fromEntries(kept);
};

/** A kept payload cut down to an example for the mapping editor, without the values that look like the sender's own credentials. */
export const sampleOf = (value) => {
  if (typeof value === 'string') return shorten(value, 200);
  if (Array.isArray(value)) return value.slice(0, 3).map(sampleOf);
  if (!isMap(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, PRIVATE_KEY.test(key) ? REMOVED : sampleOf(inner)]));
};

const linesOf = (value, label, indent) => {
  const entries = typeof value === 'object' && value !== null && Object.entries(value);
  if (!entries?.length) return [`${indent}${label}: ${entries ? '(empty)' : value}`];
  return [`${indent}${label}:`, ...entries.flatMap(([key, inner]) => linesOf(inner, key, `${indent}    `))];
};

/** A kept payload as indented "key: value" lines. */
export const payloadText = (payload) => {
  if (typeof payload !== 'object') return String(payload);
  return Object.entries(payload ?? {})
    .flatMap(([key, value]) => linesOf(value, key, ''))
    .join('\n');
};
