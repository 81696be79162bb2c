import { useState } from 'react';
import { listOf } from '#rules/text';
import ScrollBody from '../../../components/ScrollBody';
import TextField from '../../../components/TextField';
import BuilderFrame from '../BuilderFrame';
import withBuilder from '../withBuilder';
import RoleDiagram from './RoleDiagram';
import StatusesTab from './StatusesTab';
import StatusSheet from './StatusSheet';

const TABS = [
  { value: 'statuses', label: 'Statuses' },
  { value: 'diagram', label: 'Diagram' },
  { value: 'settings', label: 'Settings' },
];

const WorkflowBuilder = ({ builder, params: { tab = 'statuses' } }) => {
  const [sheet, setSheet] = useState(null);
  const { value: workflow, users } = builder;
  return (
    <BuilderFrame builder={builder} tabs={TABS} tab={tab} add={tab === 'statuses' && { label: 'Add status', onPress: () => setSheet({}) }}>
      {tab === 'statuses' && <StatusesTab builder={builder} onEditStatus={(status) => setSheet({ status })} />}
      {tab === 'diagram' && (
        <ScrollBody>
          <RoleDiagram workflow={workflow} />
        </ScrollBody>
      )}
      {tab === 'settings' && (
        <ScrollBody>
          <TextField
            label="Name"
            help={users.length > 0 ? `Used by ${listOf(users.map(({ name }) => name))}.` : "No type uses it yet. Choose it in a type's Settings."}
            value={workflow.name}
            onChange={(name) => builder.edit((current) => ({ ...current, name }))}
            error={builder.problems.name}
          />
        </ScrollBody>
      )}
      {sheet && <StatusSheet builder={builder} status={sheet.status} onClose={() => setSheet(null)} />}
    </BuilderFrame>
  );
};

export default withBuilder(WorkflowBuilder);
