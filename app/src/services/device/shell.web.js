import { showMessage } from 'react-native-flash-message';
import { onChanceToSync } from '../sync/triggers';

// It is never forced: a reload would close a camera, or a sheet with typed text in it.
const offerReload = () =>
  showMessage({ message: 'A new version of SIMS is ready', description: 'Reload the page when it suits you.', type: 'info', duration: 10_000 });

/** Has the browser keep the app itself, so that it opens with no network, and look for a newer one whenever there may be. */
export const keepAppForOffline = () => {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  let { controller } = serviceWorker;
  serviceWorker.addEventListener('controllerchange', () => {
    if (controller) offerReload();
    ({ controller } = serviceWorker);
  });
  // A browser refuses this while it does not trust the server's certificate. The app then needs a network to open, and nothing else changes.
  serviceWorker.register('/app/sw.js').catch(() => {});
  onChanceToSync(() => serviceWorker.ready.then((registration) => registration.update()).catch(() => {}));
};
