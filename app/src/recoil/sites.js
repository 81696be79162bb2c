import { sendSetting, SETTING, useServerList } from './server';

/** Every site, retired ones included, as a source for List. */
export const useSiteList = () => useServerList('/sites', { keep: SETTING });

export const addSite = (site) => sendSetting('post', '/sites', site);

export const changeSite = (id, changes) => sendSetting('put', `/sites/${id}`, changes);
