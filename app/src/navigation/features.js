// A feature lists its `screens`, each `{ name, path, component, roles? }`. It may add a `Watcher`, mounted once while a member is
// signed in, a `Banner` for the home screens, and an `InnerBanner` for all others.
import account from '../scenes/Account/feature';
import activity from '../scenes/Activity/feature';
import alerts from '../scenes/Alerts/feature';
import builders from '../scenes/Builders/feature';
import cases from '../scenes/Case/feature';
import costs from '../scenes/Costs/feature';
import dashboard from '../scenes/Dashboard/feature';
import events from '../scenes/Events/feature';
import history from '../scenes/History/feature';
import media from '../scenes/Media/feature';
import notFound from '../scenes/NotFound/feature';
import record from '../scenes/Record/feature';
import report from '../scenes/Report/feature';
import settings from '../scenes/Settings/feature';
import sync from '../scenes/Sync/feature';

export const features = [
  account,
  activity,
  alerts,
  builders,
  cases,
  costs,
  dashboard,
  events,
  history,
  media,
  notFound,
  record,
  report,
  settings,
  sync,
];

export const screensFor = (role) => features.flatMap(({ screens }) => screens).filter(({ roles }) => !roles || roles.includes(role));
