/** Whether a member sees everybody's shifts, and not only their own. Whoever sees a shift may correct it and its entries. */
export const seesAllShifts = (member) => member.role === 'director';

/** Whether a member may read a shift and its entries. */
export const canReadShift = (shift, member) => shift.orgId === member.orgId && (seesAllShifts(member) || shift.memberId === member.id);
