import { useState } from 'react';
import { editAutomation, removeAutomation } from '#rules/editing/automations';
import { findingsAt } from '#rules/editing/review';
import { capitalize } from '#rules/text';
import Button from '../../../components/Button';
import CheckField from '../../../components/CheckField';
import ChoiceField from '../../../components/ChoiceField';
import ConfirmSheet from '../../../components/ConfirmSheet';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import { ROLE_CHOICES, SEVERITY_CHOICES } from '../choices';
import PartScreen from '../PartScreen';
import RuleField from '../rule/RuleField';
import withBuilder from '../withBuilder';

const AutomationEditor = ({ builder, part: automation, params, navigation }) => {
  const index = Number(params.index);
  const [removing, setRemoving] = useState(false);
  const problems = findingsAt({ ...builder.warnings, ...builder.problems }, `automations.${index}`);
  const setting = (key) => ({
    value: automation[key],
    onChange: (value) => builder.edit((type) => editAutomation(type, index, { [key]: value })),
    error: problems[key],
  });
  const assignees = builder.members
    .filter(({ id, active }) => active || id === automation.assignTo)
    .map(({ id, displayName, role }) => ({ value: id, label: displayName, detail: capitalize(role) }));
  const remove = () => {
    navigation.goBack();
    builder.edit((type) => removeAutomation(type, index));
  };

  return (
    <PartScreen title="Automation" subtitle={builder.value.name}>
      <TextField label="Name" help="A case's History shows it by this name." {...setting('name')} />
      <RuleField label="When to act" lead="Act when" otherwise="It acts on every report." scope={builder.scope} {...setting('when')} />
      <ChoiceField
        label="Raise the severity to"
        help="It is never lowered. Tap again to clear."
        clearable
        options={SEVERITY_CHOICES.slice(1)}
        {...setting('severityAtLeast')}
      />
      <SelectField
        label="Assign to"
        help="Skipped if the case has an assignee."
        placeholder="Nobody"
        options={[{ value: undefined, label: 'Nobody' }, ...assignees]}
        {...setting('assignTo')}
      />
      <ChoiceField label="Alert" multiple options={ROLE_CHOICES} {...setting('alertRoles')} />
      <CheckField label="Require a photo or video" help="The report cannot be submitted without one." {...setting('requiresMedia')} />
      <Button kind="danger" icon="trash-can-outline" label="Remove" onPress={() => setRemoving(true)} />
      {removing && <ConfirmSheet danger title="Remove this automation?" submitLabel="Remove" onConfirm={remove} onClose={() => setRemoving(false)} />}
    </PartScreen>
  );
};

export default withBuilder(AutomationEditor, (type, { index }) => type.automations?.[Number(index)]);
