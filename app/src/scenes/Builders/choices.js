import { KIND_NAMES } from '#rules/editing/words';
import { capitalize, listOf } from '#rules/text';
import { ROLES, SEVERITIES } from '#rules/vocabulary';

export const SEVERITY_CHOICES = SEVERITIES.map((value) => ({ value, label: capitalize(value) }));
export const ROLE_CHOICES = ROLES.map((value) => ({ value, label: `${capitalize(value)}s` }));

export const kindChoices = (kinds) => kinds.map((value) => ({ value, label: KIND_NAMES[value] }));

/** Whose a question is, for a picker that offers those of several types. */
export const whoAsks = (owners) => `In ${listOf(owners.map(({ name }) => name))}`;

export const KIND_ICONS = {
  text: 'text',
  number: 'numeric',
  choice: 'radiobox-marked',
  multi: 'checkbox-multiple-marked-outline',
  yesno: 'toggle-switch-outline',
  date: 'calendar-outline',
  person: 'account-outline',
  section: 'folder-outline',
  repeat: 'repeat',
};
