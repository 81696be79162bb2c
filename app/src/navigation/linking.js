import auth from '../scenes/Auth/feature';
import { screens } from './features';
import { tabs } from './tabs';

const pathsOf = (list) => Object.fromEntries(list.map(({ name, path }) => [name, path]));
const stackOf = ({ path }) => ({ path, initialRouteName: 'Home', screens: { Home: '', ...pathsOf(screens) } });

/** Gives every screen an address, so that Back and reload work in a browser. */
export const linkingFor = (signedIn) => ({
  prefixes: [],
  config: signedIn
    ? { path: 'app', screens: Object.fromEntries(tabs.map((tab) => [tab.name, stackOf(tab)])) }
    : { path: 'app', initialRouteName: 'SignIn', screens: pathsOf(auth.screens) },
});
