import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CaseTags from '../../components/CaseTags';
import LabelledValue from '../../components/LabelledValue';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useCaseAuditEvents, usePastCase } from '../../recoil/history';
import ReportDetails from '../Case/ReportDetails';
import AuditEventWords from './AuditEventWords';
import PastEvidence from './PastEvidence';

const PastState = ({ caseContext, auditEvents }) => {
  const { incident } = caseContext;
  return (
    <>
      <Stack gap={16}>
        <LabelledValue label="Where it stood">
          <CaseTags incident={incident} now={incident.asOf.at} testID="past-status" />
        </LabelledValue>
        <ReportDetails caseContext={caseContext} />
      </Stack>
      <PastEvidence caseContext={caseContext} auditEvents={auditEvents} />
    </>
  );
};

const PastCase = ({ navigation, route: { params } }) => {
  const { items: all } = useCaseAuditEvents(params.id);
  const source = usePastCase(params.id, params.seq);
  const auditEvents = all.filter(({ seq }) => seq <= Number(params.seq));
  const [earlier, auditEvent, later] = [auditEvents[auditEvents.length - 2], auditEvents[auditEvents.length - 1], all[auditEvents.length]];
  const number = auditEvent?.words.caseNumber;
  const goTo = ({ seq }) => navigation.setParams({ seq: String(seq) });

  const footer = Boolean(auditEvent) && (
    <Stack row>
      <Button grow kind="secondary" icon="arrow-left" label="Earlier" disabled={!earlier} onPress={() => goTo(earlier)} />
      <Button grow kind="secondary" icon="arrow-right" label="Later" disabled={!later} onPress={() => goTo(later)} />
    </Stack>
  );
  return (
    <Screen
      title={number ? `Case #${number}, as it was` : 'Case, as it was'}
      subtitle={auditEvent && `On ${formatDateTime(auditEvent.at, auditEvent.words.zone)}`}
      actions={[
        {
          icon: 'file-document-outline',
          label: 'Open the case as it is now',
          caption: 'Now',
          onPress: () => navigation.popTo('Case', { id: params.id }),
        },
      ]}
      footer={footer}>
      <ScrollBody gap={24}>
        {Boolean(auditEvent) && (
          <Card gap={4} testID="past-event">
            <Text variant="caption" tone="primary" bold>{`After entry ${auditEvents.length} of ${all.length}`}</Text>
            <AuditEventWords auditEvent={auditEvent} />
          </Card>
        )}
        {source.caseContext ? <PastState caseContext={source.caseContext} auditEvents={auditEvents} /> : <LoadState source={source} />}
      </ScrollBody>
    </Screen>
  );
};

export default PastCase;
