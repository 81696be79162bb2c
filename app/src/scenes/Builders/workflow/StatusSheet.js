import { useState } from 'react';
import { statusInput } from '#rules/editing/inputs';
import { touches } from '#rules/editing/renames';
import { addStatus, editStatus, formatHours, nameTransition, removeStatus, statusSettings } from '#rules/editing/workflow';
import { quote } from '#rules/forms/values';
import { capitalize } from '#rules/text';
import Button from '../../../components/Button';
import CheckField from '../../../components/CheckField';
import ConfirmSheet from '../../../components/ConfirmSheet';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import NumberField from '../../../components/NumberField';
import TextField from '../../../components/TextField';
import useForm from '../../../utils/useForm';
import Bullets from '../Bullets';

const CASES_STAY = 'Cases that are in it go on under their own version, until you move them.';

/** Edits a `status`, or adds one. */
const StatusSheet = ({ builder, status, onClose }) => {
  const workflow = builder.value;
  const isNew = status === undefined;
  const [removing, setRemoving] = useState(false);
  const form = useForm({
    schema: statusInput(workflow.statuses.filter((other) => other !== status)),
    initial: isNew ? {} : statusSettings(workflow, status),
    onSubmit: (settings) => builder.edit((current) => (isNew ? addStatus(current, settings) : editStatus(current, status, settings))),
  });
  const { closes, dueHours } = form.values;

  if (removing) {
    const lost = workflow.transitions
      .filter((transition) => touches(transition, status))
      .map(nameTransition)
      .map(capitalize);
    const remove = () => builder.edit((current) => removeStatus(current, status));
    return (
      <ConfirmSheet danger title={`Remove ${quote(status)}`} message={CASES_STAY} submitLabel="Remove" onConfirm={remove} onClose={onClose}>
        {lost.length > 0 && (
          <Notice tone="warning" title="These go with it">
            <Bullets items={lost} />
          </Notice>
        )}
      </ConfirmSheet>
    );
  }
  return (
    <FormSheet title={isNew ? 'Add a status' : 'Status'} form={form} submitLabel={isNew ? 'Add' : 'Apply'} onClose={onClose}>
      <TextField label="Name" help={isNew ? undefined : 'Its transitions follow a new name.'} autoFocus={isNew} {...form.field('name')} />
      <CheckField label="Closes the case" {...form.field('closes')} />
      {!closes && (
        <NumberField
          label="Due within, in hours"
          help={
            dueHours > 0
              ? `A case that rests here for more than ${formatHours(dueHours)} is marked overdue.`
              : 'A case that rests here for longer is marked overdue.'
          }
          placeholder="No limit"
          {...form.field('dueHours')}
        />
      )}
      {!isNew && <Button kind="danger" icon="trash-can-outline" label="Remove" onPress={() => setRemoving(true)} />}
    </FormSheet>
  );
};

export default StatusSheet;
