import { useState } from 'react';
import { titleOf } from '#rules/inbox/inbox';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useEvent } from '../../recoil/events';
import EventActions from './EventActions';
import EventFacts from './EventFacts';
import EventSheet from './EventSheet';

const EventScreen = ({ route }) => {
  const source = useEvent(route.params.id);
  const [step, setStep] = useState(null);
  const event = source.data;
  if (!event) {
    return (
      <Screen title="Event">
        <LoadState source={source} />
      </Screen>
    );
  }
  return (
    <Screen title={titleOf(event)} subtitle={`From ${event.sourceName}`} footer={<EventActions event={event} onStep={setStep} />}>
      <ScrollBody onRefresh={source.refresh}>
        {source.error && <LoadState source={source} compact />}
        <EventFacts event={event} />
      </ScrollBody>
      {step && <EventSheet step={step} event={event} onClose={() => setStep(null)} />}
    </Screen>
  );
};

export default EventScreen;
