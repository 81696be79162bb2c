// What a transition demands of one type's form. Types share a workflow, and one key may be a different question in each,
// so a demand can name the types whose question it means. In any other type that question counts as not asked.
import { fixedOutcome } from '../conditions/outcome.js';
import { mapTests } from '../conditions/shape.js';
import { compileForm } from '../forms/compile.js';
import { own } from '../forms/values.js';

/** Whether `{ fieldKey, typeIds }` means the question that has this key in a type. */
export const appliesTo = ({ typeIds }, type) => !typeIds || typeIds.includes(type.id);

/** The answers that a transition requires, each as `{ fieldKey, typeIds }`. */
export const requiredQuestionsOf = ({ requiresFields, requiresFieldsOf }) =>
  (requiresFields ?? []).map((fieldKey) => ({ fieldKey, typeIds: own(requiresFieldsOf, fieldKey) }));

/** The keys that a transition requires of a type. */
export const requiredKeysFor = (transition, type) =>
  requiredQuestionsOf(transition)
    .filter((question) => appliesTo(question, type))
    .map(({ fieldKey }) => fieldKey);

// No field's key can hold a full stop.
const NOT_ASKED = '.';

/** A transition's guard as it reads a type's form. */
export const guardFor = ({ when }, type) => mapTests(when, (test) => (appliesTo(test, type) ? test : { ...test, fieldKey: NOT_ASKED }));

/** Whether no answers to a type's form could ever meet a transition's guard. */
export const isImpossibleFor = (transition, type) =>
  Boolean(transition.when) && fixedOutcome(guardFor(transition, type), compileForm(type.fields)) === false;
