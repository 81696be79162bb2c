import { useState } from 'react';
import { MAPPED_PARTS } from '#rules/inbox/inputs';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import LabelledValue from '../../components/LabelledValue';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { changeEventSource, replaceSecret, useEventSource } from '../../recoil/eventSources';
import { deviceZone } from '../../services/session/clock';
import Address from './Address';
import MappingSheet from './MappingSheet';
import NameSheet from './NameSheet';
import SecretSheet from './SecretSheet';
import { isRefusing, statusOf } from './status';

const at = (time) => formatDateTime(time, deviceZone());

const Deliveries = ({ source, source: { lastAcceptedAt, lastRefusal }, onMap }) => (
  <>
    {isRefusing(source) && (
      <Notice
        tone="danger"
        title={`Refused on ${at(lastRefusal.at)}`}
        message={lastRefusal.message}
        action={lastRefusal.status === 422 && { label: 'Say where to look', onPress: onMap }}
      />
    )}
    <Card gap={12}>
      <LabelledValue label="Last accepted" value={lastAcceptedAt ? at(lastAcceptedAt) : 'Nothing yet'} />
      {lastRefusal && !isRefusing(source) && <LabelledValue label="Last refused" value={`${at(lastRefusal.at)}: ${lastRefusal.message}`} />}
    </Card>
  </>
);

const Mapping = ({ mapping, onEdit }) => {
  const mapped = Object.entries(MAPPED_PARTS).filter(([part]) => mapping[part]);
  return (
    <Section title="Mapping" aside={<Button flush kind="quiet" label="Edit" aria-label="Edit the mapping" onPress={onEdit} />}>
      <Card gap={12}>
        {mapped.map(([part, label]) => (
          <LabelledValue key={part} label={label} value={mapping[part]} />
        ))}
        {mapped.length === 0 && (
          <Text tone="muted">
            None. If this platform has its own names for id, type, time and site, let it send one event and then pick them here.
          </Text>
        )}
      </Card>
    </Section>
  );
};

const SourceScreen = ({ route }) => {
  const loaded = useEventSource(route.params.id);
  const [sheet, setSheet] = useState(null);
  const [rotated, setRotated] = useState(null);
  const source = loaded.data;
  const close = () => setSheet(null);
  if (!source) {
    return (
      <Screen title="Source">
        <LoadState source={loaded} />
      </Screen>
    );
  }
  const switchLabel = source.active ? 'Switch off' : 'Switch on';
  const actions = [
    { icon: 'refresh', label: 'Check again', caption: 'Check', onPress: loaded.refresh },
    { icon: 'pencil-outline', label: 'Rename', onPress: () => setSheet('name') },
  ];
  return (
    <Screen title={source.name} subtitle={statusOf(source).label} actions={actions}>
      <ScrollBody onRefresh={loaded.refresh}>
        {loaded.error && <LoadState source={loaded} compact />}
        <Deliveries source={source} onMap={() => setSheet('mapping')} />
        <Mapping mapping={source.mapping} onEdit={() => setSheet('mapping')} />
        <Section title="Connection">
          <Address source={source} />
          <Stack row wrap>
            <Button grow kind="secondary" label="Replace the secret" onPress={() => setSheet('rotate')} />
            <Button grow kind={source.active ? 'danger' : 'primary'} label={switchLabel} onPress={() => setSheet('switch')} />
          </Stack>
        </Section>
      </ScrollBody>
      {sheet === 'name' && <NameSheet source={source} onClose={close} />}
      {sheet === 'mapping' && <MappingSheet source={source} onClose={close} />}
      {sheet === 'rotate' && (
        <ConfirmSheet
          danger
          title="Replace the secret?"
          message="The old one stops at once. Events are refused until the platform has the new one."
          submitLabel="Replace"
          onConfirm={() => replaceSecret(source.id).then(setRotated)}
          onClose={close}
        />
      )}
      {sheet === 'switch' && (
        <ConfirmSheet
          danger={source.active}
          title={`${switchLabel} this source?`}
          message={source.active ? 'Its events are refused until you switch it on again. Those in the inbox stay.' : 'Its secret works again.'}
          submitLabel={switchLabel}
          onConfirm={() => changeEventSource(source.id, { active: !source.active })}
          onClose={close}
        />
      )}
      {rotated && !sheet && <SecretSheet source={rotated} onClose={() => setRotated(null)} />}
    </Screen>
  );
};

export default SourceScreen;
