import { randomUUID } from 'node:crypto';

export const PASSWORD = 'north gate at night';

const NAMES = { director: 'Dana Director', investigator: 'Ivo Investigator', officer: 'Olu Officer' };
const newEmail = (role) => `${role}-${randomUUID().slice(0, 8)}@example.com`;
const signedIn = (server, email, session) => ({ ...server.client(session.accessToken), ...session, id: session.member.id, email });

/**
 * A new organization, made through the API. `director`, and each member that `invite(role)` adds, is a client with the sign-in's
 * reply, `id` and `email`. `type` is a form with no required question, and `file(member, content)` submits a report of it.
 */
export const createOrganization = async (server, { name = 'Harbour Works', timeZone = 'Europe/Berlin' } = {}) => {
  const email = newEmail('director');
  const session = await server.anonymous.post('/orgs', { name, displayName: NAMES.director, email, password: PASSWORD, timeZone });
  const director = signedIn(server, email, session);
  const [[site], [workflow]] = await Promise.all([director.get('/sites'), director.get('/workflows')]);
  const fields = [{ key: 'details', label: 'Details', kind: 'text', options: [], required: false, showIf: null }];
  const type = await director.post('/types', { name: 'General', defaultSeverity: 'low', workflowId: workflow.id, fields });

  const invite = async (role, displayName = NAMES[role]) => {
    const address = newEmail(role);
    const { code } = await director.post('/invites', { email: address, role });
    return signedIn(server, address, await server.anonymous.post('/invites/accept', { code, displayName, password: PASSWORD }));
  };
  const report = (content) => ({
    typeId: type.id,
    siteId: site.id,
    title: 'Door forced',
    location: 'Gate 3',
    occurredAt: new Date(Date.now() - 60_000).toISOString(),
    answers: {},
    persons: [],
    ...content,
  });
  const file = (member, content) => member.post(`/incidents/${randomUUID()}/submit`, report(content));
  return { id: session.organization.id, director, site, workflow, type, invite, report, file };
};
