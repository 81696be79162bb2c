export const ROLES = ['officer', 'investigator', 'director'];

/** The roles that see and work every case. */
export const CASE_ROLES = ['investigator', 'director'];

/** From the least severe to the most. */
export const SEVERITIES = ['low', 'medium', 'high', 'critical'];

export const RISK_LEVELS = ['low', 'moderate', 'high', 'extreme'];

export const PERSON_ROLES = ['victim', 'witness', 'suspect', 'reporter'];
