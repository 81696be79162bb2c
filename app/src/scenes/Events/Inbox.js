import { EVENT_STATES } from '#rules/inbox/inputs';
import { capitalize } from '#rules/text';
import EmptyState from '../../components/EmptyState';
import HeaderTabs from '../../components/HeaderTabs';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useInbox } from '../../recoil/events';
import { useMember } from '../../recoil/session';
import ExternalEventRow from './ExternalEventRow';

const TABS = EVENT_STATES.map((value) => ({ value, label: capitalize(value) }));

const MESSAGES = {
  new: 'Events from your other security platforms wait here, to be converted or dismissed.',
  converted: 'An event that becomes a report is kept here.',
  dismissed: 'An event that needs no report is kept here, with the reason.',
};

const Inbox = ({ navigation, route: { params } }) => {
  const state = EVENT_STATES.includes(params?.state) ? params.state : 'new';
  const externalEvents = useInbox(state);
  const canConnect = useMember()?.role === 'director' && state === 'new';
  const connect = canConnect && { label: 'Integrations', onPress: () => navigation.navigate('Sources') };
  return (
    <Screen title="Inbox" header={<HeaderTabs tabs={TABS} value={state} onChange={(chosen) => navigation.setParams({ state: chosen })} />}>
      <List
        key={state}
        source={externalEvents}
        renderItem={(externalEvent) => (
          <ExternalEventRow externalEvent={externalEvent} onPress={() => navigation.navigate('Event', { id: externalEvent.id })} />
        )}
        empty={<EmptyState icon="inbox-arrow-down-outline" title={`No ${state} events`} message={MESSAGES[state]} action={connect} />}
      />
    </Screen>
  );
};

export default Inbox;
