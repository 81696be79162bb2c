import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { sharedZone } from '#rules/inbox/sites';
import { CASE_ROLES } from '#rules/vocabulary';
import { deviceZone } from '../services/session/clock';
import { syncDrafts } from '../services/drafts/sync';
import { useSites } from './organization';
import { reloadShown, send, useServerData, useServerList } from './server';
import { useMember } from './session';

// A draft deleted on this device frees its event only once the server has heard of it.
const useDraftsSent = () =>
  useFocusEffect(
    useCallback(() => {
      syncDrafts({ pull: false }).then(reloadShown);
    }, [])
  );

/** The events in one state, without their payloads, as a source for List. */
export const useInbox = (state) => {
  useDraftsSent();
  return useServerList('/events', { params: { state, payloads: false } });
};

/** How many new events wait, for those who have an inbox. */
export const useInboxCount = () => useServerData(CASE_ROLES.includes(useMember()?.role) ? '/inbox' : null).data?.new ?? 0;

export const useExternalEvent = (id) => {
  useDraftsSent();
  return useServerData(`/events/${id}`);
};

/** `step` is convert, dismiss or return. Converting gives the new draft. */
export const handleExternalEvent = (id, step, body) => send('post', `/events/${id}/${step}`, body);

/** Where an event happened, and the zone to show its times in. */
export const useEventPlace = ({ siteId, siteName }) => {
  const sites = useSites();
  const site = sites.find(({ id }) => id === siteId);
  return { place: site?.name ?? siteName, zone: site?.timeZone ?? sharedZone(sites) ?? deviceZone() };
};
