import { randomUUID as newId } from 'node:crypto';
import { EVERY_MEMBER, ITS_AUTHOR, ITS_CASE_WORKERS, ITS_CONTRIBUTORS, ITS_READERS } from './access.js';
import { ofCase } from './cases.js';

const now = () => new Date().toISOString();
const onCase = (bodyOf) => (s) => ({ ...ofCase(s), body: { id: newId(), ...bodyOf(s) } });
const voiding = (kind) => async (s) => ({ path: [s.incident.id, (await s.make[kind](s.incident)).id], body: { id: newId(), reason: s.typed() } });
const onEntry = (bodyOf) => async (s) => ({ path: [s.shift.id, (await s.make.activity(s.shift)).id], body: { id: newId(), ...bodyOf(s) } });

const SHIFT_READERS = { ...ITS_AUTHOR, director: 200 };

export default {
  'GET /incidents/:id/time': { who: ITS_READERS, request: ofCase },
  'POST /incidents/:id/time': { who: ITS_CONTRIBUTORS, request: onCase((s) => ({ minutes: 45, category: s.typed(), startedAt: now() })) },
  'POST /incidents/:id/time/:entryId/void': { who: ITS_READERS, request: voiding('time') },

  'GET /incidents/:id/expenses': { who: ITS_READERS, request: ofCase },
  'POST /incidents/:id/expenses': {
    who: ITS_CONTRIBUTORS,
    request: onCase((s) => ({ amount: '120.00', currency: 'USD', category: s.typed(), date: '2026-01-05', receiptMediaId: s.photo.id })),
  },
  'POST /incidents/:id/expenses/:entryId/void': { who: ITS_READERS, request: voiding('expense') },

  'GET /incidents/:id/risk': { who: ITS_READERS, request: ofCase },
  'POST /incidents/:id/risk': { who: ITS_CASE_WORKERS, request: onCase((s) => ({ likelihood: 4, impact: 4, mitigation: s.typed() })) },

  'GET /shifts': { who: EVERY_MEMBER, request: (s) => ({ query: { memberId: s.officer.id, from: '2020-01-01T00:00:00Z', to: now() } }) },
  'POST /shifts': {
    who: { ...EVERY_MEMBER, outsider: 422 },
    request: async (s, caller) => {
      await s.make.offDuty(caller);
      return { body: { id: newId(), siteId: s.site.id, start: now() } };
    },
  },
  'POST /shifts/:id/end': {
    who: SHIFT_READERS,
    request: async (s) => ({ path: [(await s.make.shift()).id], body: { id: newId(), end: now(), reason: s.typed() } }),
  },
  'POST /shifts/:id/corrections': {
    who: SHIFT_READERS,
    request: async (s) => {
      const { id, start } = await s.make.shift();
      const changes = { start: new Date(Date.parse(start) - 600_000).toISOString(), siteId: s.site.id };
      return { path: [id], body: { id: newId(), changes, was: { start }, reason: s.typed() } };
    },
  },
  'POST /shifts/:id/void': {
    who: SHIFT_READERS,
    request: async (s) => ({ path: [(await s.make.shift()).id], body: { id: newId(), reason: s.typed() } }),
  },
  'POST /shifts/:id/activity/:entryId/corrections': {
    who: SHIFT_READERS,
    request: onEntry((s) => ({ changes: { kind: 'post', note: s.typed() }, was: { kind: 'patrol' }, reason: s.typed() })),
  },
  'POST /shifts/:id/activity/:entryId/void': { who: SHIFT_READERS, request: onEntry((s) => ({ reason: s.typed() })) },
  'POST /shifts/:id/activity/:entryId/link': { who: SHIFT_READERS, request: onEntry((s) => ({ incidentId: s.incident.id })) },
  'GET /shifts/:id/activity': { who: SHIFT_READERS, request: (s) => ({ path: [s.shift.id] }) },
  'POST /shifts/:id/activity': {
    who: { ...ITS_AUTHOR, director: 403 },
    request: (s) => ({
      path: [s.shift.id],
      body: { id: newId(), kind: 'alarm', start: s.shift.start, end: s.shift.start, note: s.typed(), incidentId: s.incident.id },
    }),
  },
};
