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
import { useCaseEvents, usePastCase } from '../../recoil/history';
import ReportDetails from '../Case/ReportDetails';
import EventWords from './EventWords';
import PastEvidence from './PastEvidence';

const PastState = ({ caseContext, events }) => {
  const { incident } = caseContext;
  return (
    <>
      <Stack gap={16}>
        <LabelledValue label="Where it stood">
          <CaseTags incident={incident} now={incident.asOf.at} testID="past-status" />
        </LabelledValue>
        <ReportDetails caseContext={caseContext} />
      </Stack>
      <PastEvidence caseContext={caseContext} events={events} />
    </>
  );
};

const PastCase = ({ navigation, route: { params } }) => {
  const { items: all } = useCaseEvents(params.id);
  const source = usePastCase(params.id, params.seq);
  const events = all.filter(({ seq }) => seq <= Number(params.seq));
  const [earlier, event, later] = [events[events.length - 2], events[events.length - 1], all[events.length]];
  const number = event?.words.caseNumber;
  const goTo = ({ seq }) => navigation.setParams({ seq: String(seq) });

  const footer = Boolean(event) && (
    <Stack row>
      <Button grow kind="secondary" icon="arrow-left" label="Earlier" disabled={!earlier} onPress={() => goTo(earlier)} />
      <Button grow kind="secondary" icon="arrow-right" label="Later" disabled={!later} onPress={() => goTo(later)} />
    </Stack>
  );
  return (
    <Screen
      title={number ? `Case #${number}, as it was` : 'Case, as it was'}
      subtitle={event && `On ${formatDateTime(event.at, event.words.zone)}`}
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
        {Boolean(event) && (
          <Card gap={4} testID="past-event">
            <Text variant="caption" tone="primary" bold>{`After entry ${events.length} of ${all.length}`}</Text>
            <EventWords event={event} />
          </Card>
        )}
        {source.caseContext ? <PastState caseContext={source.caseContext} events={events} /> : <LoadState source={source} />}
      </ScrollBody>
    </Screen>
  );
};

export default PastCase;
