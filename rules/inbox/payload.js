// A sender cannot change what it sends, so characters that cannot be stored are escaped instead of refused.
import { isMap, isSame, own, shorten } from '../forms/values.js';
import { Problem } from '../problem.js';
import { holdsSecret } from './secret-names.js';
import { REMOVED, withoutSecrets } from './secret-texts.js';

export const MAX_DELIVERY_KB = 256;
const MAX_NESTING = 32;
export const SECRET_PREFIX = 'sims_';
export const SECRET_BYTES = 24;

const SECRETS = new RegExp(`${SECRET_PREFIX}[0-9a-f]{${2 * SECRET_BYTES}}`, 'gi');
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"|-?\d[\d.eE+-]*/g;
const SHORT_NUMBER = /^-?[\d.]{1,15}([eE][+-]?\d\d?)?$/;
const JSON_WITH_TEXT = /^\s*[[{][^"]*"[^"]*"[^]*[\]}]\s*$/;
const LABEL = /^(name|key|field|header|param|label)$/i;
const LABELLED = /^(values?|val|content|data|text)$/i;
const SENT_PARTS = ['externalId', 'eventType', 'siteName', 'payload'];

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

const jsonIn = (text) => {
  if (!JSON_WITH_TEXT.test(text)) return undefined;
  try {
    return JSON.parse(text) && parsePayload(text);
  } catch {
    return undefined;
  }
};

// JSON inside a text keeps its spelling, unless something has to be taken out of it.
const withoutOwnSecrets = (text, depth) => {
  const inner = jsonIn(text);
  if (!inner) return withoutSecrets(text);
  const kept = keptPayload(inner, [], depth);
  return isSame(kept, inner) ? text : JSON.stringify(kept);
};

/** A sender's text as it may be kept: without secrets or any of the `hidden` texts, and with U+0000 and half emoji spelled out. */
export const keptText = (text, hidden = [], depth = 0) => {
  const rest = hidden.reduce((left, secret) => left.split(secret).join(REMOVED), text).replace(SECRETS, REMOVED);
  return withoutOwnSecrets(rest, depth).replace(UNSTORABLE, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
};

// Headers and form fields often come as a list of `{ name, value }` or of `[name, value]`.
const labelsOf = (map) => Object.keys(map).flatMap((key) => (LABEL.test(key) && typeof map[key] === 'string' ? [map[key]] : []));
const isPair = (item) => Array.isArray(item) && item.length === 2 && typeof item[0] === 'string';
const isSecretPair = (item) => isPair(item) && (isMap(item[1]) ? holdsSecret(item[0]) : holdsSecret(...item));

/** A sender's JSON as it may be kept: no value that its key calls a secret, every text through `keptText`, nothing deeper than MAX_NESTING. */
export const keptPayload = (value, hidden, depth = 0, parent = '') => {
  if (typeof value === 'string') return keptText(value, hidden, depth);
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_NESTING) return '[nested too deeply]';
  if (Array.isArray(value)) return value.map((item) => keptPayload(isSecretPair(item) ? [item[0], REMOVED] : item, hidden, depth + 1));
  const kept = new Map();
  const isLabelledSecret = labelsOf(value).some((label) => holdsSecret(label));
  Object.keys(value).forEach((key, index) => {
    const isSecret = holdsSecret(key, value[key], parent) || (isLabelledSecret && LABELLED.test(key));
    let name = key === '__proto__' ? '[__proto__]' : keptText(key, hidden, depth + 1);
    while (kept.has(name)) name += ` (${index})`;
    kept.set(name, isSecret ? REMOVED : keptPayload(value[key], hidden, depth + 1, key));
  });
  return Object.fromEntries(kept);
};

/** An external event, or some of its columns, without secrets. A secret that was once stored stays in the record, so each read removes it. */
export const shownExternalEvent = (externalEvent) => {
  const sent = SENT_PARTS.filter((part) => own(externalEvent, part) !== undefined);
  return externalEvent && { ...externalEvent, ...Object.fromEntries(sent.map((part) => [part, keptPayload(externalEvent[part])])) };
};

/** An audit event as it may be shown. Editing it would break its hash, so one that holds a sender's secret is `withheld` whole. */
export const withoutSendersSecrets = (auditEvent) => {
  const isWhole = auditEvent.entity !== 'event' || [auditEvent.before, auditEvent.after].every((part) => isSame(shownExternalEvent(part), part));
  return isWhole ? auditEvent : { ...auditEvent, before: null, after: null, withheld: true };
};

/** A kept payload cut down to an example for the mapping editor. */
export const sampleOf = (value) => {
  if (typeof value === 'string') return shorten(value, 200);
  if (Array.isArray(value)) return value.slice(0, 3).map(sampleOf);
  if (!isMap(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, sampleOf(inner)]));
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
