import { z } from 'zod';
import { MAX_TEXT } from '../forms/limits.js';
import { optionalList } from '../forms/schema.js';
import { isMap, own } from '../forms/values.js';
import { check, id, oneOf, requiredText } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { isRetyped } from '../time/wall.js';
import { SEVERITIES } from '../vocabulary.js';
import { assertReads, permissionsFor } from '../access/cases.js';
import { isLessSevere, runAutomations } from './automations.js';
import { answersInput, occurredAtProblem, reportInput, versionInput } from './content.js';
import { addStep, begin } from './decision.js';
import { checkChangedAnswers } from './form.js';
import { changedCase, CORRECTABLE, isWithin, changedPaths, withRevisions } from './revisions.js';
import { assertRowsKept, pathsOfRowChanges, rowChangesInput, withRowChanges } from './row-changes.js';

const changesInput = z.strictObject({
  ...Object.fromEntries(CORRECTABLE.map((key) => [key, reportInput.shape[key]])),
  severity: oneOf(SEVERITIES),
  answers: answersInput,
});

/** `changes` is read by the decision, so that its problems fall on the same paths as a report's: `title`, `answers.injury`. */
export const correctionInput = z.object({
  id: id.optional(),
  baseVersion: versionInput,
  changes: z
    .unknown()
    .refine(isMap, 'Say what changes, as a map from field to new value.')
    .meta({ type: 'object', description: `Any of ${CORRECTABLE.join(', ')} and answers, which holds only the keys that change.` }),
  rows: rowChangesInput,
  reason: requiredText(MAX_TEXT),
  follows: optionalList(id, 1000, 'Name at most 1000 earlier writes.'),
});

const readChanges = (given) => {
  const present = Object.keys(changesInput.shape).filter((key) => own(given, key) !== undefined);
  const { data, fields } = check(changesInput.pick(Object.fromEntries(present.map((key) => [key, true]))), given);
  if (fields) throw invalid(fields);
  return data;
};

const assertUnchanged = (incident, paths, { baseVersion, follows = [] }) => {
  const isUnseen = ([, { version, writeId }]) => version > baseVersion && !follows.includes(writeId);
  const unseen = Object.entries(incident.revisions).filter(isUnseen);
  const isStale = (path) => unseen.some(([other]) => isWithin(path, other) || isWithin(other, path));
  if (baseVersion > incident.version || paths.some(isStale)) {
    throw new Problem('conflict', 'Someone else changed the same entry first.', { current: incident });
  }
};

// The request as plain changes: its changes to single rows are applied, giving whole lists.
const readRequest = (incident, request) => {
  const { answers = {}, ...plain } = readChanges(request.changes);
  const paths = [...Object.keys(plain), ...Object.keys(answers).map((key) => `answers.${key}`), ...pathsOfRowChanges(request.rows)];
  assertUnchanged(incident, paths, request);
  if (isRetyped(incident.occurredAt, plain.occurredAt)) delete plain.occurredAt;
  const changes = withRowChanges(incident, { ...plain, answers }, request.rows);
  return changes.persons ? { ...changes, ...readChanges({ persons: changes.persons }) } : changes;
};

/** Corrects a filed case, with a reason. The form's rules apply again, and the value first reported is kept in `revisions`. */
export const decideCorrection = (caseContext, actor, request, now) => {
  const { incident, type } = caseContext;
  assertReads(incident, actor);
  const may = permissionsFor(caseContext, actor);
  if (!may.correct) throw new Problem('refused', 'Only investigators and directors can correct a closed case.');

  const { answers: changedAnswers, ...plain } = readRequest(incident, request);
  if (plain.severity && isLessSevere(plain.severity, incident.severity) && !may.lowerSeverity) {
    throw new Problem('refused', 'Only investigators and directors can lower the severity.');
  }

  const { answers, fields } = checkChangedAnswers(type, { ...incident, ...plain }, changedAnswers);
  const tooLate = plain.occurredAt && occurredAtProblem(plain.occurredAt, now);
  if (tooLate || Object.keys(fields).length) throw invalid({ ...(tooLate && { occurredAt: tooLate }), ...fields });

  const changes = { ...plain, answers };
  const after = changedCase(incident, changes, request.id);
  assertRowsKept(after, request.rows);
  const changed = changedPaths(incident, after);
  if (changed.length === 0) throw invalid({ changes: 'Nothing is different from the report as it stands.' });
  // An answer that this correction hides is cleared too, and someone else may have given it since.
  assertUnchanged(incident, changed, request);

  const revised = withRevisions(incident, changes, { writeId: request.id, corrected: true });
  return runAutomations(addStep(begin(incident), 'correct', revised, { reason: request.reason }), caseContext, incident, request.id);
};
