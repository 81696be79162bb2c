import { randomUUID } from 'node:crypto';
import { signInInput } from '#rules/accounts/inputs';
import { parse } from '#rules/input';
import { Problem } from '#rules/problem';

/** Members and their tokens, for one organization. `addStarters` sets up the rest of a new one. */
export const accountRoutes = (db, addStarters) => {
  const passwords = new Map();
  const invites = [];

  const issue = (member, session = { member }) => {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    db.accessTokens.set(accessToken, session);
    db.refreshTokens.set(refreshToken, { session, generation: session.generation ?? 0 });
    return { accessToken, refreshToken, member, organization: db.organization };
  };

  const join = ({ displayName, email, password, role }) => {
    const member = { id: randomUUID(), orgId: db.organization.id, displayName, email, role, active: true };
    db.members.push(member);
    passwords.set(member.id, password);
    return issue(member);
  };

  return {
    'POST /orgs': ({ body }) => {
      db.organization = { id: randomUUID(), name: body.name };
      addStarters(db, body.timeZone);
      return join({ ...body, role: 'director' });
    },
    'POST /auth/sign-in': ({ body }) => {
      const { email, password } = parse(signInInput, body);
      const member = db.members.find((candidate) => candidate.email === email && passwords.get(candidate.id) === password);
      if (!member) throw new Problem('signed_out', 'The e-mail address or the password is wrong.');
      if (!member.active) throw new Problem('signed_out', 'This account was deactivated. Ask your director.', { current: { memberId: member.id } });
      return issue(member);
    },
    // A token works until its successor has been used. Showing it after that ends the session.
    'POST /auth/refresh': ({ body }) => {
      const { session, generation } = db.refreshTokens.get(body.refreshToken) ?? {};
      if (session?.generation > generation + 1) session.ended = true;
      if (!session || session.ended || !session.member.active) throw new Problem('signed_out');
      session.generation = generation + 1;
      return issue(session.member, session);
    },
    'POST /auth/sign-out': ({ body }) => void Object.assign(db.refreshTokens.get(body.refreshToken)?.session ?? {}, { ended: true }),
    'POST /invites': ({ body }) => ({ code: invites.push(body) - 1 }),
    'POST /invites/accept': ({ body }) => join({ ...body, ...invites[body.code] }),
    'GET /me': ({ actor }) => ({ member: actor, organization: db.organization, notices: [] }),
    'GET /members': () => db.members,
    'PATCH /members/:id': ({ id, body }) =>
      Object.assign(
        db.members.find((member) => member.id === id),
        body
      ),
  };
};
