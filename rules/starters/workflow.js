import { CASE_ROLES, ROLES } from '../vocabulary.js';

const move = (from, to, label, more) => ({ from, to, label, roles: CASE_ROLES, requiresFields: [], ...more });

const needsNote = { requires: ['note'] };

/** Routine cases close in one step. One that is sent for review needs a director who neither reported nor worked it. */
export const STARTER_WORKFLOW = {
  name: 'Standard',
  statuses: ['Open', 'Investigating', 'On hold', 'In review', 'Closed'],
  closedStatuses: ['Closed'],
  dueHours: { Open: 24, Investigating: 168, 'In review': 72 },
  transitions: [
    move('Open', 'Investigating', 'Start investigation'),
    move('Open', 'Closed', 'Close'),
    move('Investigating', 'Closed', 'Close'),
    move('Investigating', 'In review', 'Send for review', needsNote),
    move('Investigating', 'On hold', 'Put on hold', needsNote),
    move('On hold', 'Investigating', 'Resume', { roles: ROLES }),
    move('In review', 'Closed', 'Approve and close', { roles: ['director'], notBy: ['reporter', 'assignee'] }),
    move('In review', 'Investigating', 'Send back', needsNote),
    move('Closed', 'Open', 'Reopen', needsNote),
  ],
};
