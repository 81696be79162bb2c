import { ProgressBar } from 'react-native-paper';
import { capitalize, countOf } from '#rules/text';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { send } from '../../recoil/server';
import useForm from '../../utils/useForm';
import { when } from './wording';

const outcomeOf = ({ events, files, faults }) =>
  `${faults === 0 ? 'No fault' : countOf(faults, 'fault')} in ${countOf(events, 'entry', 'entries')} and ${countOf(files, 'file')}`;

const Progress = ({ stage, done, total }) => (
  <LabelledValue label="Checking" value={`${capitalize(stage)}${total ? `: ${done} of ${total}` : ''}`}>
    <Stack style={{ height: 6 }}>
      <ProgressBar indeterminate={!total} progress={total ? Math.min(1, done / total) : undefined} aria-label="Progress of the check" />
    </Stack>
  </LabelledValue>
);

const ServerCheck = ({ source: { data } }) => {
  const { checked, checking } = data ?? {};
  const run = useForm({ onSubmit: () => send('post', '/record/checks') });
  return (
    <Section title="On the server">
      <Text tone="muted">In the background, the server checks every entry, case, photo and video against what it signed.</Text>
      <Card gap={12}>
        <LabelledValue label="Last full check" value={checked ? when(checked.at) : 'None yet'} />
        {checked && <LabelledValue label="Outcome" value={outcomeOf(checked)} />}
        {checking && <Progress {...checking} />}
      </Card>
      {Boolean(run.error) && <Notice tone="danger" message={run.error} />}
      <Button kind="secondary" icon="database-search-outline" label="Run the full check" busy={run.busy || Boolean(checking)} onPress={run.submit} />
    </Section>
  );
};

export default ServerCheck;
