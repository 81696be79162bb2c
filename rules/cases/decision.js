// A decision is `{ incident, steps, alerts }`. Every step raises the version by one, so replaying the steps rebuilds the case.
import { isSame, own } from '../forms/values.js';

export const CORRECTABLE = ['title', 'severity', 'siteId', 'location', 'occurredAt', 'persons'];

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

/** The fields that some changes would move, as `[path, present value]`; `changes.answers` is the whole new map. */
export const movedFields = (incident, changes) => {
  const moved = CORRECTABLE.filter((key) => key in changes && !isSame(incident[key], changes[key])).map((key) => [key, incident[key]]);
  if (!changes.answers) return moved;
  const keys = Object.keys({ ...incident.answers, ...changes.answers }).filter(
    (key) => !isSame(own(incident.answers, key), own(changes.answers, key))
  );
  return [...moved, ...keys.map((key) => [`answers.${key}`, own(incident.answers, key)])];
};

/** The changes together with the `revisions` that they cause in the next step. A correction keeps the value that it first replaced. */
export const withRevisions = (incident, changes, { writeId, corrected }) => {
  const revisions = { ...incident.revisions };
  for (const [path, value] of movedFields(incident, changes)) {
    const earlier = revisions[path];
    const history = earlier?.corrected ? earlier : { corrected, ...(corrected && { original: value ?? null }) };
    revisions[path] = { ...history, version: incident.version + 1, writeId: writeId ?? null };
  }
  return { ...changes, revisions };
};

/** The changes that give a case to a member, or to nobody. */
export const assignedTo = (incident, assigneeId) => ({
  assigneeId,
  pastAssigneeIds: assigneeId ? [...new Set([...incident.pastAssigneeIds, assigneeId])] : incident.pastAssigneeIds,
});
