import { Problem } from '../problem.js';

/** Whether a member can administer the organization now. */
export const directs = (member) => member.active && member.role === 'director';

/** Whether a member is the only one of `members` who can administer the organization. */
export const isLastDirector = (member, members) => directs(member) && !members.some((other) => other.id !== member.id && directs(other));

/** Throws if a change of `role` or `active` would leave the organization without a director. */
export const assertKeepsDirector = (member, change, members) => {
  const after = { role: change.role ?? member.role, active: change.active ?? member.active };
  if (!directs(after) && isLastDirector(member, members)) {
    throw new Problem('conflict', 'An organization needs an active director. Make someone else a director first.', { current: member });
  }
};
