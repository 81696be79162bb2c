import styled from 'styled-components/native';
import { countOf } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LevelTag from '../../components/LevelTag';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useCase } from '../../recoil/incidents';
import { useQueued } from '../../recoil/outbox';
import { useUploads } from '../../recoil/uploads';

const outcomeOf = (incident, queued, addendum) => {
  if (queued?.problem)
    return { title: 'Not sent', icon: 'alert-circle-outline', tone: 'danger', headline: 'The server refused it', words: queued.problem.message };
  if (queued) {
    const words = 'It goes by itself when there is a signal and SIMS is open, and gets its number then.';
    return { title: 'Pending sync', icon: 'cloud-upload-outline', tone: 'warning', headline: 'Saved on this device', words };
  }
  if (addendum) {
    const words = 'Another device submitted it first. Your version is still on this device, and is added to the case as a note.';
    return { title: 'Pending sync', icon: 'cloud-upload-outline', tone: 'warning', headline: `Incident #${incident.number}`, words };
  }
  return { title: 'Submitted', icon: 'check', tone: 'primary', headline: `Incident #${incident.number}`, words: 'It is on the record.' };
};

const Alerted = ({ sent }) =>
  sent ? (
    <Notice tone="primary" icon="bell-ring-outline" title="An alert has gone to the directors" message="This does not call the emergency services." />
  ) : (
    <Notice tone="danger" icon="bell-off-outline" title="Directors have not been alerted yet" message="Call or radio them now." />
  );

/** What became of a report, kept up to date: a pending one shows its number the moment it has one. */
const Receipt = ({ navigation, route: { params } }) => {
  const source = useCase(params.id);
  const [queued] = useQueued({ kind: 'submit', id: params.id });
  const [addendum] = useQueued({ kind: 'addendum', id: params.id });
  const uploads = useUploads(params.id);
  const incident = queued?.preview ?? source.caseContext?.incident;
  if (!incident) {
    return (
      <Screen title="Submitted">
        <LoadState source={source} />
      </Screen>
    );
  }

  const { title, icon, tone, headline, words } = outcomeOf(incident, queued, addendum);
  const zone = queued?.zone ?? source.caseContext?.site?.timeZone;
  const footer = (
    <Stack row wrap align="stretch">
      {queued?.problem ? (
        <Button grow kind="secondary" label="Put it right" onPress={() => navigation.replace('Report', { id: params.id })} />
      ) : (
        <Button grow kind="secondary" label="Open incident" onPress={() => navigation.replace('Case', { id: params.id })} />
      )}
      <Button grow label="Done" onPress={() => navigation.popToTop()} />
    </Stack>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollBody testID="receipt">
        <Outcome aria-live="polite">
          <Halo $tone={tone}>
            <Icon name={icon} tone={tone} size={40} />
          </Halo>
          <Text variant="title" center>
            {headline}
          </Text>
          <Text tone="muted" center>
            {words}
          </Text>
        </Outcome>
        {(incident.severity === 'critical' || Boolean(addendum?.urgent)) && <Alerted sent={!queued && !addendum?.urgent} />}
        <Card>
          <Text bold>{incident.title}</Text>
          <Stack row wrap>
            <LevelTag level={incident.severity} />
            <Text variant="caption" tone="muted">
              {zone && formatDateTime(incident.occurredAt, zone)}
            </Text>
          </Stack>
        </Card>
        {uploads.length > 0 && (
          <Notice icon="image-multiple-outline" message={`${countOf(uploads.length, 'attachment')} still to upload. You can carry on meanwhile.`} />
        )}
      </ScrollBody>
    </Screen>
  );
};

const Outcome = styled.View`
  align-items: center;
  gap: 8px;
  padding: 20px 8px 8px;
`;

const Halo = styled.View`
  margin-bottom: 4px;
  padding: 18px;
  border-radius: 48px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;

export default Receipt;
