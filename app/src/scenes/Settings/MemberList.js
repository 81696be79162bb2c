import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { fold } from '#rules/text';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import TextField from '../../components/TextField';
import { useMemberList } from '../../recoil/members';
import { useMember } from '../../recoil/session';
import MemberRow from './MemberRow';

const SEARCH_FROM = 7;

const activeFirst = (a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName);

const MemberList = () => {
  const navigation = useNavigation();
  const self = useMember();
  const members = useMemberList();
  const [search, setSearch] = useState('');
  const items = members.items
    .filter(({ displayName, email, role }) => fold(`${displayName} ${email} ${role}`).includes(fold(search)))
    .sort(activeFirst);
  const searchField = (
    <TextField aria-label="Search members" placeholder="Search by name, e-mail or role" autoCorrect={false} value={search} onChange={setSearch} />
  );
  return (
    <List
      source={{ ...members, items }}
      header={members.items.length >= SEARCH_FROM && searchField}
      renderItem={(member) => (
        <MemberRow member={member} isSelf={member.id === self.id} onPress={() => navigation.navigate('Member', { id: member.id })} />
      )}
      empty={<EmptyState icon="magnify" title="Nobody matches" message="Try part of a name or an address." />}
    />
  );
};

export default MemberList;
