import { send, sendSetting, SETTING, useServerList } from './server';

/** Every member, leavers included, as a source for List. */
export const useMemberList = () => useServerList('/members', { keep: SETTING });

export const changeMember = (id, changes) => sendSetting('patch', `/members/${id}`, changes);

export const issueResetCode = (id) => sendSetting('post', `/members/${id}/reset`);

export const usePendingInvites = () => useServerList('/invites');

export const createInvite = (invite) => send('post', '/invites', invite);

export const revokeInvite = (id) => send('post', `/invites/${id}/revoke`);
