// The building blocks of every input's schema. A schema is declared once, and both the app's form and the server read with it.
import { z } from 'zod';
import { invalid, Problem } from './problem.js';
import { fold, listOf } from './text.js';
import { toIso } from './time/clock.js';
import { findZone } from './time/zones.js';

// The phone cannot compile code at run time, and the browser's content security policy forbids it.
z.config({ jitless: true });

export const MAX_DEPTH = 64;
export const MAX_PAGE = 200;

const tidy = (clean, schema) => z.preprocess((value) => (typeof value === 'string' ? clean(value) : value), schema);
const orRequired = (message) => ({ error: ({ input }) => (input == null || input === '' ? 'This is required.' : message) });

/** A UUID, in lower case. */
export const id = tidy(fold, z.guid(orRequired('This must be a UUID.')));

/** Text that may be empty, trimmed. */
export const text = (max) => z.string(orRequired('This must be text.')).trim().max(max, `Use at most ${max} characters.`);

/** Text that must be given, trimmed. */
export const requiredText = (max) => text(max).min(1, 'This is required.');

/** One of a list of lower-case words, typed in any letter case. */
export const oneOf = (words) => tidy(fold, z.enum(words, orRequired(`Choose ${listOf(words, 'or')}.`)));

/** True or false. */
export const flag = z.boolean('Give true or false.');

/** An e-mail address, in lower case. */
export const email = tidy(fold, z.email({ pattern: z.regexes.unicodeEmail, ...orRequired('Enter an e-mail address, such as name@example.com.') }));

const timeSpelling = (value) =>
  value
    .trim()
    .toUpperCase()
    .replace(/^(.{10}) /, '$1T')
    .replace(/(T\d\d:\d\d)(?![:\d])/, '$1:00')
    .replace(/(:\d\d(?:\.\d+)?) ?([+-]\d\d):?(\d\d)?$/, (_, seconds, hours, minutes = '00') => `${seconds}${hours}:${minutes}`);

/** A time in ISO 8601 with Z or an offset, read as UTC. */
export const time = tidy(timeSpelling, z.iso.datetime({ offset: true, ...orRequired('Give a time with its zone, such as 2027-01-06T09:30:00Z.') }))
  .transform(toIso)
  .refine((iso) => iso >= '1970', 'Give a time from 1970 to 9999.');

/** A calendar date, YYYY-MM-DD. */
export const date = tidy(fold, z.iso.date(orRequired('Give a real date as YYYY-MM-DD.'))).refine((day) => day >= '1000', 'Check the year.');

/** An IANA time zone, typed in any letter case. */
export const timeZone = requiredText(80).refine(findZone, 'Choose a time zone by its IANA name, such as Europe/Berlin.').transform(findZone);

/** Why something on the record was corrected, voided or dismissed. */
export const reason = requiredText(2000);

/** A write that consists of its reason. */
export const reasonInput = z.object({ id: id.optional(), reason });

/** A whole number within bounds, also when its digits are given as text. */
export const wholeNumber = (min, max, message) => {
  const fromDigits = (typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : typed);
  return tidy(fromDigits, z.int(orRequired(message)).min(min, message).max(max, message));
};

/** A whole number given in a query string, such as a version or a cursor. */
export const numberInQuery = z.coerce
  .number('Give a number.')
  .int('Give a whole number.')
  .min(0, 'Give 0 or more.')
  .max(2 ** 31 - 1, 'This number is too large.');

/** The `limit` and `cursor` of a list. */
export const paging = {
  limit: z.coerce
    .number('Give a number.')
    .int('Give a whole number.')
    .min(1, 'Ask for at least 1.')
    .max(MAX_PAGE, `Ask for at most ${MAX_PAGE}.`)
    .default(50),
  cursor: text(200).optional(),
};

const plainWords = (issue) => (issue.code === 'invalid_type' && issue.input == null ? 'This is required.' : undefined);

/** Reads a value with a schema: `{ data }`, or `{ fields }` with the first message for each path. */
export const check = (schema, value) => {
  const result = schema.safeParse(value, { error: plainWords });
  if (result.success) return { data: result.data };
  const fields = new Map();
  for (const issue of result.error.issues.slice(0, 200)) {
    const unknown = issue.code === 'unrecognized_keys';
    for (const path of unknown ? issue.keys.slice(0, 200).map((key) => [...issue.path, key]) : [issue.path]) {
      const name = path.join('.') || 'body';
      if (!fields.has(name)) fields.set(name, unknown ? `"${path[path.length - 1]}" is not accepted here.` : issue.message);
    }
  }
  return { fields: Object.fromEntries(fields) };
};

/** Reads a value with a schema, or throws a 422. */
export const parse = (schema, value) => {
  const { data, fields } = check(schema, value);
  if (fields) throw invalid(fields);
  return data;
};

// With the u flag, the range matches only a surrogate that has lost its pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// Normalizing takes time in the square of a run of accents: one request could stall the server for minutes. No script needs over 30.
const MAX_MARKS = 100;
const MARK_RUN = /[\p{M}\uff9e\uff9f]+/gu;
const isOverAccented = (text) => text.length > MAX_MARKS && (text.match(MARK_RUN) ?? []).some((run) => run.length > MAX_MARKS);

/** Throws on JSON that could not be stored and hashed exactly (U+0000, half a surrogate pair, a number out of range) or read quickly. */
export const assertStorable = (value, path = []) => {
  const refuse = (message) => {
    throw invalid({ [path.join('.') || 'body']: message });
  };
  if (typeof value === 'string' && UNSTORABLE.test(value)) refuse('This text holds a character that cannot be stored (U+0000 or half an emoji).');
  if (typeof value === 'string' && isOverAccented(value)) refuse(`A letter here has more than ${MAX_MARKS} accents or other marks.`);
  if (typeof value === 'number' && !Number.isFinite(value)) refuse('This number is too large.');
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_DEPTH) throw new Problem('invalid', `The request is nested more than ${MAX_DEPTH} levels deep.`);
  for (const key of Object.keys(value)) {
    if (key === '__proto__' || UNSTORABLE.test(key) || isOverAccented(key)) refuse(`${JSON.stringify(key.slice(0, 100))} cannot be used as a key.`);
    path.push(key);
    assertStorable(value[key], path);
    path.pop();
  }
};
