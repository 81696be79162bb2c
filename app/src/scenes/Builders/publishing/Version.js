import { useState } from 'react';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import HeaderTabs from '../../../components/HeaderTabs';
import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import { discardCopy } from '../../../recoil/editing';
import { usePublishedVersion } from '../../../recoil/versions';
import Bullets from '../Bullets';
import Preview from '../form/Preview';
import withBuilder from '../withBuilder';
import RoleDiagram from '../workflow/RoleDiagram';

const Version = ({ builder, params, navigation }) => {
  const { kind, id, published, isEdited } = builder;
  const version = Number(params.version);
  const shown = usePublishedVersion(kind, id, version);
  const previous = usePublishedVersion(kind, version > 1 ? id : null, version - 1);
  const [tab, setTab] = useState('changes');
  const [asking, setAsking] = useState(false);
  const waiting = [shown, version > 1 && previous].find((source) => source && !source.data);
  const changes = !waiting && builder.describeChanges(version > 1 ? previous.data : null, shown.data);

  const restore = () => {
    if (builder.isStale) discardCopy(id);
    builder.edit(() => builder.contentOf({ ...shown.data, archived: published.archived }));
    navigation.popTo(builder.screen, { id });
    navigation.push('Review', { id });
  };
  const tabs = [
    { value: 'changes', label: 'What changed' },
    { value: 'whole', label: kind === 'type' ? 'Form' : 'Diagram' },
  ];

  return (
    <Screen
      title={`Version ${version}`}
      subtitle={shown.data?.name}
      header={<HeaderTabs tabs={tabs} value={tab} onChange={setTab} />}
      footer={
        shown.data &&
        version < published?.version && <Button icon="restore" label="Restore this version" onPress={isEdited ? () => setAsking(true) : restore} />
      }>
      <ScrollBody>
        {waiting && <LoadState source={waiting} />}
        {changes &&
          tab === 'changes' &&
          (changes.length > 0 ? <Bullets items={changes} /> : <Text tone="muted">It is the same as the version before.</Text>)}
        {changes && tab === 'whole' && (kind === 'type' ? <Preview type={shown.data} /> : <RoleDiagram workflow={shown.data} />)}
      </ScrollBody>
      {asking && (
        <ConfirmSheet
          danger
          title="Replace your unpublished edits?"
          message={`Version ${version} takes their place. You review it before it is published as a new version.`}
          submitLabel="Replace"
          onConfirm={restore}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};

export default withBuilder(Version);
