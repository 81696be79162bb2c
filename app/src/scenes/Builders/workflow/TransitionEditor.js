import { useState } from 'react';
import { findingsAt } from '#rules/editing/review';
import { EXCLUSION_NAMES, REQUIREMENT_NAMES } from '#rules/editing/words';
import { editTransition, removeTransition } from '#rules/editing/workflow';
import { capitalize } from '#rules/text';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import ConfirmSheet from '../../../components/ConfirmSheet';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import { ROLE_CHOICES } from '../choices';
import PartScreen from '../PartScreen';
import RuleField from '../rule/RuleField';
import withBuilder from '../withBuilder';
import RequiredAnswers from './RequiredAnswers';

const EXCLUSIONS = Object.entries(EXCLUSION_NAMES).map(([value, name]) => ({ value, label: `Not ${name}` }));
const REQUIREMENTS = Object.entries(REQUIREMENT_NAMES).map(([value, name]) => ({ value, label: capitalize(name) }));

const TransitionEditor = ({ builder, part: transition, params, navigation }) => {
  const index = Number(params.index);
  const { scope, value: workflow } = builder;
  const [removing, setRemoving] = useState(false);
  const problems = findingsAt({ ...builder.warnings, ...builder.problems }, `transitions.${index}`);
  const set = (changes) => builder.edit((current) => editTransition(current, index, changes));
  const setting = (key) => ({ value: transition[key], onChange: (value) => set({ [key]: value }), error: problems[key] });
  const statuses = workflow.statuses.map((status) => ({ value: status, label: status }));
  const remove = () => {
    navigation.goBack();
    builder.edit((current) => removeTransition(current, index));
  };

  return (
    <PartScreen title="Transition" subtitle={`${transition.from} → ${transition.to}`}>
      <TextField label="Words on the button" placeholder={transition.to} {...setting('label')} />
      <ChoiceField label="Who may take it" multiple options={ROLE_CHOICES} {...setting('roles')} />
      <ChoiceField
        label="Second-person approval"
        help="Keeps people from approving their own case, whatever their role."
        multiple
        options={EXCLUSIONS}
        {...setting('notBy')}
      />
      <ChoiceField label="The case needs" multiple options={REQUIREMENTS} {...setting('requires')} />
      <RequiredAnswers transition={transition} scope={scope} onChange={set} error={problems.requiresFields} />
      <RuleField label="When to offer it" lead="Offer when" otherwise="It is offered on every case." scope={scope} {...setting('when')} />
      <SelectField label="From" options={statuses} {...setting('from')} />
      <SelectField label="To" options={statuses} {...setting('to')} />
      <Button kind="danger" icon="trash-can-outline" label="Remove" onPress={() => setRemoving(true)} />
      {removing && <ConfirmSheet danger title="Remove this transition?" submitLabel="Remove" onConfirm={remove} onClose={() => setRemoving(false)} />}
    </PartScreen>
  );
};

export default withBuilder(TransitionEditor, (workflow, { index }) => workflow.transitions?.[Number(index)]);
