// A draft can be edited on two devices. These rules bring the two together without losing what was typed on either.
import { draftInput } from './cases/content.js';
import { isAnswered, isMap, isSame, own, withoutEmpty } from './forms/values.js';
import { fold } from './text.js';

/** What the server keeps of one member's drafts: their number, the bytes of their content, and those of their uploads. */
export const DRAFT_LIMITS = { count: 500, bytes: 20 * 2 ** 20, mediaBytes: 10 * 2 ** 30 };

const KEYS = Object.keys(draftInput.shape);
const PLAIN_KEYS = KEYS.filter((key) => !['answers', 'media', 'removedMedia'].includes(key));

/** Just the content of a draft or a queued report, in one form, so that two can be compared. */
export const contentOf = (draft) => ({
  answers: {},
  persons: [],
  media: [],
  ...withoutEmpty(Object.fromEntries(KEYS.map((key) => [key, draft[key]]))),
});

/** The value that an error path such as `answers.injured.0.name` names in some content. */
export const valueAt = (content, path) => path.split('.').reduce(own, content);

/** Content with one of its parts, such as `location` or `answers.injury`, replaced. */
export const withPart = (content, path, value) => {
  const [key, answerKey] = path.split('.');
  return withoutEmpty({ ...content, [key]: answerKey === undefined ? value : withoutEmpty({ ...content.answers, [answerKey]: value }) });
};

const mergeMedia = (base, mine, theirs) => {
  const has = (list, item) => list.some(({ id }) => id === item.id);
  return [...mine.filter((item) => has(theirs, item) || !has(base, item)), ...theirs.filter((item) => !has(mine, item) && !has(base, item))];
};

/**
 * Merges two edits of one `base`: `{ content, clashes }`. Where both changed a part, something beats nothing; otherwise `mine`
 * stays, and theirs is listed as `{ path, value }` for the author to choose.
 */
export const mergeDrafts = (base, mine, theirs) => {
  const answerKeys = Object.keys({ ...base.answers, ...mine.answers, ...theirs.answers });
  let content = { ...mine, media: mergeMedia(base.media, mine.media, theirs.media) };
  const clashes = [];
  for (const path of [...PLAIN_KEYS, ...answerKeys.map((key) => `answers.${key}`)]) {
    const [before, here, there] = [base, mine, theirs].map((side) => valueAt(side, path));
    if (isSame(there, before) || isSame(there, here)) continue;
    if (isSame(here, before) || !isAnswered(here)) content = withPart(content, path, there);
    else if (isAnswered(there)) clashes.push({ path, value: there });
  }
  return { content, clashes };
};

const isWithin = (part, whole) => {
  if (!isAnswered(part)) return true;
  if (typeof part === 'string') return typeof whole === 'string' && fold(whole).includes(fold(part));
  if (Array.isArray(part)) return Array.isArray(whole) && part.every((item) => whole.some((other) => isWithin(item, other)));
  return isMap(part) ? Object.keys(part).every((key) => isWithin(part[key], own(whole, key))) : part === whole;
};

/** Whether an incident says everything that was typed into a draft, and perhaps more. */
export const saysAllOf = (incident, { title, location, answers, persons }) => isWithin({ title, location, answers, persons }, incident);
