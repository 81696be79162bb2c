import { useState } from 'react';
import { formatAge } from '#rules/time/clock';
import EmptyState from '../../components/EmptyState';
import LinkRow from '../../components/LinkRow';
import List from '../../components/List';
import NewButton from '../../components/NewButton';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { useEventSources } from '../../recoil/eventSources';
import { now } from '../../services/session/clock';
import NameSheet from './NameSheet';
import SecretSheet from './SecretSheet';
import { statusOf } from './status';

const Sources = ({ navigation }) => {
  const sources = useEventSources();
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState(null);
  const open = ({ id }) => navigation.navigate('Source', { id });
  const finish = () => {
    setAdded(null);
    open(added);
  };
  const renderSource = (source) => (
    <LinkRow
      label={source.name}
      detail={source.lastAcceptedAt ? `Last event ${formatAge(source.lastAcceptedAt, now())}` : 'No events yet'}
      onPress={() => open(source)}>
      <Tag {...statusOf(source)} />
    </LinkRow>
  );
  const message = 'Add one for each platform that should send events to the inbox, such as access control, cameras or alarms.';
  return (
    <Screen title="Integrations">
      <List source={sources} renderItem={renderSource} empty={<EmptyState icon="power-plug-outline" title="No sources yet" message={message} />} />
      <NewButton label="New source" onPress={() => setAdding(true)} />
      {adding && <NameSheet onAdded={setAdded} onClose={() => setAdding(false)} />}
      {added && !adding && <SecretSheet source={added} onClose={finish} />}
    </Screen>
  );
};

export default Sources;
