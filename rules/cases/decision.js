// A decision is `{ incident, steps, alerts }`. Every step raises the version by one, so replaying the steps rebuilds the case.
import { isSame } from '../forms/values.js';

/** A decision that has changed nothing yet. */
export const begin = (incident) => ({ incident, steps: [], alerts: [] });

/** The decision with one more step. It records the keys that differ, and those in `always` even if they do not. */
export const addStep = (decision, action, changes, { reason = null, always = [] } = {}) => {
  const { incident } = decision;
  const next = { ...incident, ...changes, version: incident.version + 1 };
  const keys = [...Object.keys(changes).filter((key) => always.includes(key) || !isSame(incident[key], next[key])), 'version'];
  const pick = (source) => Object.fromEntries(keys.map((key) => [key, source[key] ?? null]));
  const alerts = incident.severity !== 'critical' && next.severity === 'critical' ? [criticalAlert()] : [];
  return {
    incident: next,
    steps: [...decision.steps, { action, before: pick(incident), after: pick(next), reason }],
    alerts: [...decision.alerts, ...alerts],
  };
};

/** The alert that directors get when a case is filed as critical or becomes so. */
export const criticalAlert = () => ({ cause: 'critical', roles: ['director'] });

/** The changes that give a case to a member, or to nobody. */
export const assignedTo = (incident, assigneeId) => ({
  assigneeId,
  pastAssigneeIds: assigneeId ? [...new Set([...incident.pastAssigneeIds, assigneeId])] : incident.pastAssigneeIds,
});
