import { useEffect, useState } from 'react';
import { fingerprintOf } from '#rules/proof/note';
import { unacknowledged } from '#rules/proof/witness';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import ReasonSheet from '../../components/ReasonSheet';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { acknowledgeChange, useRecordChecks, useWitness } from '../../recoil/record';
import { useMember } from '../../recoil/session';
import useForm from '../../utils/useForm';
import Breaks from './Breaks';
import Changes from './Changes';
import SaveProof from './SaveProof';
import ServerCheck from './ServerCheck';
import Verdict from './Verdict';
import { when } from './wording';

const ACKNOWLEDGING =
  'Do this only if you know why the history changed. Your name and reason go on the record for good. Other phones then stop warning, and show your reason.';

const inTwoLines = (fingerprint) => fingerprint.replace(/^(.{19}) /, '$1\n');

const Record = () => {
  const isDirector = useMember()?.role === 'director';
  const witness = useWitness();
  const { server, look, checkBoth } = useRecordChecks();
  const [acknowledging, setAcknowledging] = useState(false);
  const [hasAsked, setHasAsked] = useState(false);
  const opening = useForm({ onSubmit: look });
  const check = useForm({ onSubmit: checkBoth });
  const problem = (hasAsked ? check.error : opening.error) ?? server.error?.message;
  const checkNow = () => {
    setHasAsked(true);
    return check.submit();
  };
  const [last] = witness?.seen ?? [];
  const canAcknowledge = isDirector && Boolean(last) && !witness.stopped;
  const isAwaited = canAcknowledge && (Boolean(witness.failure) || unacknowledged(witness.breaks).length > 0);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- Once, on opening.
  useEffect(() => void opening.submit(), []);

  const footer = (
    <Button
      label="Check now"
      icon="shield-sync-outline"
      kind={isAwaited ? 'secondary' : 'primary'}
      busy={check.busy || (hasAsked && Boolean(server.checking))}
      onPress={checkNow}
    />
  );
  return (
    <Screen title="Record" subtitle="What was checked, and when" footer={footer}>
      <ScrollBody gap={20} onRefresh={checkNow}>
        <Verdict witness={witness} server={server} isDirector={isDirector} />
        {Boolean(problem) && <Notice tone="warning" title="Not checked just now" message={problem} />}
        {isAwaited && <Button label="Acknowledge the change" icon="draw-pen" onPress={() => setAcknowledging(true)} />}
        {witness?.changes.length > 0 && <Changes changes={witness.changes} />}
        {witness?.breaks.length > 0 && <Breaks breaks={witness.breaks} />}
        <ServerCheck checked={server.checked} />
        <Section title="Checked by this device">
          <Text tone="muted">
            This device keeps a signed summary of the record. Each time it syncs, the server must prove that entries were only added to it. That says
            nothing of what a case shows on screen.
          </Text>
          {last && (
            <Card gap={12}>
              <LabelledValue label="Last passed" value={when(witness.verifiedAt)} />
              <LabelledValue label="Entries" value={last.size.toLocaleString()} />
              <LabelledValue label="Key fingerprint" value={inTwoLines(fingerprintOf(witness.key))} />
            </Card>
          )}
        </Section>
        {last && (isDirector || witness.failure) && <SaveProof checkpoint={last} verifierKey={witness.key} />}
        {canAcknowledge && !isAwaited && <Button kind="quiet" label="Acknowledge a restore" onPress={() => setAcknowledging(true)} />}
      </ScrollBody>
      {acknowledging && (
        <ReasonSheet
          title="Acknowledge the change"
          message={ACKNOWLEDGING}
          submitLabel="Acknowledge"
          onSubmit={acknowledgeChange}
          onClose={() => setAcknowledging(false)}
        />
      )}
    </Screen>
  );
};

export default Record;
