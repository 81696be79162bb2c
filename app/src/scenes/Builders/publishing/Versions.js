import { formatDateTime } from '#rules/time/clock';
import LinkRow from '../../../components/LinkRow';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import Tag from '../../../components/Tag';
import { useMemberName } from '../../../recoil/organization';
import { useVersions } from '../../../recoil/versions';
import { deviceZone } from '../../../services/session/clock';
import withBuilder from '../withBuilder';

const Versions = ({ builder: { kind, id, value, published }, navigation }) => {
  const nameOf = useMemberName();
  const renderItem = ({ version, publishedBy, publishedAt }) => (
    <LinkRow
      label={`Version ${version}`}
      detail={[publishedBy && nameOf(publishedBy), formatDateTime(publishedAt, deviceZone())].filter(Boolean).join('\n')}
      onPress={() => navigation.push('Version', { id, version: String(version) })}>
      {version === published?.version && <Tag tone="primary" label="Newest" />}
    </LinkRow>
  );
  return (
    <Screen title="Versions" subtitle={value.name}>
      <List source={useVersions(kind, id)} keyExtractor={({ version }) => String(version)} renderItem={renderItem} />
    </Screen>
  );
};

export default withBuilder(Versions);
