import { useNavigation } from '@react-navigation/native';
import { isWithin, removedRows, revisionsOf } from '#rules/cases/revisions';
import { valueAt } from '#rules/cases/rows';
import { capitalize } from '#rules/text';
import { formatDateTime, minutesBetween } from '#rules/time/clock';
import { CASE_ROLES } from '#rules/vocabulary';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import Entry from './Entry';
import ReportAnswers from './ReportAnswers';
import ReportRows, { RowValues } from './ReportRows';

// A report that took longer than this to arrive was waiting on the phone.
const LATE_MINUTES = 2;

// Two short entries share a line, unless one needs the room to show its original.
const Pair = ({ stacked, children }) =>
  stacked ? (
    children
  ) : (
    <Stack row gap={16} align="flex-start">
      <Stack grow>{children[0]}</Stack>
      <Stack grow>{children[1]}</Stack>
    </Stack>
  );

const PersonCard = ({ person: { name, role, contact } }) => (
  <Card row>
    <Icon name="account-outline" tone="primary" size={24} />
    <Stack grow gap={0}>
      <Text bold selectable>
        {name}
      </Text>
      <Text variant="caption" tone="muted" selectable>
        {[capitalize(role), contact].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  </Card>
);

// A person is shown in brief, unless a correction needs the room to mark what it changed.
const Person = ({ caseContext, list, path }) => {
  const isCorrected = Object.entries(caseContext.incident.revisions).some(([other, { corrected }]) => corrected && isWithin(other, path));
  return isCorrected ? <RowValues caseContext={caseContext} list={list} path={path} /> : <PersonCard person={valueAt(caseContext.incident, path)} />;
};

const Handling = ({ caseContext: { incident, type, site } }) => {
  const nameOf = useMemberName();
  const navigation = useNavigation();
  const canSeeEvent = CASE_ROLES.includes(useMember()?.role) && Boolean(incident.sourceEventId);
  const { number, filedAt, submittedAt, dueAt, closedAt } = incident;
  const late = Boolean(number) && minutesBetween(filedAt, submittedAt) >= LATE_MINUTES;
  const at = (time) => time && formatDateTime(time, site.timeZone);
  const facts = [
    ['Reported by', nameOf(incident.reporterId)],
    ['Assigned to', incident.assigneeId ? nameOf(incident.assigneeId) : 'Nobody'],
    late || !number ? ['Submitted on the phone', at(filedAt)] : ['Submitted', at(submittedAt)],
    ['Arrived at the server', late && at(submittedAt)],
    ['Severity as reported', incident.reportedSeverity !== incident.severity && capitalize(incident.reportedSeverity)],
    ['Next step due', Boolean(number) && at(dueAt)],
    ['Closed at', at(closedAt)],
    ['Source', incident.sourceEventId && 'An event from another security platform'],
    ['Form', `${type.name}, version ${incident.typeVersion}`],
  ];
  return (
    <Section title="Handling">
      <Card gap={12}>{facts.map(([label, value]) => Boolean(value) && <LabelledValue key={label} label={label} value={value} />)}</Card>
      {canSeeEvent && <Button kind="secondary" label="See the event" onPress={() => navigation.navigate('Event', { id: incident.sourceEventId })} />}
    </Section>
  );
};

/** Everything reported, read-only, for the present or a past state. `caseContext` needs `incident`, its `type` version and its `site`. */
const ReportDetails = ({ caseContext: stored }) => {
  const caseContext = { ...stored, incident: { ...stored.incident, revisions: revisionsOf(stored.incident) } };
  const { persons, revisions } = caseContext.incident;
  return (
    <Stack gap={24}>
      <Stack gap={16}>
        <Entry caseContext={caseContext} path="title" />
        <Pair stacked={revisions.severity?.corrected}>
          <LabelledValue label="Type" value={caseContext.type.name} />
          <Entry caseContext={caseContext} path="severity" />
        </Pair>
        <Pair stacked={revisions.siteId?.corrected || revisions.location?.corrected}>
          <Entry caseContext={caseContext} path="siteId" />
          <Entry caseContext={caseContext} path="location" />
        </Pair>
        <Entry caseContext={caseContext} path="occurredAt" />
      </Stack>
      <ReportAnswers caseContext={caseContext} />
      {(persons.length > 0 || removedRows(caseContext.incident, 'persons').length > 0) && (
        <Section title="Persons involved">
          <ReportRows caseContext={caseContext} list="persons" Row={Person} />
        </Section>
      )}
      <Handling caseContext={caseContext} />
    </Stack>
  );
};

export default ReportDetails;
