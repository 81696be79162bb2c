import Button from '../../components/Button';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { saveCheckpoint, saveKey } from './saving';

const SaveProof = ({ checkpoint, verifierKey }) => (
  <Section title="Keep proof elsewhere">
    <Text tone="muted">
      A checkpoint holds nothing of any report. Give one to an auditor or lawyer, and “sims verify” can later prove that the record still begins with
      it.
    </Text>
    <Stack row wrap>
      <Button grow kind="secondary" icon="download" label="Save checkpoint" onPress={() => saveCheckpoint(checkpoint)} />
      <Button grow kind="secondary" icon="key-outline" label="Save key" onPress={() => saveKey(verifierKey)} />
    </Stack>
  </Section>
);

export default SaveProof;
