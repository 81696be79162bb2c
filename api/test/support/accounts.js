import { randomUUID } from 'node:crypto';
import { PASSWORD } from './organization.js';
import { eventually } from './record.js';

export const CODE = /[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}/;
export const NEW_PASSWORD = 'south door by day';

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

export const newOrganization = (changes) => ({ name: 'Mill', displayName: 'Mia', email: newAddress(), password: PASSWORD, ...changes });

/** The calls that need no sign-in. Each returns the whole reply. */
export const doorOf = (server) => {
  const post = (path, body, options) => server.anonymous.send('post', path, body, options);
  return {
    createOrganization: (body, options) => post('/orgs', body, options),
    signIn: (email, password = PASSWORD, options = undefined) => post('/auth/sign-in', { email, password }, options),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }),
    accept: (code, changes) => post('/invites/accept', { code, displayName: 'Noor', password: PASSWORD, ...changes }),
    askReset: (email) => post('/auth/reset', { email }),
    reset: (code, password = NEW_PASSWORD) => post('/auth/reset/confirm', { code, password }),
  };
};

/** The statuses that a sign-in's access token and refresh token get now. */
export const statusOfTokens = async (server, { accessToken, refreshToken }) => [
  (await server.client(accessToken).send('get', '/me')).status,
  (await doorOf(server).refresh(refreshToken)).status,
];

/** The next set-up link that a server prints, as a URL. It is taken out of the server's `output`. */
export const nextSetupLink = async (server) => {
  const [link] = await eventually(() => server.output.match(/https:\S+setupCode=\S+/));
  server.output = server.output.replace(link, '');
  return new URL(link);
};
