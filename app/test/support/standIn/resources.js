import { randomUUID } from 'node:crypto';
import { parse, reasonInput } from '#rules/input';
import { Problem } from '#rules/problem';
import {
  activityCorrectionInput,
  activityInput,
  activityLinkInput,
  decideActivity,
  decideActivityCorrection,
  decideActivityLink,
} from '#rules/resources/activity';
import { decideVoid, standing } from '#rules/resources/amend';
import { canVoid, checkExpenseDate, decideWorkedAt, expenseInput, timeEntryInput } from '#rules/resources/costs';
import { rateRisk, riskAfter, riskInput } from '#rules/resources/risk';
import {
  decideShiftCorrection,
  decideShiftEnd,
  decideShiftStart,
  decideShiftVoid,
  seesAllShifts,
  shiftAlreadyOpen,
  shiftCorrectionInput,
  shiftEndInput,
  shiftInput,
} from '#rules/resources/shifts';
import { timeMade } from '#rules/resources/times';
import { CASE_ROLES } from '#rules/vocabulary';
import { found, pageOf } from './lists';

export const riskOf = (db, id) => db.risk.filter(({ incidentId }) => incidentId === id).reduce(riskAfter, { riskLevel: null, riskAssessedAt: null });

/** Time, expenses, risk and shifts. `tools` are the case routes' own helpers. */
export const resourceRoutes = (db, { incidentToAddTo, of, once }) => {
  const adding = (list, input, complete) => (request) => {
    const entry = parse(input, { id: randomUUID(), ...request.body });
    once(entry.id, request, () => db[list].push({ ...entry, ...complete(request, entry) }));
    return db[list].find(({ id }) => id === entry.id);
  };

  const onCase = (list, input, complete) => ({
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
      Object.assign(entry, decideVoid(entry, actor, { reason }, now));
    });
    return entry;
  };

  const assess = ({ actor, device, now }, assessment) => {
    if (!CASE_ROLES.includes(actor.role)) throw new Problem('refused');
    return { ...rateRisk(assessment), assessedBy: actor.id, assessedAt: timeMade(device, now) };
  };

  const clockAt = ({ siteId }, { now, device }) => ({ now, madeAt: device?.madeAt, zone: db.sites.find(({ id }) => id === siteId).timeZone });
  const clockOfCase = (request) => clockAt(incidentToAddTo(request), request);

  const shiftsOf = (actor) => db.shifts.filter(({ memberId }) => memberId === actor.id || seesAllShifts(actor));
  const around = ({ id, ids, actor }) => {
    const shift = found(shiftsOf(actor).find((stored) => stored.id === id));
    const entries = db.activity.filter(({ shiftId }) => shiftId === id);
    const later = standing(db.shifts).filter(({ memberId, start }) => memberId === shift.memberId && start > shift.start);
    return {
      shift,
      entries,
      entry: ids[1] && found(entries.find((entry) => entry.id === ids[1])),
      nextStart: later.map(({ start }) => start).sort()[0],
    };
  };

  const changing = (input, decide) => (request) => {
    const place = around(request);
    const row = place.entry ?? place.shift;
    const body = parse(input, { id: randomUUID(), ...request.body });
    once(body.id, request, () => Object.assign(row, decide(place, request.actor, body, clockAt(place.shift, request))));
    return row;
  };

  return {
    ...onCase('time', timeEntryInput, (request, entry) => ({ workedAt: decideWorkedAt(entry, clockOfCase(request)) })),
    ...onCase('expenses', expenseInput, (request, expense) => checkExpenseDate(expense, clockOfCase(request))),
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
    'POST /shifts': adding('shifts', shiftInput, (request, shift) => {
      if (db.shifts.some(({ memberId, end }) => memberId === request.actor.id && !end)) throw shiftAlreadyOpen();
      return decideShiftStart(request.actor, shift, clockAt(shift, request));
    }),
    'POST /shifts/:id/end': changing(shiftEndInput, decideShiftEnd),
    'POST /shifts/:id/corrections': changing(shiftCorrectionInput, decideShiftCorrection),
    'POST /shifts/:id/void': changing(reasonInput, decideShiftVoid),
    'GET /shifts/:id/activity': (request) => pageOf(around(request).entries, request.query),
    'POST /shifts/:id/activity': adding('activity', activityInput, (request, asked) => {
      const place = around(request);
      const { entry, extension } = decideActivity(place, request.actor, asked, clockAt(place.shift, request));
      Object.assign(place.shift, extension);
      return { ...entry, shiftId: request.id };
    }),
    'POST /shifts/:id/activity/:id/corrections': changing(activityCorrectionInput, decideActivityCorrection),
    'POST /shifts/:id/activity/:id/void': changing(reasonInput, ({ entry }, actor, body, { now }) => decideVoid(entry, actor, body, now)),
    'POST /shifts/:id/activity/:id/link': changing(activityLinkInput, ({ entry }, actor, body) => {
      if (body.incidentId) incidentToAddTo({ id: body.incidentId, actor });
      return decideActivityLink(entry, body);
    }),
  };
};
