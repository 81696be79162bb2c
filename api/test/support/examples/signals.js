// What comes in from other platforms, and the alerts that go out.
import { randomUUID as newId } from 'node:crypto';
import { EVERY_CASE_WORKER, EVERY_DIRECTOR, EVERY_MEMBER, ITS_AUTHOR, ITS_CASE_WORKERS, ITS_DIRECTORS, ITS_READERS } from './access.js';
import { ofCase } from './cases.js';

const MAPPING = { events: 'alarms', externalId: 'data.id', eventType: 'data.kind', occurredAt: 'at', siteName: 'place' };

const on = (kind, bodyOf) => async (s) => ({ path: [(await s.make[kind]()).id], body: bodyOf?.(s) });

export default {
  'GET /sources': { who: EVERY_DIRECTOR },
  'GET /sources/:id': { who: ITS_DIRECTORS, request: on('source') },
  'POST /sources': { who: EVERY_DIRECTOR, request: (s) => ({ body: { id: newId(), name: s.typed(), mapping: MAPPING } }) },
  'PATCH /sources/:id': { who: ITS_DIRECTORS, request: on('source', (s) => ({ name: s.typed(), mapping: MAPPING, active: false })) },
  'POST /sources/:id/rotate': { who: ITS_DIRECTORS, request: on('source', () => ({ id: newId() })) },

  // The source's secret opens it, and no member's token does.
  'POST /ingest/:sourceId': {
    who: { source: 200, signedOut: 401, leaver: 401, director: 401, investigator: 401, officer: 401, outsider: 401 },
    request: async (s, caller) => {
      const { id, secret } = await s.make.source();
      const event = { eventType: s.typed(), occurredAt: new Date().toISOString(), siteName: 'Main site', payload: { doors: [s.typed()] } };
      return { path: [id], ...(caller.isSource && { token: secret }), body: { externalId: s.typed(), ...event } };
    },
  },

  'GET /inbox': { who: EVERY_CASE_WORKER },
  'GET /events': { who: EVERY_CASE_WORKER, request: () => ({ query: { state: 'new' } }) },
  'GET /events/:id': { who: ITS_CASE_WORKERS, request: on('event') },
  'POST /events/:id/convert': { who: ITS_CASE_WORKERS, request: on('event', (s) => ({ id: newId(), typeId: s.form.id })) },
  'POST /events/:id/dismiss': { who: ITS_CASE_WORKERS, request: on('event', (s) => ({ id: newId(), reason: s.typed() })) },
  'POST /events/:id/return': {
    who: ITS_CASE_WORKERS,
    request: async (s) => {
      const { id } = await s.make.event();
      await s.director.post(`/events/${id}/dismiss`, { reason: s.typed() });
      return { path: [id], body: { id: newId() } };
    },
  },

  'GET /alerts': { who: EVERY_MEMBER, caller: 'director' },
  'GET /alerts/mail': { who: EVERY_MEMBER },
  'POST /alerts/test': { who: EVERY_MEMBER },
  'POST /alerts/:id/ack': { who: { ...ITS_AUTHOR, director: 200, officer: 404 }, request: on('alert', () => ({ id: newId() })) },
  'GET /incidents/:id/alerts': { who: ITS_READERS, request: ofCase, whole: true },
};
