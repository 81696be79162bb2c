import { randomUUID as newId } from 'node:crypto';
import { EVERY_DIRECTOR, EVERY_MEMBER } from './access.js';

export default {
  'GET /audit': {
    who: EVERY_DIRECTOR,
    request: (s) => ({ query: { entity: 'incident', actorId: s.officer.id, from: '2020-01-01', to: '2099-12-31', words: true } }),
  },
  'GET /record/key': { who: EVERY_MEMBER },
  'GET /record/checkpoint': { who: EVERY_MEMBER },
  'GET /record/consistency': { who: EVERY_MEMBER, request: () => ({ query: { from: 3, to: 7 } }) },
  'GET /record/inclusion': { who: EVERY_MEMBER, request: () => ({ query: { seq: 3, size: 7 } }) },
  'GET /record/breaks': { who: EVERY_MEMBER, request: () => ({ query: { size: 7 } }), whole: true },
  'GET /record/entries': { who: EVERY_DIRECTOR, request: () => ({ query: { from: 0 } }), again: 'appends' },
  'GET /record/status': { who: EVERY_MEMBER },
  'POST /record/checks': { who: EVERY_MEMBER },
  'POST /record/acknowledgements': {
    who: { ...EVERY_DIRECTOR, outsider: 422 },
    request: async (s) => ({ body: { id: newId(), reason: s.typed(), checkpoint: (await s.director.get('/record/checkpoint')).checkpoint } }),
  },
};
