// Starts the app's services afresh, as after a kill: memory is gone, while the disk, the keychain and the files remain.
import { plugIn } from './network';

const SERVICES = [
  'session/api',
  'sync/cache',
  'cases/writes',
  'session/clock',
  'session/http',
  'session/leaver',
  'sync/outbox',
  'sync/savedWrites',
  'session/session',
  'shifts/writes',
  'session/signIn',
  'sync/triggers',
  'sync/rewrites',
];
const DRAFTS = ['drafts/actions', 'drafts/savedDrafts', 'drafts/submit', 'drafts/sync'];
const MEDIA = ['media/files', 'media/intake', 'media/savedUploads', 'media/uploader'];

/** Stops the running copy dead: whatever it was in the middle of never finishes. */
export const kill = () => {
  global.mockPhone.run++;
  global.mockPhone.networkListeners.clear();
};

/** The exports of a new copy of the services, once it has read its saved sign-in. */
export const launch = async () => {
  kill();
  const app = {};
  jest.isolateModules(() => [...SERVICES, ...DRAFTS, ...MEDIA].forEach((name) => Object.assign(app, require(`../../src/services/${name}`))));
  plugIn(app.http);
  await app.startSession();
  return app;
};
