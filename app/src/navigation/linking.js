import { getStateFromPath } from '@react-navigation/native';
import auth from '../scenes/Auth/feature';
import { screensFor } from './features';
import { tabs } from './tabs';

const pathsOf = (list) => Object.fromEntries(list.map(({ name, path }) => [name, path]));

const SIGNED_OUT = { path: 'app', initialRouteName: 'SignIn', screens: pathsOf(auth.screens) };
const HOME = '/app/incidents';

const signedIn = (role) => {
  const screens = { Home: '', ...pathsOf(screensFor(role)) };
  return { path: 'app', screens: Object.fromEntries(tabs.map(({ name, path }) => [name, { path, initialRouteName: 'Home', screens }])) };
};

const isEntrance = (path) => /^\/app\/?(\?|$)/.test(path) || Boolean(getStateFromPath(path, SIGNED_OUT));

// A link that was opened before signing in is followed afterwards. The screen at which a member signs out is not such a link.
let awaited;
let anyoneSignedIn = false;

const readSignedOut = (path, config) => {
  if (!anyoneSignedIn && !isEntrance(path)) awaited = path;
  return getStateFromPath(path, config);
};

// The screens whose addresses lead up to the opened one go beneath it, so that after a reload Back still leads from a question to its form.
const withScreensBeneath = (state, paths) => {
  const [tab] = state.routes;
  const [home, opened] = tab.state?.routes ?? [];
  if (!opened) return state;
  const beneath = Object.entries(paths)
    .filter(([, path]) => paths[opened.name].startsWith(`${path}/`))
    .sort(([, a], [, b]) => a.length - b.length)
    .map(([name, path]) => ({ name, params: path.includes(':id') ? { id: opened.params.id } : undefined }));
  const routes = [home, ...beneath, opened];
  return { routes: [{ ...tab, state: { routes, index: routes.length - 1 } }] };
};

const readSignedIn = (path, config) => {
  const wanted = isEntrance(path) ? (awaited ?? HOME) : path;
  awaited = undefined;
  anyoneSignedIn = true;
  const state = getStateFromPath(wanted, config) ?? getStateFromPath(`${HOME}/not-found`, config);
  return withScreensBeneath(state, config.screens.Incidents.screens);
};

/** Gives every screen of a role an address, so that Back, reload and links work in a browser. Without a role, nobody is signed in. */
export const linkingFor = (role) =>
  role
    ? { prefixes: [], config: signedIn(role), getStateFromPath: readSignedIn }
    : { prefixes: [], config: SIGNED_OUT, getStateFromPath: readSignedOut };
