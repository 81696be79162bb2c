import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { asKind, duplicateField, editField, holdersFor, moveField, nodeAt, removeField } from '#rules/editing/fields';
import { findingsAt } from '#rules/editing/review';
import { hasAnswer, hasOptions, holdsFields, kindOf, QUESTION_KINDS } from '#rules/forms/kinds/index';
import { capitalize } from '#rules/text';
import Button from '../../../components/Button';
import CheckField from '../../../components/CheckField';
import KIND_INPUTS from '../../../components/form/kinds';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { kindChoices } from '../choices';
import PartScreen from '../PartScreen';
import RuleField from '../rule/RuleField';
import withBuilder from '../withBuilder';
import OptionsEditor from './OptionsEditor';
import RemovalSheet from './RemovalSheet';
import usePublishedKeys from './usePublishedKeys';

const FieldEditor = ({ builder, part: node, navigation }) => {
  const { field, at } = node;
  const { value: type, otherTypes } = builder;
  const [removing, setRemoving] = useState(false);
  const { data: publishedKeys } = usePublishedKeys(builder);
  const problems = findingsAt(builder.problems, at);
  const set = (changes) => builder.edit((current) => editField(current, at, changes));
  const setting = (key) => ({ value: field[key], onChange: (value) => set({ [key]: value }), error: problems[key] });
  const scope = { ...builder.scope, repeatKey: node.repeat?.key, without: field };
  const { Settings } = KIND_INPUTS[field.kind];
  const holders = holdersFor(type, at);
  const canChangeKind = !holdsFields(field) && publishedKeys && !publishedKeys.includes(field.key);

  const follow = (edited) => {
    builder.edit(() => edited.type);
    navigation.setParams({ at: edited.at });
  };
  const duplicate = () => {
    follow(duplicateField(type, at, { publishedKeys, otherTypes }));
    showMessage({ message: 'You are now editing the copy.', type: 'success' });
  };
  const remove = () => {
    navigation.goBack();
    builder.edit((current) => removeField(current, at));
  };

  return (
    <PartScreen title={capitalize(kindOf(field).noun)} subtitle={holdsFields(field) ? type.name : `${kindOf(field).name} · ${type.name}`}>
      {[problems.key, problems.fields].filter(Boolean).map((message) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      <TextField label="Label" {...setting('label')} />
      {canChangeKind && (
        <SelectField label="Kind" options={kindChoices(QUESTION_KINDS)} value={field.kind} onChange={(kind) => set(asKind(field, kind))} />
      )}
      {hasOptions(field) && (
        <OptionsEditor
          builder={builder}
          node={node}
          error={problems.options}
          onChange={({ options, optionLabels }) => set({ options, optionLabels })}
        />
      )}
      <RuleField label="When to show" lead="Show when" otherwise="It always shows." scope={scope} {...setting('showIf')} />
      {hasAnswer(field) && <CheckField label="Required" help="A report cannot be submitted without it, while it shows." {...setting('required')} />}
      {hasAnswer(field) && (!field.required || Boolean(field.requiredIf)) && (
        <RuleField label="When to require" lead="Required when" otherwise="It is optional." scope={scope} {...setting('requiredIf')} />
      )}
      <TextField label="Hint" help="Shown under the label." {...setting('help')} />
      {Settings && <Settings setting={setting} />}
      {holders.length > 0 && (
        <SelectField
          label="Place"
          options={[
            { value: '', label: 'The main form' },
            ...holders.map((holder) => ({ value: holder.at, label: holder.field.label, detail: holder.kind.name })),
          ]}
          value={node.parent?.at ?? ''}
          onChange={(inside) => inside !== (node.parent?.at ?? '') && follow(moveField(type, at, inside))}
        />
      )}
      <Stack row wrap>
        <Button grow kind="secondary" icon="content-copy" label="Duplicate" disabled={!publishedKeys} onPress={duplicate} />
        <Button grow kind="danger" icon="trash-can-outline" label="Remove" onPress={() => setRemoving(true)} />
      </Stack>
      <Text variant="caption" tone="muted" selectable>
        {`Its key in exports and the API is ${field.key}. The key never changes${holdsFields(field) ? '' : ', and once published nor does the kind'}.`}
      </Text>
      {removing && <RemovalSheet builder={builder} node={node} onConfirm={remove} onClose={() => setRemoving(false)} />}
    </PartScreen>
  );
};

export default withBuilder(FieldEditor, (type, { at }) => nodeAt(type, at));
