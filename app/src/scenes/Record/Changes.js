import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import { markChangesRead } from '../../recoil/record';
import { attempt, saveCheckpoint } from './saving';
import { describeChange, when } from './wording';

const toneOf = ({ overreach, read }) => {
  if (overreach) return 'danger';
  return read ? 'info' : 'warning';
};

/** Each change to the record's history that this device has accepted. The old checkpoint stays here as evidence. */
const Changes = ({ changes }) => {
  const nameOf = useMemberName();
  return (
    <Section title="Changes this device saw">
      {changes.map((change) => (
        <Notice
          key={change.at}
          tone={toneOf(change)}
          icon="history"
          title={`The history changed, ${when(change.at)}`}
          action={change.lost && { label: 'Save the earlier checkpoint', onPress: () => saveCheckpoint(change.lost) }}>
          {describeChange(change, nameOf).map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
          {!change.read && <Text bold>If you were not told of this, ask a director in person.</Text>}
        </Notice>
      ))}
      {changes.some(({ read }) => !read) && <Button kind="secondary" label="I have read this" onPress={() => attempt(markChangesRead)} />}
    </Section>
  );
};

export default Changes;
