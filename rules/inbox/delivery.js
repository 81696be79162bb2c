// A delivery is one request from another platform. It carries one event, or a list of them.
import { own, quote, shorten } from '../forms/values.js';
import { invalid, Problem } from '../problem.js';
import { findAt, pathsOf } from './paths.js';
import { keptPayload, keptText } from './payload.js';
import { holdsSecret } from './secret-names.js';
import { REMOVED } from './secret-texts.js';
import { matchSite, sharedZone } from './sites.js';
import { readEventTime, stampOf } from './times.js';

const MAX_EVENTS = 1000;

const MAX_WORD = 500;

const isWord = (value) => typeof value === 'number' || (typeof value === 'string' && value.trim() !== '');

// Alarm panels pad a text to its field's width with U+0000.
const unpadded = (value) => (typeof value === 'string' ? value.split('\0').filter(Boolean).join(' ') : value);

const listIn = (body, mapping) => {
  // An event sent in our own format is read even if the mapping expects a list.
  const ownFormat = own(body, 'externalId') === undefined ? undefined : body;
  const list = mapping.events ? (findAt(body, mapping.events) ?? ownFormat) : body;
  return typeof list === 'object' && list !== null ? [list].flat() : undefined;
};

// A mapping may be pointed at a secret by mistake.
const unlessSecret = (path = '', value) => {
  const isSecret = (key, index, keys) => holdsSecret(key, index === keys.length - 1 ? value : {}, keys[index - 1]);
  return isWord(value) && path.split('.').some(isSecret) ? REMOVED : value;
};

const readEntry = (entry, body, { mapping, sites, now, hidden }) => {
  const kept = (value) => {
    if (!isWord(value)) return '';
    // Secrets are removed before the text is shortened, so that none is kept in part. The generous first cut only bounds the work.
    const start = String(value)
      .trim()
      .slice(0, 8 * MAX_WORD);
    return shorten(keptText(start, hidden), MAX_WORD);
  };
  const mappedId = mapping.externalId && findAt(entry, mapping.externalId);
  const sentId = mappedId ?? own(entry, 'externalId');
  if (!isWord(sentId)) return { externalId: `No id, as text or a number, was found at ${quote(mapping.externalId ?? 'externalId')}.` };
  // Bytes that were not text all arrive as U+FFFD, so such an id might pass for another event's.
  if (String(sentId).includes('\ufffd')) return { externalId: 'The id is not UTF-8 text. Name its charset in the Content-Type header.' };

  // A part that all events share, such as the site, may stand once outside the list. The id may not, or they would look like duplicates.
  const mapped = (path) => path && unlessSecret(path, findAt(entry, path) ?? findAt(body, path));
  const find = (part) => unpadded(mapped(mapping[part]) ?? own(entry, part));
  const siteName = kept(find('siteName'));
  const site = matchSite(sites, siteName);
  const sentTime = find('occurredAt') ?? '';
  const time = ['string', 'number'].includes(typeof sentTime) && readEventTime(kept(sentTime), site?.timeZone ?? sharedZone(sites), now);
  if (!time) {
    const what = `${isWord(sentTime) ? quote(kept(sentTime)) : 'The value'} at ${quote(mapping.occurredAt ?? 'occurredAt')}`;
    return { occurredAt: `${what} is not a time. Send ISO 8601, or seconds or milliseconds since 1970.` };
  }

  const payload = keptPayload((mappedId == null ? own(entry, 'payload') : null) ?? entry, hidden);
  const externalId = kept(unlessSecret(mapping.externalId, mappedId) ?? sentId);
  const event = { externalId, eventType: kept(find('eventType')) || 'event', ...time, siteName, siteId: site?.id ?? null, payload };
  const stamp = mapping.occurredAt && stampOf(kept(sentTime));
  const recurrence = stamp && { stamp, identity: JSON.stringify(`${sentId}@${stamp}`), event: { ...event, externalId: `${externalId}@${stamp}` } };
  return { identity: JSON.stringify(String(sentId)), event, recurrence };
};

/** How many events a delivery holds, readable or not. */
export const countEvents = (body, mapping) => Math.min(listIn(body, mapping)?.length ?? 0, MAX_EVENTS);

/**
 * Reads a delivery through a `mapping`, as `{ found, problem }`. Each of `found` is `{ event, identity, recurrence }`: `identity` tells
 * duplicates, and `recurrence` is for `asFiring`. Unreadable events are skipped, and `problem` says what was wrong with the first.
 */
export const readDelivery = (body, setting) => {
  const { events: listPath } = setting.mapping;
  const list = listIn(body, setting.mapping);
  const refuse = (problem) => ({ found: [], problem });
  if (!list)
    return refuse(invalid({ events: listPath ? `No list of events was found at ${quote(listPath)}.` : 'Send a JSON object, or a list of them.' }));
  if (list.length > MAX_EVENTS) return refuse(new Problem('too_large', `Send at most ${MAX_EVENTS} events in one request.`));

  const read = list.map((entry) => readEntry(entry, body, setting));
  const found = read.filter(({ event }) => event);
  const failed = read.findIndex(({ event }) => !event);
  if (failed < 0) return { found };
  const [[part, message]] = Object.entries(read[failed]);
  const inList = `Event ${failed + 1} of ${list.length}: ${message} ${found.length} of them could be read and kept.`;
  return { found, problem: invalid({ [part]: list.length > 1 ? inList : message }) };
};

/**
 * Some senders use one id for every firing of an alarm, so a later firing gets the id `id@time`. `first` is the stored event with
 * that id, if any, as `{ occurredAt, sentTime }`; `sentTime` is what its payload holds at the mapping's time path.
 */
export const asFiring = (found, first) => {
  const { event, recurrence } = found;
  if (!first || !recurrence) return found;
  const isFirstAgain = first.occurredAt === event.occurredAt || stampOf(String(first.sentTime ?? '')) === recurrence.stamp;
  return isFirstAgain ? found : recurrence;
};

/** The paths in a sample that could serve for a part of a mapping, each `{ path, value }`. */
export const pathChoices = (sample, mapping, part) => {
  if (part === 'events') return pathsOf(sample).filter(({ value }) => Array.isArray(value) && typeof value[0] === 'object');
  const list = mapping.events && listIn(sample, mapping);
  const besideList = list && part !== 'externalId' ? pathsOf(sample).filter(({ path }) => !path.startsWith(`${mapping.events}.`)) : [];
  const within = pathsOf((list || listIn(sample, {}))?.[0]);
  const onlyBeside = besideList.filter(({ path }) => !within.some((other) => other.path === path));
  return [...within, ...onlyBeside].filter(({ value }) => isWord(value));
};
