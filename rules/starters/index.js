import { emergency, facilityFault, injury } from './safety.js';
import { theft, unauthorizedAccess, workplaceViolence } from './security.js';

export { STARTER_WORKFLOW } from './workflow.js';

/** The types that a new organization starts with, each without its `workflowId`. */
export const STARTER_TYPES = [emergency, injury, theft, unauthorizedAccess, workplaceViolence, facilityFault];
