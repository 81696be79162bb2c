import { countOf } from '#rules/text';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { checkedAsOf } from './wording';

// Only a director is given the counts.
const outcomeOf = ({ passed, events, files, faults }) => {
  if (faults === undefined) return passed ? 'No fault' : 'Failed';
  return `${faults === 0 ? 'No fault' : countOf(faults, 'fault')} in ${countOf(events, 'entry', 'entries')} and ${countOf(files, 'file')}`;
};

const ServerCheck = ({ checked }) => (
  <Section title="Checked by the server">
    <Text tone="muted">The server compares every entry, case and file with what it signed. It does so in the background, and when you ask.</Text>
    <Card gap={12}>
      <LabelledValue label="Last full check" value={checked ? checkedAsOf(checked) : 'None known'} />
      {checked && <LabelledValue label="Outcome" value={outcomeOf(checked)} />}
    </Card>
  </Section>
);

export default ServerCheck;
