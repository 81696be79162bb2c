import { describeBreak } from '#rules/proof/breaks';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import { when } from './wording';

/** What the log says of its own restores and failed checks, newest first. */
const Breaks = ({ breaks }) => {
  const nameOf = useMemberName();
  return (
    <Section title="On the record">
      {[...breaks].reverse().map((auditEvent) => (
        <Card key={auditEvent.id} gap={4}>
          <Text>{describeBreak(auditEvent, auditEvent.actorId ? nameOf(auditEvent.actorId) : undefined)}</Text>
          <Text variant="caption" tone="muted">{`${when(auditEvent.at)} · entry ${auditEvent.seq}`}</Text>
        </Card>
      ))}
    </Section>
  );
};

export default Breaks;
