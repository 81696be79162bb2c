import { enter } from '../services/session/signIn';
import { reloadShown, send, sendSetting } from './server';

export const signIn = (credentials) => enter('/auth/sign-in', credentials);

export const createOrganization = (values) => enter('/orgs', values);

export const renameOrganization = (values) => sendSetting('patch', '/organization', values);

export const previewInvite = (code) => send('post', '/invites/preview', { code });

export const acceptInvite = (values) => enter('/invites/accept', values);

export const requestResetCode = (email) => send('post', '/auth/reset', { email });

export const resetPassword = (values) => enter('/auth/reset/confirm', values);

export const changeProfile = (changes) => sendSetting('patch', '/me', changes);

export const changePassword = async (passwords) => {
  await enter('/me/password', passwords);
  reloadShown();
};
