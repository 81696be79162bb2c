// A draft can be edited on two devices. These rules bring the two together without losing what was typed on either.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { draftInput, MAX_REMOVED_MEDIA, suggestTitle } from './cases/content.js';
import { compileForm, fieldAt } from './forms/compile.js';
import { kindOf } from './forms/kinds/index.js';
import { isRows, mergeRows, rivalRows } from './forms/merge-rows.js';
import { settle } from './forms/settle.js';
import { isAnswered, isMap, isSame, own, withoutEmpty } from './forms/values.js';
import { fold } from './text.js';
import { DAY } from './time/clock.js';

/** What the server keeps of one member's drafts: their number, the bytes of their content, and those of their uploads. */
export const DRAFT_LIMITS = { count: 500, bytes: 20 * 2 ** 20, mediaBytes: 10 * 2 ** 30 };

const LONG_AGO = 30 * DAY;

const KEYS = Object.keys(draftInput.shape);
const PLAIN_KEYS = KEYS.filter((key) => !['answers', 'media', 'removedMedia'].includes(key));

/** Just the content of a draft or a queued report, in one form, so that two can be compared. */
export const contentOf = (draft) => ({
  answers: {},
  persons: [],
  media: [],
  ...withoutEmpty(Object.fromEntries(KEYS.map((key) => [key, draft[key]]))),
});

/** The value at a dotted path in some content. Rows go by position, as in `answers.injured.0.name`. */
export const contentAt = (content, path) => path.split('.').reduce(own, content);

/** Content with one of its parts, such as `location` or `answers.injury`, replaced. */
export const withPart = (content, path, value) => {
  const [key, answerKey] = path.split('.');
  return withoutEmpty({ ...content, [key]: answerKey === undefined ? value : withoutEmpty({ ...content.answers, [answerKey]: value }) });
};

/** The paths of the parts that any of these contents has, apart from attachments. */
export const partsOf = (...contents) => {
  const answerKeys = new Set(contents.flatMap(({ answers }) => Object.keys(answers ?? {})));
  return [...PLAIN_KEYS, ...[...answerKeys].map((key) => `answers.${key}`)];
};

/** The paths of the parts that differ between two contents. */
export const changedParts = (before, after) => partsOf(before, after).filter((path) => !isSame(contentAt(before, path), contentAt(after, path)));

/** `present` with the edit that turned `before` into `after`, so that an edit of an older copy undoes nothing that came since. */
export const withEdit = (present, before, after) => {
  const paths = [...changedParts(before, after), ...(isSame(before.media, after.media) ? [] : ['media'])];
  return paths.reduce((content, path) => withPart(content, path, contentAt(after, path)), present);
};

const byKey = ([a], [b]) => (a < b ? -1 : 1);
const inKeyOrder = (_key, value) => (isMap(value) ? Object.entries(withoutEmpty(value)).sort(byKey) : value);

/** A hash of some content, by which a device knows a version again after its words have been deleted. */
export const digestOf = (content) => bytesToHex(sha256(utf8ToBytes(JSON.stringify(content, inKeyOrder))));

/** Whether a list of attachments has this one. */
export const hasItem = (list, item) => list.some(({ id }) => id === item.id);

/** Content without the attachments of these ids, which it names as removed so that every device and the server remove them too. */
export const withoutMedia = (content, ids) => {
  const removed = [...new Set([...(content.removedMedia ?? []), ...ids])].sort().slice(0, MAX_REMOVED_MEDIA);
  if (removed.length === 0) return content;
  return { ...content, media: content.media.filter(({ id }) => !ids.includes(id) && !removed.includes(id)), removedMedia: removed };
};

// A file that is on this device stays unless it was named as removed, since it may be the only copy. The other device's attachments
// come first, so that both devices end with the same order.
const mergeMedia = (base, mine, theirs, filesHere) => {
  const shared = theirs.media.filter((item) => hasItem(mine.media, item) || !hasItem(base.media, item));
  const onlyMine = mine.media.filter((item) => !hasItem(theirs.media, item) && (!hasItem(base.media, item) || hasItem(filesHere, item)));
  return withoutMedia({ ...mine, media: [...shared, ...onlyMine] }, theirs.removedMedia ?? []);
};

const hasSuggestedTitle = (type, content) => Boolean(type) && content.title === suggestTitle(type, content);

const withoutSuggestion = (type, content) => (hasSuggestedTitle(type, content) ? withPart(content, 'title', undefined) : content);

