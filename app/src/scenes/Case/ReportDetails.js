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
const Pair = ({ apart, children }) =>
  apart ? (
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
const Person = ({ file, list, path }) => {
  const isCorrected = Object.entries(file.incident.revisions).some(([other, { corrected }]) => corrected && isWithin(other, path));
  return isCorrected ? <RowValues file={file} list={list} path={path} /> : <PersonCard person={valueAt(file.incident, path)} />;
};

const Handling = ({ file: { incident, type, site } }) => {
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

/** Everything reported, read-only, for the present or a past state. `file` needs `incident`, its `type` version and its `site`. */
const ReportDetails = ({ file: stored }) => {
  const file = { ...stored, incident: { ...stored.incident, revisions: revisionsOf(stored.incident) } };
  const { persons, revisions } = file.incident;
  return (
    <Stack gap={24}>
      <Stack gap={16}>
        <Entry file={file} path="title" />
        <Pair apart={revisions.severity?.corrected}>
          <LabelledValue label="Type" value={file.type.name} />
          <Entry file={file} path="severity" />
        </Pair>
        <Pair apart={revisions.siteId?.corrected || revisions.location?.corrected}>
          <Entry file={file} path="siteId" />
          <Entry file={file} path="location" />
        </Pair>
        <Entry file={file} path="occurredAt" />
      </Stack>
      <ReportAnswers file={file} />
      {(persons.length > 0 || removedRows(file.incident, 'persons').length > 0) && (
        <Section title="Persons involved">
          <ReportRows file={file} list="persons" Row={Person} />
        </Section>
      )}
      <Handling file={file} />
    </Stack>
  );
};

export default ReportDetails;
