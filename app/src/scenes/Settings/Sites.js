import { useState } from 'react';
import { formatTime } from '#rules/time/clock';
import LinkRow from '../../components/LinkRow';
import List from '../../components/List';
import NewButton from '../../components/NewButton';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { zoneInWords } from '../../components/ZoneField';
import { useSiteList } from '../../recoil/sites';
import { now } from '../../services/session/clock';
import SiteSheet from './SiteSheet';

const retiredLast = (a, b) => Boolean(a.archived) - Boolean(b.archived) || a.name.localeCompare(b.name);

const Sites = () => {
  const sites = useSiteList();
  const [editing, setEditing] = useState(null);
  const items = [...sites.items].sort(retiredLast);
  const renderSite = (site) => (
    <LinkRow
      icon="map-marker-outline"
      label={site.name}
      detail={`${zoneInWords(site.timeZone)} · ${formatTime(now(), site.timeZone)}`}
      onPress={() => setEditing(site)}>
      {Boolean(site.archived) && <Tag label="Retired" />}
    </LinkRow>
  );
  return (
    <Screen title="Sites">
      <List source={{ ...sites, items }} renderItem={renderSite} />
      <NewButton label="New site" onPress={() => setEditing({})} />
      {editing && <SiteSheet site={editing} sites={items} onClose={() => setEditing(null)} />}
    </Screen>
  );
};

export default Sites;
