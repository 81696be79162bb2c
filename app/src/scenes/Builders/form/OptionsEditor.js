import { useState } from 'react';
import { dependentsOf } from '#rules/editing/dependents';
import { optionsInput } from '#rules/editing/inputs';
import { addOptions, removeOption, rewordOption, shiftOption } from '#rules/editing/options';
import { optionLabel } from '#rules/forms/options';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import IconButton from '../../../components/IconButton';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import useForm from '../../../utils/useForm';
import ListHeading from '../ListHeading';
import ShiftButtons from '../ShiftButtons';
import RemovalSheet from './RemovalSheet';

const NewOptionsSheet = ({ onAdd, onClose }) => {
  const form = useForm({ schema: optionsInput, onSubmit: ({ options }) => onAdd(options) });
  return (
    <FormSheet title="Add options" form={form} submitLabel="Add" onClose={onClose}>
      <TextField label="New options" help="One to a line. You can paste a list." multiline autoFocus {...form.field('options')} />
    </FormSheet>
  );
};

/** `onChange` gets the field with its new options. */
const OptionsEditor = ({ builder, node, error, onChange }) => {
  const { field } = node;
  const [reordering, setReordering] = useState(false);
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState(null);

  const remove = (option) => onChange(removeOption(field, option));
  const askToRemove = (option) =>
    dependentsOf({ type: builder.value, workflow: builder.workflow }, node.at, option).length > 0 ? setRemoving(option) : remove(option);

  return (
    <Stack gap={0}>
      <ListHeading title="Options" count={field.options.length} reordering={reordering} onReorder={setReordering} />
      <Field help="Reword one freely: rules and earlier answers follow it. For a new meaning, add an option." error={error}>
        {field.options.map((option, index) => {
          const words = optionLabel(field, option);
          return (
            <Stack key={option} row gap={0}>
              <Stack grow>
                <TextField aria-label={`Option ${index + 1}`} value={words} onChange={(next) => onChange(rewordOption(field, option, next))} />
              </Stack>
              {reordering ? (
                <ShiftButtons
                  name={words}
                  index={index}
                  count={field.options.length}
                  onShift={(steps) => onChange(shiftOption(field, option, steps))}
                />
              ) : (
                <IconButton icon="close" tone="muted" label={`Remove the option ${words}`} onPress={() => askToRemove(option)} />
              )}
            </Stack>
          );
        })}
        <Button kind="secondary" icon="plus" label="Add options" onPress={() => setAdding(true)} />
      </Field>
      {adding && <NewOptionsSheet onAdd={(options) => onChange(addOptions(field, options))} onClose={() => setAdding(false)} />}
      {removing !== null && (
        <RemovalSheet builder={builder} node={node} option={removing} onConfirm={() => remove(removing)} onClose={() => setRemoving(null)} />
      )}
    </Stack>
  );
};

export default OptionsEditor;
