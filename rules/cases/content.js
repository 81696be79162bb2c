import { z } from 'zod';
import { checkAnswers, REQUIRED } from '../forms/answers.js';
import { compileForm } from '../forms/compile.js';
import { formatAnswer } from '../forms/format.js';
import { MAX_FIELDS, MAX_LINE, MAX_TEXT } from '../forms/limits.js';
import { boundedList, optionalList, orElse } from '../forms/schema.js';
import { settle } from '../forms/settle.js';
import { isAnswered, isMap, own, shorten, unstorable } from '../forms/values.js';
import { check, id, oneOf, requiredText, text, time } from '../input.js';
import { announcedMedia, MAX_MEDIA, TOO_MUCH_MEDIA } from '../media/media.js';
import { fold } from '../text.js';
import { MINUTE } from '../time/clock.js';
import { PERSON_ROLES, SEVERITIES } from '../vocabulary.js';
import { firingAutomations } from './automations.js';

export const MAX_TITLE = 200;
const MAX_LOCATION = 500;
export const MAX_PERSONS = 100;
const FUTURE_MINUTES = 5;

const TOO_MANY_PERSONS = `List at most ${MAX_PERSONS} persons.`;

/** A whole number from 1, as every version is. */
export const versionInput = z.int('Give the version as a whole number.').min(1, 'Versions start at 1.');

/** A map from key to answer. The form judges its values. */
export const answersInput = z
  .unknown()
  .refine(isMap, { message: 'Give the answers as a map from key to value.', abort: true })
  .refine((answers) => Object.keys(answers).length <= 2 * MAX_FIELDS, 'There are more answers than any form has questions.')
  .meta({ type: 'object', description: 'Answers by field key.' });

const mediaInput = optionalList(announcedMedia, MAX_MEDIA, TOO_MUCH_MEDIA).refine(
  (media) => new Set(media.map((item) => item.id)).size === media.length,
  'The same attachment is listed twice.'
);

export const MAX_REMOVED_MEDIA = 1000;

// A device that never saw an attachment also leaves it out, so only naming one here removes it from the draft.
const removedMediaInput = boundedList(id, MAX_REMOVED_MEDIA, `Name at most ${MAX_REMOVED_MEDIA} removed attachments.`).nullish();

const personInput = z.object({ name: requiredText(MAX_LINE), role: oneOf(PERSON_ROLES), contact: orElse(text(MAX_LINE), () => '') });

/** A report's content, as submitted. */
export const reportInput = z.object({
  typeId: id,
  typeVersion: versionInput.nullish(),
  title: requiredText(MAX_TITLE),
  siteId: id,
  severity: oneOf(SEVERITIES).nullish(),
  location: orElse(text(MAX_LOCATION), () => ''),
  occurredAt: time,
  answers: orElse(answersInput, () => ({})),
  persons: optionalList(personInput, MAX_PERSONS, TOO_MANY_PERSONS),
  media: mediaInput,
  removedMedia: removedMediaInput,
});

const typed = z.string('This must be text.').max(MAX_TEXT, `Use at most ${MAX_TEXT} characters.`).nullish();
const chosen = (schema) => z.preprocess((value) => (value === '' ? null : value), schema.nullish());

/** A draft's content: any part may be missing, and text stays as it was typed. */
export const draftInput = z.object({
  typeId: chosen(id),
  typeVersion: versionInput.nullish(),
  title: typed,
  siteId: chosen(id),
  severity: chosen(oneOf(SEVERITIES)),
  location: typed,
  occurredAt: typed,
  answers: reportInput.shape.answers,
  persons: optionalList(z.object({ name: typed, role: typed, contact: typed }), MAX_PERSONS, TOO_MANY_PERSONS),
  media: mediaInput,
  removedMedia: removedMediaInput,
});

/** Why a time cannot be when an incident occurred, or undefined. */
export const occurredAtProblem = (occurredAt, now) =>
  Date.parse(occurredAt) - Date.parse(now) > FUTURE_MINUTES * MINUTE ? 'This is in the future. Check the date and time.' : undefined;

// Answers are judged even when the rest is wrong, and the form needs the severity and site for that.
const readLeniently = (given) => Object.fromEntries(Object.entries(reportInput.shape).map(([key, part]) => [key, part.safeParse(given[key]).data]));

const PLACES = Object.keys(reportInput.shape);
const placeOf = (path) => PLACES.indexOf(path.split('.', 1)[0]);

/**
 * Judges a whole report against its type: `{ content, fields, remaining }`, with the content as it would be stored, a message for
 * every path that is wrong, and the count of required entries still missing. `mediaCount` defaults to the attachments announced.
 */
export const checkReport = (report, { type, now, mediaCount }) => {
  const given = isMap(report) ? report : {};
  const { data, fields: misshapen = {} } = check(reportInput, given);
  const read = data ?? readLeniently(given);
  const severity = read.severity ?? type.defaultSeverity;
  const checked = checkAnswers(compileForm(type.fields), read.answers, { severity, siteId: read.siteId });
  const content = Object.assign(read, { typeVersion: type.version ?? read.typeVersion, severity, answers: checked.answers });

  const { title, location, persons } = content;
  const problems = Object.assign(checked.fields, unstorable({ title, location, persons }), misshapen);
  let remaining = checked.remaining + Object.values(misshapen).filter((message) => message === REQUIRED).length;
  const tooLate = read.occurredAt && occurredAtProblem(read.occurredAt, now);
  if (tooLate) problems.occurredAt = tooLate;

  if (Math.max(mediaCount ?? 0, read.media?.length ?? 0) === 0 && type.automations?.some((automation) => automation.requiresMedia)) {
    const demanding = firingAutomations(type, { ...content, reportedSeverity: severity }).find((automation) => automation.requiresMedia);
    if (demanding) {
      problems.media ??= `Attach a photo or video (${demanding.name}).`;
      remaining++;
    }
  }

  const inFormOrder = Object.entries(problems).sort(([a], [b]) => placeOf(a) - placeOf(b));
  return { content, fields: Object.fromEntries(inFormOrder), remaining };
};

/** A title from the type, its first choice and the location: "Facility fault: Lighting at Gate 3". */
export const suggestTitle = (type, { answers, location, severity, siteId } = {}) => {
  const form = compileForm(type.fields);
  const first = form.top.nodes.find(({ field, kind }) => kind.suggestsTitle && field.required)?.field;
  const context = { severity: severity ?? type.defaultSeverity, siteId };
  const choice = first && formatAnswer(first, own(settle(form, answers, context).answers, first.key));
  const what = choice && fold(choice) !== 'other' ? `${type.name}: ${choice}` : type.name;
  const hasLocation = typeof location === 'string' && isAnswered(location);
  const where = hasLocation ? ` at ${location.trim().replace(/\s+/g, ' ')}` : '';
  return shorten(what + where, MAX_TITLE);
};
