// The other platforms that send events to the inbox.
import { send, useServerData, useServerList } from './server';

export const useEventSources = () => useServerList('/sources');

export const useEventSource = (id) => useServerData(`/sources/${id}`);

export const addEventSource = (source) => send('post', '/sources', source);

export const changeEventSource = (id, changes) => send('patch', `/sources/${id}`, changes);

export const replaceSecret = (id) => send('post', `/sources/${id}/rotate`);
