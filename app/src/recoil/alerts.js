import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import { MAX_PAGE } from '#rules/input';
import { api } from '../services/api';
import { emitTestAlert, feedStore, onAcknowledged, onAlert } from '../services/alerts/feed';
import { newAlerts, readinessStore, takeLaunchingTap, tapStore } from '../services/alerts/receiver';
import { atomOfStore } from './mirror';
import { reloadShown, send, useServerData, useServerList } from './server';

export { openBatterySettings } from '../services/alerts/notifications';
export { allowNotifications } from '../services/alerts/receiver';

const feedState = atomOfStore('alert feed', feedStore);
const readinessState = atomOfStore('alert readiness', readinessStore);

export const useAlerts = () => useServerList('/alerts', { keep: true });

/** The newest of the member's alerts that still need acknowledging. */
export const useOpenAlerts = () => useServerData('/alerts', { params: { state: 'open', limit: MAX_PAGE }, keep: true }).data ?? [];

/** Each time that a case raised alerts, newest first. */
export const useAlertRounds = ({ id, number }) => useServerData(number ? `/incidents/${id}/alerts` : null, { keep: true }).data ?? [];

/** `{ state, byEmail, permission, background, batteryLimited }`: all that decides whether an alert reaches this device. */
export const useReception = () => ({ ...useRecoilValue(feedState), ...useRecoilValue(readinessState) });

/** Never queued: an acknowledgement tells the reporter that someone knows now. */
export const acknowledgeAlert = (id) => send('POST', `/alerts/${id}/ack`);

/** Has the server send one, or else shows the local version. Resolves to whether it came through the server. */
export const sendTestAlert = async () => {
  try {
    if (feedStore.get().state === 'connected') return Boolean(await api.post('/alerts/test'));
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
      tapStore.set(null);
      onTap(tap);
    };
    const stops = [onAlert(reloadShown), onAcknowledged(reloadShown), newAlerts.subscribe(onNew), tapStore.subscribe(openTapped)];
    openTapped(tapStore.get());
    takeLaunchingTap();
    return () => stops.forEach((stop) => stop());
  }, [onTap, onNew]);
