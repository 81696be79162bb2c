// What the builders hold against unpublished edits: the engine's checks, and those that need the organization's sites and members.
import { compileForm } from '../forms/compile.js';
import { checkType, nameTakenProblem, typeInput } from '../forms/definition.js';
import { quote } from '../forms/values.js';
import { check } from '../input.js';
import { fold } from '../text.js';
import { checkWorkflow, warningsForWorkflow, workflowInput } from '../workflows/definition.js';
import { scopeOfTypes } from '../workflows/questions.js';
import { describeEffects } from './automations.js';
import { testsIn, valuesOf } from './conditions.js';
import { lostToWorkflow, rulesOfType, rulesOfWorkflow } from './dependents.js';
import { fitWarningsOf, publishFirstWarning } from './fit.js';

const NO_FORM = compileForm([]);

/** The ids of the sites that a condition names. */
export const sitesIn = (condition) =>
  testsIn(condition, NO_FORM).flatMap(({ test }) => (test.fieldKey === '$siteId' ? valuesOf(test).map((value) => fold(String(value))) : []));

const unknownSites = (rules, sites) =>
  Object.fromEntries(
    rules
      .filter(({ condition }) => sitesIn(condition).some((siteId) => !sites.some((site) => site.id === siteId)))
      .map(({ path }) => [path, 'This rule names a site that is not one of yours. Choose the site again.'])
  );

const nameProblem = (schema, { name }, published, others) => {
  const taken = nameTakenProblem(name, published?.name, others);
  return taken ? { name: taken } : check(schema.pick({ name: true }), { name }).fields;
};

const automationWarnings = ({ automations }, members) =>
  automations.flatMap((automation, index) => {
    const assignee = members.find((member) => member.id === automation.assignTo);
    if (assignee?.active === false) return [[`automations.${index}.assignTo`, `${assignee.displayName} is deactivated, so nobody will be assigned.`]];
    return describeEffects(automation) ? [] : [[`automations.${index}`, `${quote(automation.name)} does nothing yet.`]];
  });

const workflowWarnings = (type, { published, workflow, others, sites, removed }) => {
  const users = [type, ...others.filter(({ workflowId }) => workflowId === type.workflowId)];
  const scope = scopeOfTypes(users, { types: [type, ...others], removed, sites });
  const fitWarnings = fitWarningsOf(workflow, users, scope).filter(({ owners }) => owners.includes(type));
  const sentences = [...fitWarnings.map(({ sentence }) => sentence), ...(published ? lostToWorkflow(published, type, workflow) : [])];
  return [...new Set(sentences)].map((sentence, index) => [`workflowId.${index}`, sentence]);
};

/**
 * `{ problems, warnings }` of a type, each a sentence by path. Only problems stop it from being published. `others` are the
 * organization's other types as they are in use, and `removed` this type's removed questions.
 */
export const reviewType = (type, { published, workflow, sites, members, others = [], removed = [] }) => ({
  problems: {
    ...nameProblem(typeInput, type, published, others),
    ...(!workflow && { workflowId: 'Choose a workflow.' }),
    ...unknownSites(rulesOfType(type), sites),
    ...checkType(type, { removed }),
  },
  warnings: Object.fromEntries([
    ...(workflow ? workflowWarnings(type, { published, workflow, others, sites, removed }) : []),
    ...automationWarnings(type, members),
  ]),
});

// Reports are filed on a type's published version, whatever its director has edited since.
const orderWarnings = (workflow, types, typesInUse, scope) =>
  typesInUse.flatMap((published) => {
    const edited = types.find(({ id }) => id === published.id);
    const sentence = edited && publishFirstWarning(workflow, { published, edited }, scope);
    return sentence ? [[`types.${published.id}`, sentence]] : [];
  });

/**
 * The same for a workflow. `types` are those that use it, with their unpublished edits, and `typesInUse` those that use it as
 * published. `others` are the other workflows, and `scope` is from `scopeOfTypes`.
 */
export const reviewWorkflow = (workflow, { published, types, typesInUse = [], others = [], scope }) => {
  const leaving = typesInUse.filter((type) => !types.some(({ id }) => id === type.id));
  const fitWarnings = fitWarningsOf(workflow, [...types, ...leaving], scope);
  const sentencesAt = (path) => new Set(fitWarnings.filter((warning) => warning.path === path).map(({ sentence }) => sentence));
  const byPath = fitWarnings.map(({ path }) => [path, [...sentencesAt(path)].join(' ')]);
  const urgent = Object.fromEntries([...orderWarnings(workflow, types, typesInUse, scope), ...byPath]);
  const lesser = Object.entries(warningsForWorkflow(workflow, types, scope)).filter(([path]) => !urgent[path]);
  return {
    problems: {
      ...nameProblem(workflowInput, workflow, published, others),
      ...unknownSites(rulesOfWorkflow(workflow), scope.sites),
      ...checkWorkflow(workflow, types),
    },
    warnings: { ...urgent, ...Object.fromEntries(lesser) },
  };
};

/** The sentences about one part, such as `fields.2`, by the setting that each concerns. Those about fields inside it are left out. */
export const findingsAt = (findings, at) =>
  Object.fromEntries(
    Object.entries(findings)
      .filter(([path]) => `${path}.`.startsWith(`${at}.`) && !path.startsWith(`${at}.fields.`))
      .map(([path, sentence]) => [path.slice(at.length + 1).split('.')[0], sentence])
  );
