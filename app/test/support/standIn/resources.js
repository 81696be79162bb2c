import { randomUUID } from 'node:crypto';
import { parse, reasonInput } from '#rules/input';
import { Problem } from '#rules/problem';
import { canVoid, expenseInput, timeEntryInput } from '#rules/resources/costs';
import { rateRisk, riskInput } from '#rules/resources/risk';
import { activityInput, checkActivity, checkShiftEnd, seesAllShifts, shiftAlreadyOpen, shiftInput } from '#rules/resources/shifts';
import { CASE_ROLES } from '#rules/vocabulary';
import { found, pageOf } from './lists';

/** Time, expenses, risk and shifts. `tools` are the case routes' own helpers. */
export const resourceRoutes = (db, { incidentToAddTo, of, once }) => {
  const adding = (list, input, complete) => (request) => {
    const entry = parse(input, { id: randomUUID(), ...request.body });
    once(entry.id, request, () => db[list].push({ ...entry, ...complete(request, entry) }));
    return db[list].find(({ id }) => id === entry.id);
  };

  const onCase = (list, input, complete = () => ({})) => ({
    [`GET /incidents/:id/${list}`]: (request) => pageOf(of(db[list], request), request.query),
    [`POST /incidents/:id/${list}`]: adding(list, input, (request, entry) => ({
      ...complete(request, entry),
      incidentId: incidentToAddTo(request).id,
      memberId: request.actor.id,
      createdAt: request.now,
    })),
  });

  const voiding = (list) => (request) => {
    const { actor, ids, body, now } = request;
    const { id = randomUUID(), reason } = parse(reasonInput, body);
    const entry = found(of(db[list], request).find((stored) => stored.id === ids[1]));
    once(id, request, () => {
      if (!canVoid(entry, actor)) throw new Problem('refused');
      if (entry.voidedAt) throw new Problem('conflict', 'This was voided already.', { current: entry });
      Object.assign(entry, { voidedAt: now, voidedBy: actor.id, voidReason: reason });
    });
    return entry;
  };

  const assess = ({ actor, now }, assessment) => {
    if (!CASE_ROLES.includes(actor.role)) throw new Problem('refused');
    return { ...rateRisk(assessment), assessedBy: actor.id, assessedAt: now };
  };

  const shiftsOf = (actor) => db.shifts.filter(({ memberId }) => memberId === actor.id || seesAllShifts(actor));
  const shiftFor = ({ id, actor }) => found(shiftsOf(actor).find((shift) => shift.id === id));
  const entriesOf = (shift) => db.activity.filter(({ shiftId }) => shiftId === shift.id);
  const clockOf = (shift, { now }) => ({ now, zone: db.sites.find(({ id }) => id === shift.siteId).timeZone });

  return {
    ...onCase('time', timeEntryInput),
    ...onCase('expenses', expenseInput),
    ...onCase('risk', riskInput, assess),
    'POST /incidents/:id/time/:id/void': voiding('time'),
    'POST /incidents/:id/expenses/:id/void': voiding('expenses'),
    'GET /shifts': ({ actor, query }) =>
      pageOf(
        shiftsOf(actor)
          .filter(({ memberId, end }) => memberId === (query.memberId ?? memberId) && !(query.open && end))
          .reverse(),
        query
      ),
    'POST /shifts': adding('shifts', shiftInput, ({ actor, now }, { start }) => {
      if (db.shifts.some(({ memberId, end }) => memberId === actor.id && !end)) throw shiftAlreadyOpen();
      return { memberId: actor.id, start: start ?? now, end: null };
    }),
    'POST /shifts/:id/end': (request) => {
      const shift = shiftFor(request);
      const end = shift.end ?? request.body.end ?? request.now;
      checkShiftEnd(shift, entriesOf(shift), end, clockOf(shift, request));
      return Object.assign(shift, { end });
    },
    'GET /shifts/:id/activity': (request) => pageOf(entriesOf(shiftFor(request)), request.query),
    'POST /shifts/:id/activity': adding('activity', activityInput, (request, entry) => {
      checkActivity(shiftFor(request), entry, clockOf(shiftFor(request), request));
      return { shiftId: request.id };
    }),
  };
};
