import { useState } from 'react';
import HeaderTabs from '../../components/HeaderTabs';
import NewButton from '../../components/NewButton';
import Screen from '../../components/Screen';
import CodeSheet from './CodeSheet';
import InviteList from './InviteList';
import InviteSheet from './InviteSheet';
import MemberList from './MemberList';

const TABS = [
  { value: 'team', label: 'Team' },
  { value: 'invites', label: 'Pending invites' },
];

const Members = ({ navigation, route: { params } }) => {
  const tab = params?.tab === 'invites' ? 'invites' : 'team';
  const setTab = (chosen) => navigation.setParams({ tab: chosen });
  const [inviting, setInviting] = useState(false);
  const [invite, setInvite] = useState(null);
  const showInvite = (made) => {
    setInvite(made);
    setTab('invites');
  };
  return (
    <Screen title="Members" header={<HeaderTabs tabs={TABS} value={tab} onChange={setTab} />}>
      {tab === 'team' ? <MemberList /> : <InviteList onInvite={() => setInviting(true)} />}
      <NewButton label="Invite a member" onPress={() => setInviting(true)} />
      {inviting && <InviteSheet onInvited={showInvite} onClose={() => setInviting(false)} />}
      {invite && !inviting && (
        <CodeSheet title="Invite code" grant={invite} holder={invite.email} action="Accept an invite" onClose={() => setInvite(null)} />
      )}
    </Screen>
  );
};

export default Members;
