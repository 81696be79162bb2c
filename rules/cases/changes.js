// What a screen sends when a member edits a filed case: only the entries that differ, so that it never undoes a colleague's work.
import { isSame, own } from '../forms/values.js';
import { CORRECTABLE, movedFields } from './decision.js';
import { settleCase } from './form.js';

/** The part of a case that can be corrected. */
export const contentOf = (incident) => Object.fromEntries([...CORRECTABLE, 'answers'].map((key) => [key, incident[key]]));

const answerKey = (path) => (path.startsWith('answers.') ? path.slice('answers.'.length) : null);

/** The value at a path such as `location` or `answers.injury`, or null. */
export const valueAt = (content, path) => (answerKey(path) ? own(content.answers, answerKey(path)) : content[path]) ?? null;

const tidy = (value) => (typeof value === 'string' ? value.trim() : value);

const settled = (type, incident, content) => {
  const edited = { ...contentOf(incident), ...Object.fromEntries(Object.entries(content).map(([key, value]) => [key, tidy(value)])) };
  return { ...edited, answers: settleCase(type, { ...incident, ...edited }).answers };
};

const pathsEdited = (incident, edited) => movedFields(incident, edited).map(([path]) => path);

/** The paths at which some edited content differs from a case, once the form has settled. */
export const editedPaths = (type, incident, content) => pathsEdited(incident, settled(type, incident, content));

/** The `changes` of a correction that would turn a case into some edited content. A cleared or newly hidden answer is null. */
export const changesBetween = (type, incident, content) => {
  const edited = settled(type, incident, content);
  const changes = {};
  for (const path of pathsEdited(incident, edited)) {
    if (answerKey(path)) changes.answers = { ...changes.answers, [answerKey(path)]: valueAt(edited, path) };
    else changes[path] = valueAt(edited, path);
  }
  return changes;
};

/** A case's content with some changes laid over it. */
export const withChanges = (incident, changes) => ({ ...contentOf(incident), ...changes, answers: { ...incident.answers, ...changes.answers } });

/** The edited paths that somebody else has given another value since the editing began from `base`. */
export const clashingPaths = (type, base, content, present) => {
  const edited = settled(type, base, content);
  const differs = (other, path) => !isSame(valueAt(present, path), valueAt(other, path));
  return pathsEdited(base, edited).filter((path) => differs(base, path) && differs(edited, path));
};
