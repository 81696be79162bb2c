import { canRead } from '../access/cases.js';
import { settleCase } from '../cases/form.js';
import { compileForm } from '../forms/compile.js';
import { isAnswered, own } from '../forms/values.js';
import { listOf } from '../text.js';
import { guardFor, isImpossibleFor, requiredKeysFor } from './demands.js';

/** Why a transition that lists this member's role is still closed to them, or undefined. */
export const whyBarred = (transition, { incident, type, riskLevel }, actor, settled) => {
  if (transition.notBy?.includes('reporter') && incident.reporterId === actor.id) return 'You reported this case, so a second person must do this.';
  if (transition.notBy?.includes('assignee') && (incident.assigneeId === actor.id || incident.pastAssigneeIds.includes(actor.id))) {
    return 'This case has been assigned to you, so a second person must do this.';
  }
  if (!transition.when || settled.holds(guardFor(transition, type), { severity: incident.severity, riskLevel })) return undefined;
  if (!isImpossibleFor(transition, type)) return `This case does not meet the conditions for moving to ${transition.to}.`;
  return `This case's form does not ask what the rule for moving to ${transition.to} looks at. A director can change the workflow and move the case to it.`;
};

// A key that only repeats have is needed in each of their rows.
const pathsOf = (form, key, answers) => {
  const node = form.top.byKey.get(key);
  if (node) return node.kind.hasAnswer ? [[key, own(answers, key)]] : [];
  return form.nodes
    .filter((inner) => inner.key === key && inner.kind.hasAnswer)
    .flatMap(({ repeat }) => [own(answers, repeat.key)].flat().map((row, index) => [`${repeat.key}.${index}.${key}`, own(row, key)]));
};

// Many transitions may require one key, and a key in a repeat is slow to look for.
const missingByKey = new WeakMap();

/** The paths of the answers that a transition requires and the case lacks. Hidden fields, and those not in its form, are skipped. */
export const missingAnswers = (transition, type, settled) => {
  if (!missingByKey.has(settled)) missingByKey.set(settled, new Map());
  const missing = missingByKey.get(settled);
  const isMissing = ([path, value]) => settled.isShown(path) && !isAnswered(value);
  return requiredKeysFor(transition, type).flatMap((key) => {
    if (!missing.has(key)) missing.set(key, pathsOf(compileForm(type.fields), key, settled.answers).filter(isMissing));
    return missing.get(key).map(([path]) => path);
  });
};

/** What a transition still needs: `{ fields, note, assignee, risk }`. `fields` holds top-level keys. */
export const needsOf = (transition, { incident, type, riskLevel }, settled) => {
  const requires = (what) => transition.requires?.includes(what) ?? false;
  return {
    fields: [...new Set(missingAnswers(transition, type, settled).map((path) => path.split('.')[0]))],
    note: requires('note'),
    assignee: requires('assignee') && !incident.assigneeId,
    risk: requires('risk') && !riskLevel,
  };
};

/** Orders `{ needs }` from the least demanding. An assignee or an assessment weighs most, since it cannot be given in the same step. */
export const byEffort = (a, b) => {
  const effort = ({ needs }) => needs.fields.length + needs.note + 10_000 * (needs.assignee + needs.risk);
  return effort(a) - effort(b);
};

/** The words on a transition's button. */
export const labelOf = (transition) => transition.label || transition.to;

const exitsOf = ({ incident, workflow }) => workflow.transitions.filter((transition) => transition.from === incident.status);

/** The transitions out of a case's status that list this member's role. */
export const transitionsFor = (caseContext, actor) => exitsOf(caseContext).filter((transition) => transition.roles.includes(actor.role));

/** Whether more than one button leads from a case's status to another. */
export const hasSeveralButtonsTo = (caseContext, to) =>
  new Set(
    exitsOf(caseContext)
      .filter((transition) => transition.to === to)
      .map(labelOf)
  ).size > 1;

// Transitions to one status under the same words cannot be told apart by whoever presses them, so they are one button.
const buttonsOf = (caseContext, actor) => {
  if (!canRead(caseContext.incident, actor)) return [];
  const settled = settleCase(caseContext.type, caseContext.incident);
  const buttons = new Map();
  for (const transition of exitsOf(caseContext)) {
    const button = { to: transition.to, label: labelOf(transition) };
    const name = JSON.stringify(button);
    if (!buttons.has(name)) buttons.set(name, { ...button, roles: [], open: [], barred: [] });
    const { roles, open, barred } = buttons.get(name);
    roles.push(...transition.roles);
    if (!transition.roles.includes(actor.role)) continue;
    const reason = whyBarred(transition, caseContext, actor, settled);
    if (reason) barred.push({ reason, when: transition.when ?? null });
    else open.push({ needs: needsOf(transition, caseContext, settled) });
  }
  return [...buttons.values()];
};

const offer = ({ to, label, open }) => ({ to, label, needs: open.sort(byEffort)[0].needs });

const explain = ({ to, label, roles, barred }) => {
  const forOthers = { reason: `This is for ${listOf([...new Set(roles)].map((role) => `${role}s`))}.`, when: null };
  return { to, label, forRole: barred.length > 0, ...(barred[0] ?? forOthers) };
};

/**
 * The ways out of a case's status, for one member. Each of `actions` is `{ to, label, needs }`: of the transitions behind one button,
 * the least demanding. Each of `blockedActions` is `{ to, label, forRole, reason, when }`, where `forRole` says that it lists their role.
 */
export const stepsFor = (caseContext, actor) => {
  const buttons = buttonsOf(caseContext, actor);
  const isOpen = ({ open }) => open.length > 0;
  return { actions: buttons.filter(isOpen).map(offer), blockedActions: buttons.filter((button) => !isOpen(button)).map(explain) };
};

/** The moves open to a member on a case. */
export const actionsFor = (caseContext, actor) => stepsFor(caseContext, actor).actions;
