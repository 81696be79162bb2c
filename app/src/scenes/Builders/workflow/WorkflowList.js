import { useState } from 'react';
import { countOf } from '#rules/text';
import List from '../../../components/List';
import NewButton from '../../../components/NewButton';
import Screen from '../../../components/Screen';
import { useDefinitions } from '../../../recoil/editing';
import EntryRow from '../EntryRow';
import NewWorkflowSheet from './NewWorkflowSheet';

const WorkflowList = ({ navigation }) => {
  const { source, types, workflows } = useDefinitions();
  const [creating, setCreating] = useState(false);
  const open = (id) => navigation.push('WorkflowBuilder', { id });
  const detailOf = ({ id, value }) => {
    const users = types.filter((type) => type.value.workflowId === id).length;
    return `${countOf(value.statuses.length, 'status', 'statuses')} · ${users ? `used by ${countOf(users, 'type')}` : 'not used by any type'}`;
  };
  return (
    <Screen title="Workflows">
      <List
        source={{ ...source, items: workflows }}
        renderItem={(entry) => <EntryRow entry={entry} detail={detailOf(entry)} onPress={() => open(entry.id)} />}
      />
      {source.ready && <NewButton label="New workflow" onPress={() => setCreating(true)} />}
      {creating && <NewWorkflowSheet workflows={workflows} onCreated={open} onClose={() => setCreating(false)} />}
    </Screen>
  );
};

export default WorkflowList;
