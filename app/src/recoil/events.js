import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { sharedZone } from '#rules/events/sites';
import { deviceZone } from '../services/clock';
import { syncDrafts } from '../services/drafts/sync';
import { useSites } from './organization';
import { reloadShown, useServerData, useServerList } from './server';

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

export const useEvent = (id) => {
  useDraftsSent();
  return useServerData(`/events/${id}`);
};

/** Where an event happened, and the zone to show its times in. */
export const useEventPlace = ({ siteId, siteName }) => {
  const sites = useSites();
  const site = sites.find(({ id }) => id === siteId);
  return { place: site?.name ?? siteName, zone: site?.timeZone ?? sharedZone(sites) ?? deviceZone() };
};
