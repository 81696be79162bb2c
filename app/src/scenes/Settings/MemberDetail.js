import { isLastDirector } from '#rules/accounts/members';
import { formatDateTime } from '#rules/time/clock';
import EmptyState from '../../components/EmptyState';
import LabelledValue from '../../components/LabelledValue';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useMemberList } from '../../recoil/members';
import { useMember } from '../../recoil/session';
import { deviceZone } from '../../services/session/clock';
import MemberActions from './MemberActions';
import MemberRow from './MemberRow';

const MemberDetail = ({ route }) => {
  const self = useMember();
  const members = useMemberList();
  const member = members.items.find(({ id }) => id === route.params.id);
  if (!member) {
    const absent = <EmptyState icon="account-question-outline" title="No such member" message="Go back and choose one from the list." />;
    return <Screen title="Member">{members.loading || members.error ? <LoadState source={members} /> : absent}</Screen>;
  }
  const isSelf = member.id === self.id;
  return (
    <Screen title="Member">
      <ScrollBody onRefresh={members.refresh}>
        <MemberRow member={member} isSelf={isSelf} />
        <LabelledValue label="Joined" value={formatDateTime(member.createdAt, deviceZone())} />
        {isLastDirector(member, members.items) ? (
          <Notice title="You are the only director" message="Make someone else a director before you step down or leave." />
        ) : (
          <MemberActions member={member} isSelf={isSelf} />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default MemberDetail;
