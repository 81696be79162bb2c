// What the builders hold against unpublished edits: the engine's checks, and those that need the organization's sites and members.
import { compileForm } from '../forms/compile.js';
import { checkType, typeInput } from '../forms/definition.js';
import { quote } from '../forms/values.js';
import { check } from '../input.js';
import { fold } from '../text.js';
import { checkWorkflow, warningsForWorkflow, workflowInput } from '../workflows/definition.js';
import { describeEffects } from './automations.js';
import { testsIn, valuesOf } from './conditions.js';
import { lostToWorkflow, rulesOfType, rulesOfWorkflow } from './dependents.js';

const NO_FORM = compileForm([]);

/** The ids of the sites that a condition names. */
export const sitesIn = (condition) =>
  testsIn(condition, NO_FORM).flatMap(({ test }) => (test.fieldKey === '$siteId' ? valuesOf(test).map((value) => fold(String(value))) : []));

const strangeSites = (rules, sites) =>
  Object.fromEntries(
    rules
      .filter(({ condition }) => sitesIn(condition).some((siteId) => !sites.some((site) => site.id === siteId)))
      .map(({ path }) => [path, 'This rule names a site that is not one of yours. Choose the site again.'])
  );

const nameProblem = (schema, { name }) => check(schema.pick({ name: true }), { name }).fields;

const automationWarnings = ({ automations }, members) =>
  automations.flatMap((automation, index) => {
    const assignee = members.find((member) => member.id === automation.assignTo);
    if (assignee?.active === false) return [[`automations.${index}.assignTo`, `${assignee.displayName} is deactivated, so nobody will be assigned.`]];
    return describeEffects(automation) ? [] : [[`automations.${index}`, `${quote(automation.name)} does nothing yet.`]];
  });

/** `{ problems, warnings }` of a type, each a sentence by path. Only problems stop it from being published. */
export const reviewType = (type, { published, workflow, sites, members }) => {
  const lost = published && workflow ? lostToWorkflow(published, type, workflow) : [];
  return {
    problems: {
      ...nameProblem(typeInput, type),
      ...(!workflow && { workflowId: 'Choose a workflow.' }),
      ...strangeSites(rulesOfType(type), sites),
      ...checkType(type),
    },
    warnings: Object.fromEntries([...automationWarnings(type, members), ...lost.map((sentence, index) => [`workflowId.${index}`, sentence])]),
  };
};

/** The same for a workflow. `types` are those that use it. */
export const reviewWorkflow = (workflow, { types, sites }) => ({
  problems: { ...nameProblem(workflowInput, workflow), ...strangeSites(rulesOfWorkflow(workflow), sites), ...checkWorkflow(workflow, types) },
  warnings: warningsForWorkflow(workflow, types),
});

/** The sentences about one part, such as `fields.2`, by the setting that each concerns. Those about fields inside it are left out. */
export const findingsAt = (findings, at) =>
  Object.fromEntries(
    Object.entries(findings)
      .filter(([path]) => `${path}.`.startsWith(`${at}.`) && !path.startsWith(`${at}.fields.`))
      .map(([path, sentence]) => [path.slice(at.length + 1).split('.')[0], sentence])
  );
