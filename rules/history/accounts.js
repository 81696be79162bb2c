import { quote } from '../forms/values.js';

const firstOf = (sentences) => {
  const [sentence, ...details] = sentences.filter(Boolean);
  return { sentence, details };
};

const memberUpdate = ({ before, after }, { subject: { displayName } }) =>
  firstOf([
    'displayName' in after && `${before.displayName} renamed to ${after.displayName}`,
    'active' in after && `${displayName} ${after.active ? 'reactivated' : 'deactivated'}`,
    'role' in after && `Role of ${displayName} changed from ${before.role} to ${after.role}`,
  ]);

const siteUpdate = ({ before, after }, { subject: { name } }) =>
  firstOf([
    'name' in after && `Site ${quote(before.name)} renamed to ${quote(after.name)}`,
    'archived' in after && `Site ${quote(name)} ${after.archived ? 'retired' : 'brought back into use'}`,
    'timeZone' in after && `Time zone of ${quote(name)} changed from ${before.timeZone} to ${after.timeZone}`,
  ]);

const resetIssue = ({ after: { memberId, via } }, { nameOf }) => ({
  sentence: `Password reset code ${via === 'email' ? 'e-mailed to' : 'issued for'} ${nameOf(memberId)}`,
  who: { email: 'Someone who was not signed in', operator: "The server's operator" }[via],
});

export default {
  organization: {
    label: 'Organization',
    noun: 'Organization',
    icon: 'domain',
    actions: {
      create: ({ after }) => `Organization ${quote(after.name)} created`,
      update: ({ before, after }) => `Organization ${quote(before.name)} renamed to ${quote(after.name)}`,
    },
  },
  member: {
    label: 'Members',
    noun: 'Member',
    icon: 'account-outline',
    actions: { create: ({ after }) => ({ sentence: `${after.displayName} joined as ${after.role}`, details: [after.email] }), update: memberUpdate },
  },
  invite: {
    label: 'Invites',
    noun: 'Invite',
    icon: 'email-outline',
    actions: {
      create: ({ after }) => `${after.email} invited as ${after.role}`,
      use: (_event, { subject }) => `Invite for ${subject.email} accepted`,
      revoke: (_event, { subject }) => `Invite for ${subject.email} revoked`,
    },
  },
  reset: {
    label: 'Password resets',
    noun: 'Password reset',
    icon: 'lock-reset',
    actions: {
      issue: resetIssue,
      use: (_event, { subject, nameOf }) => `Password of ${nameOf(subject.memberId)} set with a reset code`,
      revoke: (_event, { subject, nameOf }) => `Password reset code for ${nameOf(subject.memberId)} cancelled`,
    },
  },
  password: {
    label: 'Password changes',
    noun: 'Password',
    icon: 'key-outline',
    actions: { change: ({ after }, { nameOf }) => `Password of ${nameOf(after.memberId)} changed` },
  },
  site: {
    label: 'Sites',
    noun: 'Site',
    icon: 'map-marker-outline',
    actions: { create: ({ after }) => `Site ${quote(after.name)} added, in the time zone ${after.timeZone}`, update: siteUpdate },
  },
};
