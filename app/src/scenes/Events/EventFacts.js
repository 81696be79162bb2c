import { useMemo, useState } from 'react';
import { payloadText } from '#rules/inbox/payload';
import { shorten } from '#rules/forms/values';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useEventPlace } from '../../recoil/events';
import { useMemberName } from '../../recoil/organization';

// A payload can hold a whole picture as text, which a phone is slow to lay out.
const SHOWN_AT_ONCE = 5000;

const Payload = ({ payload }) => {
  const text = useMemo(() => payloadText(payload), [payload]);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <Section title="What was sent">
      <Card>
        <Text selectable testID="payload">
          {shorten(text, shown) || 'Nothing more.'}
        </Text>
      </Card>
      {text.length > shown && <Button kind="quiet" label="Show more" onPress={() => setShown(shown * 4)} />}
    </Section>
  );
};

const EventFacts = ({ externalEvent }) => {
  const { occurredAt, receivedAt, timeNote, siteId, externalId, eventType, draftId, dismissReason, handledBy } = externalEvent;
  const { place, zone } = useEventPlace(externalEvent);
  const nameOf = useMemberName();
  return (
    <>
      {Boolean(dismissReason) && <Notice title={`Dismissed by ${nameOf(handledBy)}`} message={dismissReason} />}
      {Boolean(draftId) && (
        <Notice tone="warning" title={`In a draft by ${nameOf(handledBy)}`} message="It becomes an incident when that is submitted." />
      )}
      <Card gap={12}>
        <LabelledValue label="Occurred" value={formatDateTime(occurredAt, zone)}>
          {Boolean(timeNote) && (
            <Text variant="caption" tone="warning">
              {timeNote}
            </Text>
          )}
        </LabelledValue>
        <LabelledValue label={siteId || !place ? 'Site' : 'Place (not one of your sites)'} value={place || 'Not given'} />
        <LabelledValue label="Received" value={formatDateTime(receivedAt, zone)} />
        <LabelledValue label="Sender's type and id" value={`${eventType} · ${externalId}`} />
      </Card>
      <Payload payload={externalEvent.payload} />
    </>
  );
};

export default EventFacts;
