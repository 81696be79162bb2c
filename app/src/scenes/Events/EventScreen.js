import { useState } from 'react';
import { titleOf } from '#rules/inbox/inbox';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useExternalEvent } from '../../recoil/events';
import EventActions from './EventActions';
import EventFacts from './EventFacts';
import EventSheet from './EventSheet';

const EventScreen = ({ route }) => {
  const source = useExternalEvent(route.params.id);
  const [step, setStep] = useState(null);
  const externalEvent = source.data;
  if (!externalEvent) {
    return (
      <Screen title="Event">
        <LoadState source={source} />
      </Screen>
    );
  }
  return (
    <Screen
      title={titleOf(externalEvent)}
      subtitle={`From ${externalEvent.sourceName}`}
      footer={<EventActions externalEvent={externalEvent} onStep={setStep} />}>
      <ScrollBody onRefresh={source.refresh}>
        {source.error && <LoadState source={source} compact />}
        <EventFacts externalEvent={externalEvent} />
      </ScrollBody>
      {step && <EventSheet step={step} externalEvent={externalEvent} onClose={() => setStep(null)} />}
    </Screen>
  );
};

export default EventScreen;