const mergeTyped = (base, mine, theirs, filesHere) => {
  let content = mergeMedia(base, mine, theirs, filesHere);
  const clashes = [];
  for (const path of partsOf(base, mine, theirs)) {
    const [before, here, there] = [base, mine, theirs].map((side) => contentAt(side, path));
    if (isSame(there, before) || isSame(there, here)) continue;
    if (isSame(here, before)) content = withPart(content, path, there);
    else if ([before, here, there].every(isRows)) {
      const lists = [before, here, there].map((rows) => rows ?? []);
      const rows = mergeRows(...lists);
      content = withPart(content, path, rows);
      clashes.push(...rivalRows(...lists, rows).map(([myRow, value]) => ({ path, value, myRow })));
    } else if (!isAnswered(here)) content = withPart(content, path, there);
    else if (isAnswered(there)) clashes.push({ path, value: there });
  }
  return { content, clashes };
};

/**
 * Merges two edits of one `base`: `{ content, clashes }`. Where both changed a part, rows are merged and an answer wins over a blank;
 * otherwise `mine` stays, and theirs is listed as `{ path, value }` for the author to choose. A title that nobody typed is suggested anew.
 * A row that both changed stays in both versions, and is listed as `{ path, value, myRow }`.
 */
export const mergeDrafts = (base, mine, theirs, { type, filesHere = [] } = {}) => {
  const { content, clashes } = mergeTyped(...[base, mine, theirs].map((side) => withoutSuggestion(type, side)), filesHere);
  const isSuggested = content.title === undefined && [mine, theirs].some((side) => hasSuggestedTitle(type, side));
  return { content: isSuggested ? { ...content, title: suggestTitle(type, content) } : content, clashes };
};

/** Content after its author has chosen `'mine'`, `'theirs'` or, of two versions of a row, `'both'`. */
export const withChoice = (content, { path, value, myRow }, choice) => {
  if (!myRow) return choice === 'theirs' ? withPart(content, path, value) : content;
  const rows = contentAt(content, path);
  const unwanted = rows.findIndex((row) => isSame(row, { mine: value, theirs: myRow }[choice]));
  return withPart(
    content,
    path,
    rows.filter((_row, index) => index !== unwanted)
  );
};

/** Whether a clash still needs a choice. One about a row is over once either version has been edited or removed. */
export const isUndecided = (content, { path, value, myRow }) =>
  !myRow || [myRow, value].every((version) => contentAt(content, path)?.some((row) => isSame(row, version)));

/** A draft's content as its form shows it. The answers to questions that are now hidden were withdrawn, so they are left out. */
export const asShown = (content, type) => {
  const context = { severity: content.severity ?? type.defaultSeverity, siteId: content.siteId };
  return { ...content, answers: settle(compileForm(type.fields), content.answers, context).answers };
};

const isFreeText = (form, path) => {
  const field = form && path.startsWith('answers.') && fieldAt(form, path.slice('answers.'.length));
  return !field || kindOf(field).isFreeText;
};

// Whether `whole` contains `part`. Free text may be a substring, but an option or a date must be equal.
const isWithin = (part, whole, form, path) => {
  if (Array.isArray(part)) {
    const others = Array.isArray(whole) && whole.length > 0 ? whole : [undefined];
    return part.every((item) => others.some((other) => isWithin(item, other, form, isMap(item) ? `${path}.0` : path)));
  }
  if (isMap(part)) return Object.keys(part).every((key) => isWithin(part[key], own(whole, key), form, `${path}.${key}`));
  if (!isAnswered(part) || part === whole) return true;
  return typeof part === 'string' && typeof whole === 'string' && isFreeText(form, path) && fold(whole).includes(fold(part));
};

const isSaid = (incident, path, value, form) => {
  if (path === 'typeVersion' || value == null) return true;
  if (path === 'severity') return [incident.severity, incident.reportedSeverity].includes(value);
  if (path === 'occurredAt') return Date.parse(value) === Date.parse(incident.occurredAt);
  return isWithin(path === 'persons' ? value.filter(isAnswered) : value, contentAt(incident, path), form, path);
};

/** The paths in `typed` whose values the filed incident lacks. `base` is the draft as the server last held it. */
export const unsaidParts = (incident, { content, base, typed }, type) => {
  const form = type && compileForm(type.fields);
  const shown = withoutSuggestion(type, type ? asShown(content, type) : content);
  // A substring test alone would miss an edit from "Gate 31" to "Gate 3" that never reached the incident.
  const isUndone = (path) => {
    const [before, here, filed] = [base, shown, incident].map((side) => contentAt(side, path));
    return isAnswered(here) && !isRows(here) && !isSame(here, filed) && isSame(before, filed);
  };
  return typed.filter((path) => isUndone(path) || !isSaid(incident, path, contentAt(shown, path), form));
};

/** Whether a time is so far back that it is more likely a slip than a late report, and is worth a question. */
export const isLongAgo = (occurredAt, now) => now - Date.parse(occurredAt) > LONG_AGO;
