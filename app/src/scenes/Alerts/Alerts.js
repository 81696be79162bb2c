import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { sendTestAlert, useAlerts, useReception } from '../../recoil/alerts';
import { useMember } from '../../recoil/session';
import AlertRow from './AlertRow';
import MailStatus from './MailStatus';
import { noticesAbout } from './reception';

const ThisDevice = () => {
  const member = useMember();
  const reception = useReception();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState(null);

  const test = async () => {
    setBusy(true);
    try {
      setOutcome(
        (await sendTestAlert())
          ? 'The server sent a test alert to your devices.'
          : 'The server is out of reach, so this device made the test alert itself.'
      );
    } catch ({ message }) {
      showMessage({ message, type: 'danger' });
    }
    setBusy(false);
  };

  return (
    <Stack gap={10}>
      {noticesAbout(reception, member.role).map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <Button kind="secondary" icon="bell-outline" label="Send a test alert" busy={busy} onPress={test} />
      {Boolean(outcome) && (
        <Text variant="caption" tone="muted" aria-live="polite">
          {outcome}
        </Text>
      )}
      {reception.byEmail !== undefined && <MailStatus byEmail={reception.byEmail} />}
      <Text variant="heading" style={{ marginTop: 6 }}>
        Your alerts
      </Text>
    </Stack>
  );
};

const Alerts = () => (
  <Screen title="Alerts">
    <List
      source={useAlerts()}
      header={<ThisDevice />}
      renderItem={(alert) => <AlertRow alert={alert} />}
      empty={<EmptyState icon="bell-outline" title="No alerts yet" message="Incidents that need you at once, and overdue cases, appear here." />}
    />
  </Screen>
);

export default Alerts;
