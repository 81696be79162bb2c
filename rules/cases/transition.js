import { z } from 'zod';
import { REQUIRED } from '../forms/answers.js';
import { MAX_TEXT } from '../forms/limits.js';
import { isAnswered, isMap, isSame, own, quote } from '../forms/values.js';
import { id, text } from '../input.js';
import { invalid, Problem } from '../problem.js';
import { fold } from '../text.js';
import { byEffort, hasSeveralButtonsTo, labelOf, missingAnswers, needsOf, transitionsFor, whyBarred } from '../workflows/actions.js';
import { findStatus, statusName, transitionLabel } from '../workflows/definition.js';
import { assertReads, permissionsFor } from '../access/cases.js';
import { runAutomations } from './automations.js';
import { answersInput } from './content.js';
import { addStep, begin } from './decision.js';
import { enterStatus } from './due.js';
import { checkChangedAnswers, settleCase } from './form.js';
import { withRevisions } from './revisions.js';
import { assertRowsKept, rowChangesInput, withRowChanges } from './row-changes.js';

export const transitionInput = z.object({
  id: id.optional(),
  from: statusName.min(1, REQUIRED),
  to: statusName.min(1, REQUIRED),
  label: transitionLabel.nullish(),
  answers: answersInput.nullish(),
  rows: rowChangesInput.refine((rows = []) => rows.every(({ list }) => list !== 'persons'), 'A move changes only answers.'),
  note: text(MAX_TEXT).nullish(),
});

const unbarred = (transitions, caseContext, actor) => {
  const settled = settleCase(caseContext.type, caseContext.incident);
  const barriers = transitions.map((transition) => whyBarred(transition, caseContext, actor, settled));
  if (barriers.every(Boolean)) throw new Problem('refused', barriers[0]);
  return transitions.filter((_, index) => !barriers[index]);
};

// A request that names no button may take any transition to its status.
const listedTransitions = (caseContext, actor, { to, label }) => {
  const { incident, workflow } = caseContext;
  const status = findStatus(workflow, to);
  const isMeant = (transition) => transition.to === status && (!label || labelOf(transition) === label);
  const listed = transitionsFor(caseContext, actor).filter(isMeant);
  if (listed.length) return listed;
  const exists = workflow.transitions.some((transition) => transition.from === incident.status && isMeant(transition));
  const move = `move a case from ${incident.status} to ${status ?? to}${label ? ` by ${quote(label)}` : ''}`;
  throw new Problem('refused', `${exists ? `As ${actor.role}, you` : 'The workflow'} cannot ${move}.`);
};

// Filling a gap in a repeat's row, or adding a row, leaves everything that was reported as it was.
const onlyAdds = (before, after) =>
  Object.keys(before).every((key) => {
    const [was, is] = [before[key], own(after, key)];
    const isRepeat = Array.isArray(was) && isMap(was[0]) && Array.isArray(is);
    return isRepeat ? was.every((row, index) => onlyAdds(row, is[index])) : isSame(was, is);
  });

const unmet = ({ transition, needs }, type, settled, note) => ({
  ...Object.fromEntries(
    missingAnswers(transition, type, settled).map((path) => [`answers.${path}`, `This is required before moving to ${transition.to}.`])
  ),
  ...(needs.note && !note && { note: 'Add a note that says why.' }),
  ...(needs.assignee && { assignee: 'Assign the case to someone first.' }),
  ...(needs.risk && { risk: 'Assess the risk first.' }),
});

/**
 * Moves a case to another status, taking any answers that it needs in the same step. Changing an earlier answer is a correction.
 * Where the two statuses do not tell which button was pressed, the step records its words.
 */
export const decideTransition = (caseContext, actor, request, now) => {
  const { incident, type, workflow } = caseContext;
  assertReads(incident, actor);
  if (fold(request.from) !== fold(incident.status)) {
    throw new Problem('conflict', `Someone else moved this case first. It is now ${incident.status}.`, { current: incident });
  }
  const offered = unbarred(listedTransitions(caseContext, actor, request), caseContext, actor);
  const { to } = offered[0];
  const note = isAnswered(request.note) ? request.note.trim() : null;

  const { answers: given, rowIds } = withRowChanges(incident, { answers: request.answers }, request.rows);
  const { answers, fields } = checkChangedAnswers(type, incident, given);
  assertRowsKept({ answers }, request.rows);
  const revise = (corrected) => withRevisions(incident, { answers, rowIds }, { writeId: request.id, corrected });
  const pressed = request.label && hasSeveralButtonsTo(caseContext, to) ? request.label : null;
  const moved = { ...enterStatus(workflow, to, now, incident.closedAt), transitionLabel: pressed };
  const options = { reason: note, always: pressed ? ['status', 'transitionLabel'] : ['status'] };
  let decision = begin(incident);
  if (onlyAdds(incident.answers, answers)) {
    decision = addStep(decision, 'transition', { ...moved, ...revise(false) }, options);
  } else {
    if (!permissionsFor(caseContext, actor).correct)
      throw new Problem('refused', 'Only investigators and directors can change the answers of a closed case.');
    decision = addStep(decision, 'correct', revise(true), { reason: note ?? `Changed while moving to ${to}` });
    decision = addStep(decision, 'transition', moved, options);
  }
  decision = runAutomations(decision, caseContext, incident, request.id);

  // A guard must also hold for the case as it will be, so that an answer given in this step cannot slip past it.
  const after = { ...caseContext, incident: decision.incident };
  const settled = settleCase(type, decision.incident);
  const ways = (Object.keys(fields).length ? offered : unbarred(offered, after, actor))
    .map((transition) => ({ transition, needs: needsOf(transition, after, settled) }))
    .sort(byEffort);
  const isMet = ({ needs }) => needs.fields.length === 0 && (note || !needs.note) && !needs.assignee && !needs.risk;
  const problems = { ...unmet(ways.find(isMet) ?? ways[0], type, settled, note), ...fields };
  if (Object.keys(problems).length) throw invalid(problems);
  return decision;
};
