import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import { useSession } from '../../recoil/session';
import SignOut from '../Account/SignOut';
import MemberRow from './MemberRow';
import OrganizationSheet from './OrganizationSheet';

const GROUPS = [
  {
    title: 'This device',
    links: [
      { to: 'Sync', icon: 'cloud-sync-outline', label: 'Sync', detail: 'What is waiting to be sent' },
      { to: 'Alerts', icon: 'bell-outline', label: 'Alerts', detail: 'Your alerts, and whether they reach you here' },
    ],
  },
  {
    title: 'Organization',
    links: [
      { to: 'Members', icon: 'account-multiple-outline', label: 'Members', detail: 'Roles, invites and reset codes' },
      { to: 'Sites', icon: 'map-marker-outline', label: 'Sites', detail: 'Places and their time zones' },
      { to: 'Types', icon: 'clipboard-text-outline', label: 'Incident types', detail: 'Forms, rules and automations' },
      { to: 'Workflows', icon: 'source-branch', label: 'Workflows', detail: 'Statuses, and who may move a case' },
      { to: 'Sources', icon: 'power-plug-outline', label: 'Integrations', detail: 'Events from other platforms' },
    ],
  },
  {
    title: 'Proof',
    links: [
      { to: 'Record', icon: 'shield-check-outline', label: 'Record', detail: 'Check that nothing was altered' },
      { to: 'AuditTrail', icon: 'history', label: 'Audit trail', detail: 'Who changed what, and when' },
    ],
  },
];

const SettingsHome = ({ navigation }) => {
  const { member, organization } = useSession();
  // The stack holds only the screens that this role may open, so each feature's own `roles` decide what is listed.
  const open = useNavigationState((state) => state.routeNames);
  const groups = GROUPS.map((group) => ({ ...group, links: group.links.filter(({ to }) => open.includes(to)) })).filter(
    ({ links }) => links.length > 0
  );
  const [renaming, setRenaming] = useState(false);
  const rename = { icon: 'pencil-outline', label: 'Rename the organization', caption: 'Rename', onPress: () => setRenaming(true) };
  return (
    <Screen title="Settings" subtitle={organization.name} actions={member.role === 'director' ? [rename] : []}>
      <ScrollBody gap={24}>
        <MemberRow member={member} aria-label={`Account: ${member.displayName}`} onPress={() => navigation.navigate('Account')} />
        {groups.map(({ title, links }) => (
          <Section key={title} title={title}>
            {links.map(({ to, ...link }) => (
              <LinkRow key={to} {...link} onPress={() => navigation.navigate(to)} />
            ))}
          </Section>
        ))}
        <SignOut />
      </ScrollBody>
      {renaming && <OrganizationSheet organization={organization} onClose={() => setRenaming(false)} />}
    </Screen>
  );
};

export default SettingsHome;
