import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import { byUrgency } from '#rules/alerts';
import { MAX_PAGE } from '#rules/input';
import { api } from '../services/session/api';
import { emitTestAlert, feedState, onAcknowledged, onAlert } from '../services/alerts/feed';
import { newAlerts, readinessState, takeLaunchingTap, tapState } from '../services/alerts/receiver';
import { RECENT, reloadShown, send, useServerData, useServerList, withCase } from './server';
import { useMember } from './session';

export { openBatterySettings } from '../services/alerts/notifications';
export { allowNotifications } from '../services/alerts/receiver';

const OPEN = { state: 'open', limit: MAX_PAGE };

const withOthers = (first, others) => [...first, ...others.filter(({ id }) => !first.some((alert) => alert.id === id))];

/** The critical alerts that a director has yet to acknowledge. They are asked for separately, so that no flood of lesser ones hides them. */
export const useCriticalAlerts = () => {
  const path = useMember()?.role === 'director' ? '/alerts' : null;
  return useServerData(path, { params: { ...OPEN, cause: 'critical' }, keep: RECENT }).data ?? [];
};

/** The alerts that the member has yet to acknowledge, most urgent first. */
export const useOpenAlerts = () => {
  const newest = useServerData('/alerts', { params: OPEN, keep: RECENT }).data ?? [];
  return byUrgency(withOthers(useCriticalAlerts(), newest));
};

/** The member's alerts as a source for List: the open ones by urgency, then the rest, newest first. */
export const useAlerts = () => {
  const source = useServerList('/alerts', { keep: RECENT });
  return { ...source, items: withOthers(useOpenAlerts(), source.items) };
};

/** Each time that a case raised alerts, newest first. */
export const useAlertRounds = ({ id, number }) => useServerData(number ? `/incidents/${id}/alerts` : null, { keep: withCase(id) }).data ?? [];

/** `{ state, byEmail, permission, background, batteryLimited }`: all that decides whether an alert reaches this device. */
export const useReception = () => ({ ...useRecoilValue(feedState), ...useRecoilValue(readinessState) });

/** How the e-mail of the member's latest alert fared, as `{ cause, outcome }`, on a server that sends any. */
export const useLatestAlertMail = (byEmail) => useServerData(byEmail ? '/alerts/mail' : null).data;

/** Never queued: an acknowledgement tells the reporter that someone knows now. */
export const acknowledgeAlert = (id) => send('post', `/alerts/${id}/ack`);

/** Has the server send one, or else shows the local version. Resolves to whether it came through the server. */
export const sendTestAlert = async () => {
  try {
    if (feedState.get().state === 'connected') return Boolean(await api.post('/alerts/test'));
  } catch (problem) {
    if (problem.code !== 'offline') throw problem;
  }
  emitTestAlert();
  return false;
};

/** Keeps the screens up to date, and calls `onTap({ incidentId? })` and `onNew(notification, wasShown)`, which must be stable. */
export const useAlertEvents = (onTap, onNew) =>
  useEffect(() => {
    const openTapped = (tap) => {
      if (!tap) return;
      tapState.set(null);
      onTap(tap);
    };
    const stops = [onAlert(reloadShown), onAcknowledged(reloadShown), newAlerts.subscribe(onNew), tapState.subscribe(openTapped)];
    openTapped(tapState.get());
    takeLaunchingTap();
    return () => stops.forEach((stop) => stop());
  }, [onTap, onNew]);
