import { useState } from 'react';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { keepCopy } from '../../../recoil/editing';
import { useMemberName } from '../../../recoil/organization';
import { useMember } from '../../../recoil/session';
import { useVersions } from '../../../recoil/versions';
import Bullets from '../Bullets';

const SIDES = [
  { value: false, label: 'Keep mine' },
  { value: true, label: 'Keep theirs' },
];

/** Shown in place of the review when another version was published first. It joins both sets of edits, and publishes nothing. */
const Conflict = ({ builder: { kind, id, base, value, published, merge, describeChanges } }) => {
  const [keepTheirs, setKeepTheirs] = useState([]);
  const nameOf = useMemberName();
  const author = useVersions(kind, id).items.find(({ version }) => version === published.version)?.publishedBy;
  const isMine = author === useMember().id;
  const theirChanges = isMine ? 'What that version changed' : 'What they changed';
  const { merged, clashes } = merge(base, value, published, keepTheirs);
  const choose = (clash, theirs) => setKeepTheirs([...keepTheirs.filter((other) => other !== clash.id), ...(theirs ? [clash.id] : [])]);
  const combine = () => keepCopy({ kind, id, base: published, value: merged });

  return (
    <Screen title="Review" subtitle={value.name} footer={<Button icon="source-merge" label="Combine both" onPress={combine} />}>
      <ScrollBody gap={24}>
        <Notice
          tone="warning"
          title={`${isMine ? 'You' : (nameOf(author) ?? 'A director')} published version ${published.version} ${isMine ? 'meanwhile' : 'first'}`}
          message="Your edits are safe, and not yet published. Combine them with that version, then review the result."
        />
        <Section title={theirChanges}>
          <Bullets label={theirChanges} items={describeChanges(base, published)} />
        </Section>
        <Section title="What you changed">
          <Bullets label="What you changed" items={describeChanges(base, value)} />
        </Section>
        {clashes.length > 0 && (
          <Section title="You both changed these" gap={16}>
            <Text tone="muted">Your choice settles only the settings that you both touched.</Text>
            {clashes.map((clash) => (
              <ChoiceField
                key={clash.id}
                label={clash.subject}
                options={SIDES}
                value={keepTheirs.includes(clash.id)}
                onChange={(theirs) => choose(clash, theirs)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default Conflict;
