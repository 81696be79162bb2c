// Shows each alert once on this device. It follows the session and not the screens, which Android removes while the app lives on.
import { byUrgency, wordAlert } from '#rules/alerts';
import { countOf } from '#rules/text';
import { loadOrganization } from '../sync/organization';
import { currentAccount, sessionState } from '../session/session';
import { startSession } from '../session/signIn';
import { createSignal, sharedAtom } from '../state';
import { exclusively } from '../device/tabs';
import { onChanceToSync } from '../sync/triggers';
import { feedState, onAcknowledged, onAlert, onBeat, onChanged, reconnect, registerDevice } from './feed';
import * as notifications from './notifications';

const KEY = 'alerts/shown';
// More than the server sends at a time, so that two tabs never both show one.
const REMEMBERED = 1000;
// Android drops an app's notifications beyond a few dozen.
const SHOWN_SINGLY = 10;

/** Emits the notification for each alert that is new to this device, and whether the system showed it. */
export const newAlerts = createSignal();

/** `{ permission, background, batteryLimited }`, as `readReadiness` last gave them. */
export const readinessState = sharedAtom({ key: 'readiness', default: {} });

/** The notification that was tapped and has not been opened yet, as `{ incidentId? }`. */
export const tapState = sharedAtom({ key: 'tap', default: null });

const readShown = async ({ storage }) => (await storage.get(KEY)) ?? [];

const notificationsFor = (alerts) => {
  const singly = byUrgency(alerts).slice(0, SHOWN_SINGLY);
  const rest = alerts.length - singly.length;
  const summary = rest > 0 ? [{ id: 'more', title: countOf(rest, 'more alert'), body: 'Open the list to see them all.', data: {} }] : [];
  const dataOf = ({ cause, canOpen, incidentId }) => (canOpen ? { cause, incidentId } : { cause });
  const single = (alert) => ({ id: alert.id, ...wordAlert(alert), data: dataOf(alert) });
  // The most urgent comes last, and so ends up on top.
  return [...summary, ...singly.reverse().map(single)];
};

// Shown before it is noted: after a crash between the two, the same id replaces its own notification.
const present = (account, alerts) =>
  exclusively(KEY, async () => {
    const shown = await readShown(account);
    const fresh = alerts.filter(({ id }) => !shown.includes(id));
    for (const notification of notificationsFor(fresh)) {
      if (account !== currentAccount()) return;
      newAlerts.emit(notification, await notifications.show(notification).catch(() => false));
    }
    const ids = fresh.flatMap(({ id, local }) => (local ? [] : [id]));
    // On a full disk, an alert may show a second time.
    await account.storage.set(KEY, [...shown, ...ids].slice(-REMEMBERED)).catch(() => {});
  });

/** Starts or stops the background connection as the member's role and the permission require, and reads what the device allows. */
const reviewDevice = () =>
  exclusively('alerts/device', async () => {
    const { ready, member } = sessionState.get();
    // A service that Android refuses to start shows in the readiness.
    if (ready) await notifications.stayConnected(member?.role === 'director', feedState.get().state).catch(() => {});
    readinessState.set(await notifications.readReadiness());
  });

export const allowNotifications = () => notifications.askPermission().then(reviewDevice);

const receiveAs = (account) => {
  const stops = [
    onAlert((alerts) => present(account, alerts)),
    onAcknowledged(notifications.withdraw),
    onChanged((settings) => settings && loadOrganization()),
    onChanceToSync(reviewDevice),
    feedState.subscribe(reviewDevice),
    onBeat(() => notifications.putOffAlarm().catch(() => {})),
    registerDevice(async () => (await readShown(account)).pop()),
  ];
  notifications.prepare().then(reviewDevice);
  return () => {
    stops.forEach((stop) => stop());
    feedState.set({ state: 'connecting' });
    tapState.set(null);
    notifications.withdrawAll();
  };
};

// The app may have been killed, in which case this is all that runs.
const listenAgain = async () => {
  reconnect();
  await startSession();
  await reviewDevice();
};

/** Call once, as the app's code loads. */
export const startAlerts = () => {
  let account = null;
  let stop;
  sessionState.subscribe(() => {
    if (account !== currentAccount()) {
      stop?.();
      account = currentAccount();
      stop = account && receiveAs(account);
    }
    reviewDevice();
  });
  notifications.listen({ onTap: tapState.set, onAlarm: listenAgain, onChange: reviewDevice });
};

/** Picks up the notification that launched the app, if one did. */
export const takeLaunchingTap = async () => {
  const tap = await notifications.launchingTap();
  if (tap) tapState.set(tap);
};
