import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import ScrollBody from '../../../components/ScrollBody';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import { SEVERITY_CHOICES } from '../choices';
import NewWorkflowSheet from '../workflow/NewWorkflowSheet';

const SettingsTab = ({ builder }) => {
  const navigation = useNavigation();
  const [creating, setCreating] = useState(false);
  const set = (key, value) => builder.edit((type) => ({ ...type, [key]: value }));
  const setting = (key) => ({ value: builder.value[key], onChange: (value) => set(key, value), error: builder.problems[key] });
  const openWorkflow = (id) => navigation.push('WorkflowBuilder', { id });
  const adopt = (id) => {
    set('workflowId', id);
    openWorkflow(id);
  };
  const workflows = builder.workflows.map(({ id, value }) => ({ value: id, label: value.name, detail: value.statuses.join(', ') }));

  return (
    <ScrollBody gap={24}>
      <TextField label="Name" {...setting('name')} />
      <ChoiceField label="Starting severity" help="The reporter can change it." options={SEVERITY_CHOICES} {...setting('defaultSeverity')} />
      <Stack>
        <SelectField label="Workflow" help="The steps that a case of this type goes through." options={workflows} {...setting('workflowId')} />
        <Stack row wrap>
          {builder.workflowEntry && <Button grow kind="secondary" label="Edit workflow" onPress={() => openWorkflow(builder.value.workflowId)} />}
          <Button grow kind="secondary" label="New workflow" onPress={() => setCreating(true)} />
        </Stack>
      </Stack>
      {creating && <NewWorkflowSheet workflows={builder.workflows} onCreated={adopt} onClose={() => setCreating(false)} />}
    </ScrollBody>
  );
};

export default SettingsTab;
