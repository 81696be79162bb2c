import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { countOf } from '#rules/text';
import { CASE_ROLES } from '#rules/vocabulary';
import EmptyState from '../../components/EmptyState';
import LinkRow from '../../components/LinkRow';
import List from '../../components/List';
import NewButton from '../../components/NewButton';
import Screen from '../../components/Screen';
import { useDraftCount } from '../../recoil/drafts';
import { useInboxCount } from '../../recoil/events';
import { useIncidentList } from '../../recoil/incidents';
import { useSession } from '../../recoil/session';
import useNow from '../../utils/useNow';
import useSettledValue from '../../utils/useSettledValue';
import ExportSheet from './ExportSheet';
import FilterBar, { FILTERS } from './FilterBar';
import FirstSteps from './FirstSteps';
import IncidentRow from './IncidentRow';
import SearchBox from './SearchBox';

const TYPING_PAUSE = 250;

const filtersIn = (given) => Object.fromEntries(FILTERS.map((name) => [name, given?.[name] || undefined]));

const IncidentList = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { member, organization } = useSession();
  const draftCount = useDraftCount();
  const inboxCount = useInboxCount();
  const now = useNow();
  // The filters are part of the address, so a reload or a bookmark keeps them.
  const chosen = useMemo(() => filtersIn(params), [params]);
  const setChosen = (next) => navigation.setParams(filtersIn(next));
  const [search, setSearch] = useState('');
  const [exporting, setExporting] = useState(false);
  const q = useSettledValue(search.trim(), TYPING_PAUSE);
  const filters = useMemo(() => Object.fromEntries(Object.entries({ ...chosen, q }).filter(([, value]) => value)), [chosen, q]);
  const source = useIncidentList(filters);
  const filtered = Object.keys(filters).length > 0;

  const newIncident = () => navigation.navigate('TypePicker');
  const openDrafts = () => navigation.navigate('Drafts');
  const open = ({ id, number, refused }) => navigation.navigate(refused && !number ? 'Report' : 'Case', { id });
  const clear = () => {
    setChosen({});
    setSearch('');
  };

  const actions = [
    CASE_ROLES.includes(member?.role) && {
      icon: 'inbox-arrow-down-outline',
      label: 'Inbox',
      count: inboxCount,
      onPress: () => navigation.navigate('Inbox'),
    },
    { icon: 'file-edit-outline', label: 'Drafts', onPress: openDrafts },
    { icon: 'tray-arrow-up', label: 'Export', onPress: () => setExporting(true) },
  ];
  const header = (
    <>
      <SearchBox value={search} onChange={setSearch} />
      <FilterBar value={chosen} onChange={setChosen} />
    </>
  );
  const drafts = draftCount > 0 && !filtered && (
    <LinkRow icon="file-edit-outline" label={countOf(draftCount, 'draft')} detail="Private to you until submitted" onPress={openDrafts} />
  );
  const empty = filtered ? (
    <EmptyState
      icon="text-search"
      title="Nothing matches"
      message="Try other words or fewer filters."
      action={{ label: 'Clear search and filters', onPress: clear }}
    />
  ) : (
    <>
      <EmptyState
        icon="shield-check-outline"
        title="No incidents yet"
        message={CASE_ROLES.includes(member?.role) ? 'Every report that is filed appears here.' : 'What you report or are assigned appears here.'}
        action={{ label: 'New', icon: 'plus', onPress: newIncident }}
      />
      {member?.role === 'director' && <FirstSteps />}
    </>
  );

  return (
    <Screen title="Incidents" subtitle={organization?.name} actions={actions} header={header}>
      <List
        key={JSON.stringify(filters)}
        source={source}
        header={drafts}
        empty={empty}
        keyboardDismissMode="on-drag"
        renderItem={(incident) => <IncidentRow incident={incident} now={now} onPress={() => open(incident)} />}
      />
      <NewButton label="New incident" onPress={newIncident} />
      {exporting && <ExportSheet filters={filters} onClose={() => setExporting(false)} />}
    </Screen>
  );
};

export default IncidentList;
