import { randomUUID as newId } from 'node:crypto';
import { NEW_PASSWORD, newAddress } from '../accounts.js';
import { PASSWORD } from '../organization.js';
import { ANYONE, EVERY_DIRECTOR, EVERY_MEMBER, ITS_DIRECTORS } from './access.js';

const signIn = ({ server, formerAssignee }) => server.anonymous.post('/auth/sign-in', { email: formerAssignee.email, password: PASSWORD });
const withRefreshToken = async (s) => ({ body: { refreshToken: (await signIn(s)).refreshToken } });

export default {
  'GET /healthz': { who: ANYONE },
  'POST /orgs': {
    who: ANYONE,
    request: (s) => ({ body: { id: newId(), name: s.typed(), displayName: s.typed(), email: newAddress(), password: PASSWORD, timeZone: 'UTC' } }),
  },
  'POST /auth/sign-in': { who: ANYONE, request: (s) => ({ body: { email: s.formerAssignee.email, password: PASSWORD } }) },
  'POST /auth/refresh': { who: ANYONE, request: withRefreshToken },
  'POST /auth/sign-out': { who: ANYONE, request: withRefreshToken },
  'POST /auth/reset': {
    who: ANYONE,
    request: (s) => ({ body: { email: s.colleague.email } }),
    settle: (s) => s.server.mailbox.next(s.colleague.email),
  },
  'POST /auth/reset/confirm': {
    who: ANYONE,
    request: async (s) => ({ body: { code: (await s.director.post(`/members/${s.colleague.id}/reset`)).code, password: NEW_PASSWORD } }),
    again: 422,
  },

  'GET /me': { who: EVERY_MEMBER },
  'PATCH /me': { who: EVERY_MEMBER, request: (s) => ({ body: { displayName: s.typed() } }) },
  'POST /me/password': {
    who: EVERY_MEMBER,
    // It signs its caller out, so a new member of the same role stands in.
    request: async (s, caller) => ({
      ...(caller.member?.active && { token: (await s.invite(caller.member.role)).token }),
      body: { currentPassword: PASSWORD, password: NEW_PASSWORD },
    }),
    again: 401,
  },

  'PATCH /organization': { who: EVERY_DIRECTOR, request: (s) => ({ body: { name: s.typed() } }) },

  'GET /invites': { who: EVERY_DIRECTOR },
  'POST /invites': { who: EVERY_DIRECTOR, request: () => ({ body: { id: newId(), email: newAddress(), role: 'investigator' } }) },
  'POST /invites/:id/revoke': { who: ITS_DIRECTORS, request: async (s) => ({ path: [(await s.make.invite()).id] }) },
  'POST /invites/preview': { who: ANYONE, request: async (s) => ({ body: { code: (await s.make.invite()).code } }) },
  'POST /invites/accept': {
    who: ANYONE,
    request: async (s) => ({ body: { id: newId(), code: (await s.make.invite()).code, displayName: s.typed(), password: PASSWORD } }),
  },

  'GET /members': { who: EVERY_MEMBER },
  'PATCH /members/:id': {
    who: ITS_DIRECTORS,
    request: async (s) => {
      await s.director.patch(`/members/${s.colleague.id}`, { role: 'officer', active: true });
      return { path: [s.colleague.id], body: { role: 'investigator', active: true } };
    },
  },
  'POST /members/:id/reset': {
    who: ITS_DIRECTORS,
    request: (s) => ({ path: [s.colleague.id], body: { id: newId() } }),
    other: async (s) => ({ path: [(await s.invite('officer')).id] }),
  },
};
