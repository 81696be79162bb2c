import { capitalize, listOf } from '../text.js';
import { patch, replaceAt } from './lists.js';

/** A type with one more automation, which does nothing yet. */
export const addAutomation = (type, name) => ({ ...type, automations: [...type.automations, { name, when: null }] });

/** Changes an automation's settings. */
export const editAutomation = (type, index, changes) => ({
  ...type,
  automations: replaceAt(type.automations, index, patch(type.automations[index], changes, ['name', 'when'])),
});

/** A type without one automation. */
export const removeAutomation = (type, index) => ({ ...type, automations: replaceAt(type.automations, index) });

/** "officers and directors". */
export const nameRoles = (roles) => listOf(roles.map((role) => `${role}s`));

/** What an automation does, such as "raise the severity to High and alert directors"; empty if nothing. */
export const describeEffects = ({ severityAtLeast, assignTo, alertRoles, requiresMedia }, members = []) =>
  listOf(
    [
      severityAtLeast && `raise the severity to ${capitalize(severityAtLeast)}`,
      assignTo && `assign to ${members.find((member) => member.id === assignTo)?.displayName ?? 'a member'}`,
      alertRoles?.length > 0 && `alert ${nameRoles(alertRoles)}`,
      requiresMedia && 'require a photo or video',
    ].filter(Boolean)
  );
