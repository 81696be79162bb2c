import { randomUUID as newId } from 'node:crypto';
import { announcing, makePhoto } from '../media.js';
import { EVERY_MEMBER, ITS_AUTHOR, ITS_CONTRIBUTORS, ITS_DIRECTORS, ITS_READERS } from './access.js';

export const ofCase = (s) => ({ path: [s.incident.id] });

const ofPhoto = (s) => ({ path: [s.photo.id] });
const filters = (s) => ({ query: { status: 'Open', typeId: s.form.id, siteId: s.site.id, severity: 'medium' } });
const onNewCase = (bodyOf) => async (s) => {
  const incident = await s.make.incident();
  return { path: [incident.id], body: { id: newId(), ...bodyOf(s, incident) } };
};

const WORKED = { ...ITS_READERS, officer: 403, formerAssignee: 403 };

export default {
  'GET /drafts': { who: EVERY_MEMBER },
  'PUT /incidents/:id': {
    who: { ...ITS_AUTHOR, outsider: 422 },
    request: async (s) => ({ path: [(await s.make.draft()).id], body: s.report(s.words.draft) }),
    creates: true,
  },
  'DELETE /incidents/:id': { who: ITS_AUTHOR, request: async (s) => ({ path: [(await s.make.draft()).id] }), again: 404 },
  'POST /incidents/:id/submit': {
    who: { ...EVERY_MEMBER, outsider: 422 },
    request: async (s) => ({ path: [newId()], body: s.report(s.typed(), { media: [announcing(await makePhoto())] }) }),
    creates: true,
    other: (s, { path }) => ({ path }),
  },

  'GET /incidents': { who: EVERY_MEMBER, request: filters },
  'GET /incidents.csv': { who: EVERY_MEMBER, request: filters, again: 'appends' },
  'GET /incidents/:id': { who: ITS_READERS, request: (s) => ({ ...ofCase(s), query: { asOf: new Date().toISOString() } }) },
  'GET /incidents/:id/audit': { who: ITS_READERS, request: (s) => ({ ...ofCase(s), query: { words: true } }) },
  'GET /incidents/:id/export': { who: ITS_READERS, request: ofCase, again: 'appends' },

  'POST /incidents/:id/transitions': {
    who: WORKED,
    request: onNewCase((s) => ({ from: 'Open', to: 'Investigating', answers: { details: s.typed() }, note: s.typed() })),
  },
  'POST /incidents/:id/assignments': { who: WORKED, request: onNewCase((s) => ({ assigneeId: s.investigator.id })) },
  'POST /incidents/:id/corrections': {
    who: { ...ITS_READERS, formerAssignee: 403 },
    request: onNewCase((s, { version }) => {
      const { title, location, occurredAt, siteId, persons } = s.report(s.typed());
      const changes = { title, location, occurredAt, siteId, persons, severity: 'high', answers: { details: title, loss: 3 } };
      return { baseVersion: version, changes, reason: s.typed(), follows: [] };
    }),
  },

  'GET /incidents/:id/notes': { who: ITS_READERS, request: ofCase },
  'POST /incidents/:id/notes': {
    who: ITS_CONTRIBUTORS,
    request: (s) => ({ ...ofCase(s), body: { id: newId(), text: s.typed(), amendsId: s.note.id } }),
  },
  'POST /incidents/:id/addenda': {
    // It takes a whole report's words, as twenty notes.
    longest: { text: 1_000_000 },
    who: ITS_CONTRIBUTORS,
    request: async (s) => ({
      path: [(await s.make.incident()).id],
      body: { id: newId(), text: s.typed(), severity: 'high', critical: false, media: [announcing(await makePhoto())] },
    }),
  },

  'GET /incidents/:id/media': { who: ITS_READERS, request: ofCase },
  'GET /incidents/:id/media/:mediaId': { who: ITS_AUTHOR, request: (s) => ({ path: [s.incident.id, s.photo.id] }) },
  'POST /incidents/:id/media/:mediaId/withdraw': {
    who: ITS_AUTHOR,
    request: async (s) => {
      const item = announcing(await makePhoto());
      return { path: [(await s.make.incident({ media: [item] })).id, item.id], body: { id: newId() } };
    },
  },
  'POST /incidents/:id/media': { who: ITS_CONTRIBUTORS, request: async (s) => ({ ...(await onNewCase(() => {})(s)), file: await makePhoto() }) },
  'GET /media/:id': { who: ITS_READERS, request: ofPhoto },
  'GET /media/:id/thumbnail': { who: ITS_READERS, request: ofPhoto },
  'POST /media/:id/seal': {
    who: ITS_DIRECTORS,
    request: async (s) => ({ path: [(await s.make.photo(await s.make.incident())).id], body: { id: newId(), reason: s.typed() } }),
  },
  'DELETE /media/:id': {
    who: ITS_AUTHOR,
    request: async (s) => ({ path: [(await s.make.photo(await s.make.draft())).id] }),
    again: 404,
  },
};
