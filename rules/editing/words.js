// How the builders, the review before publishing and the audit trail word the parts of a type or workflow.
import { describeCondition, nameQuestion } from '../conditions/describe.js';
import { capitalize, listOf } from '../text.js';
import { requiredQuestionsOf } from '../workflows/demands.js';
import { describeEffects, nameRoles } from './automations.js';

export const REQUIREMENT_NAMES = { note: 'a note', assignee: 'an assignee', risk: 'a risk assessment' };
export const EXCLUSION_NAMES = { reporter: 'the reporter', assignee: 'anyone ever assigned' };

/** An automation as a sentence. `context` is that of `describeCondition`, with `members`. */
export const describeAutomation = (automation, context) =>
  `${automation.when ? `When ${describeCondition(automation.when, context)}` : 'On every report'}: ${describeEffects(automation, context.members) || 'do nothing'}.`;

/** What a transition asks for before it can be taken, such as `"Root cause" and a note`; empty if nothing. */
export const describeNeeds = (transition, context) =>
  listOf([
    ...requiredQuestionsOf(transition).map((question) => nameQuestion(question, context)),
    ...(transition.requires ?? []).map((requirement) => REQUIREMENT_NAMES[requirement]),
  ]);

/** Who is kept from a transition so that a second person must take it; empty if nobody. */
export const describeExclusions = ({ notBy }) =>
  listOf(
    (notBy ?? []).map((who) => EXCLUSION_NAMES[who]),
    'or'
  );

/** A transition's policy in short sentences: who, when, and with what. */
export const describeTransition = (transition, context) => {
  const [needs, excluded] = [describeNeeds(transition, context), describeExclusions(transition)];
  return [
    `${capitalize(nameRoles(transition.roles) || 'nobody')}${excluded && `, but not ${excluded}`}.`,
    transition.when && `Only when ${describeCondition(transition.when, context)}.`,
    needs && `Needs ${needs}.`,
  ]
    .filter(Boolean)
    .join(' ');
};
