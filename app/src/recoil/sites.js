import { send, useServerList } from './server';

/** Every site, retired ones included, as a source for List. */
export const useSiteList = () => useServerList('/sites', { keep: true });

export const addSite = (site) => send('post', '/sites', site);

export const changeSite = (id, changes) => send('put', `/sites/${id}`, changes);
