// How a workflow fits the types that use it. Each finding is `{ path, owners, sentence }`: a path in the workflow, and the types concerned.
import { describeCondition, nameQuestion } from '../conditions/describe.js';
import { compileForm } from '../forms/compile.js';
import { quote } from '../forms/values.js';
import { capitalize, listOf } from '../text.js';
import { deadEndsOf } from '../workflows/dead-ends.js';
import { appliesTo, isImpossibleFor, requiredQuestionsOf } from '../workflows/demands.js';
import { nameTypes, questionsOf } from '../workflows/questions.js';
import { testsIn } from './conditions.js';
import { nameTransition } from './workflow.js';

const NO_FORM = compileForm([]);

/** Why a case is stuck, given the indexes of the transitions in its way: `cannot meet the rule of the transition …: Towed is Yes`. */
export const describeObstacles = (workflow, [first, ...others], scope) => {
  const transition = workflow.transitions[first];
  const more = others.length > 0 ? '. The other ways out are shut too' : '';
  return `cannot meet the rule of ${nameTransition(transition)}: ${describeCondition(transition.when, scope)}${more}`;
};

// Of the dead ends that a new case can reach, the one to mend is that from which an impossible transition starts.
const deadEndToMend = (workflow, type) => {
  const entered = deadEndsOf(workflow, type).filter(({ isEntered }) => isEntered);
  return entered.find(({ status, transitions }) => transitions.some((index) => workflow.transitions[index].from === status));
};

const deadEnds = (workflow, types, scope) =>
  types.flatMap((type) => {
    const deadEnd = deadEndToMend(workflow, type);
    if (!deadEnd) return [];
    const why = describeObstacles(workflow, deadEnd.transitions, scope);
    const sentence = `Cases of ${quote(type.name)} could never be closed from ${quote(deadEnd.status)}. Their form ${why}. Change the rule, or add another way out.`;
    return { path: `statuses.${workflow.statuses.indexOf(deadEnd.status)}`, owners: [type], sentence };
  });

// A test inside `some` belongs to the types that the `some` names, so only the outermost ones are listed.
const guardedQuestionsOf = ({ when }) => {
  const tests = testsIn(when, NO_FORM).map(({ test }) => test);
  const inner = new Set(tests.flatMap(({ some, typeIds }) => (typeIds ? testsIn(some, NO_FORM) : [])).map(({ test }) => test));
  return tests.filter((test) => !inner.has(test));
};

const demandsOf = ({ transitions }) =>
  transitions.flatMap((transition, index) => [
    ...guardedQuestionsOf(transition).map((question) => ({ transition, question, path: `transitions.${index}.when` })),
    ...requiredQuestionsOf(transition).map((question) => ({ transition, question, path: `transitions.${index}.requiresFields` })),
  ]);

const unclearDemands = (workflow, types) => {
  const demands = demandsOf(workflow);
  const keys = new Set(demands.map(({ question }) => question.fieldKey));
  const questions = questionsOf(types, ({ key }) => keys.has(key));
  return demands.flatMap(({ transition, question, path }) => {
    const read = questions.filter(({ field, owners }) => field.key === question.fieldKey && owners.some((type) => appliesTo(question, type)));
    const name = capitalize(nameTransition(transition));
    if (!question.typeIds && new Set(read.map(({ field }) => field.label)).size > 1) {
      const readings = listOf(read.map(({ field, owners }) => `${quote(field.label)} in ${nameTypes(owners)}`));
      const sentence = `${name} reads ${readings} as one question. Pick it again to say which you mean.`;
      return { path, owners: read.flatMap(({ owners }) => owners), sentence };
    }
    const leftOut = read.flatMap(({ owners }) => owners).filter((type) => !appliesTo(question, type));
    if (leftOut.length === 0) return [];
    const sentence = `${name} does not look at ${quote(read[0].field.label)} in ${nameTypes(leftOut)}. Pick it again to include that.`;
    return { path, owners: leftOut, sentence };
  });
};

/** Where a workflow would leave cases of `types` with no way to close, or read another question than its director meant. */
export const fitWarningsOf = (workflow, types, scope) => [...deadEnds(workflow, types, scope), ...unclearDemands(workflow, types)];

/** Why a type's `edited` form should be published before the workflow, while its `published` one is in use; undefined if either order will do. */
export const publishFirstWarning = (workflow, { published, edited }, scope) => {
  const lead = `Publish your edits to ${quote(edited.name)} first. Reports filed before then`;
  const deadEnd = deadEndToMend(workflow, published);
  if (deadEnd && !deadEndToMend(workflow, edited)) {
    return `${lead} could never be closed from ${quote(deadEnd.status)}. Their form ${describeObstacles(workflow, deadEnd.transitions, scope)}.`;
  }
  const asks = (type, question) => appliesTo(question, type) && compileForm(type.fields).questions.has(question.fieldKey);
  const isNew = ({ transition, question }) =>
    asks(edited, question) && (!asks(published, question) || (isImpossibleFor(transition, published) && !isImpossibleFor(transition, edited)));
  const demand = demandsOf(workflow).find(isNew);
  return demand && `${lead} would lack what ${nameTransition(demand.transition)} needs of ${nameQuestion(demand.question, scope)}.`;
};
