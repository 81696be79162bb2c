import { canRead } from '../cases/access.js';
import { settleCase } from '../cases/form.js';
import { compileForm } from '../forms/compile.js';
import { isAnswered, own } from '../forms/values.js';

/** Why a transition that lists this member's role is still closed to them, or undefined. */
export const barrier = (transition, { incident, riskLevel }, actor, settled) => {
  if (transition.notBy?.includes('reporter') && incident.reporterId === actor.id) return 'You reported this case, so a second person must do this.';
  if (transition.notBy?.includes('assignee') && (incident.assigneeId === actor.id || incident.pastAssigneeIds.includes(actor.id))) {
    return 'This case has been assigned to you, so a second person must do this.';
  }
  if (transition.when && !settled.holds(transition.when, { severity: incident.severity, riskLevel })) {
    return `This case does not meet the conditions for moving to ${transition.to}.`;
  }
  return undefined;
};

// A key that only repeats have is needed in each of their rows.
const pathsOf = (form, key, answers) => {
  const node = form.top.byKey.get(key);
  if (node) return node.field.kind === 'section' ? [] : [[key, own(answers, key)]];
  return form.nodes
    .filter((inner) => inner.key === key && inner.field.kind !== 'section')
    .flatMap(({ repeat }) => [own(answers, repeat.key)].flat().map((row, index) => [`${repeat.key}.${index}.${key}`, own(row, key)]));
};

// Many transitions may require one key, and a key in a repeat is slow to look for.
const gapsFound = new WeakMap();

/** The paths of the answers that a transition requires and the case lacks. Hidden fields, and those not in its form, are skipped. */
export const missingAnswers = (transition, type, settled) => {
  const gaps = gapsFound.get(settled) ?? gapsFound.set(settled, new Map()).get(settled);
  const find = (key) =>
    pathsOf(compileForm(type.fields), key, settled.answers).flatMap(([path, value]) => (settled.isShown(path) && !isAnswered(value) ? [path] : []));
  return (transition.requiresFields ?? []).flatMap((key) => gaps.get(key) ?? gaps.set(key, find(key)).get(key));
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

/** The transitions out of a case's status that list this member's role. */
export const transitionsFor = ({ incident, workflow }, actor) =>
  workflow.transitions.filter((transition) => transition.from === incident.status && transition.roles.includes(actor.role));

/** The moves open to a member on a case, as `{ to, label, needs }`. Where several transitions lead to one status, the least demanding is offered. */
export const actionsFor = (file, actor) => {
  if (!canRead(file.incident, actor)) return [];
  const settled = settleCase(file.type, file.incident);
  const open = transitionsFor(file, actor)
    .filter((transition) => !barrier(transition, file, actor, settled))
    .map((transition) => ({ to: transition.to, label: transition.label || transition.to, needs: needsOf(transition, file, settled) }));
  return [...new Set(open.map((action) => action.to))].map((to) => open.filter((action) => action.to === to).sort(byEffort)[0]);
};
