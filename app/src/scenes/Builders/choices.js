import { KINDS } from '#rules/forms/kinds/index';
import { capitalize, listOf } from '#rules/text';
import { ROLES, SEVERITIES } from '#rules/vocabulary';

export const SEVERITY_CHOICES = SEVERITIES.map((value) => ({ value, label: capitalize(value) }));
export const ROLE_CHOICES = ROLES.map((value) => ({ value, label: `${capitalize(value)}s` }));

export const kindChoices = (kinds) => kinds.map((value) => ({ value, label: KINDS[value].name }));

/** Whose a question is, for a picker that offers those of several types. */
export const whoAsks = (owners) => `In ${listOf(owners.map(({ name }) => name))}`;
