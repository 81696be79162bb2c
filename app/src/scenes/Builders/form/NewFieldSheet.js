import { addField, fitsInside } from '#rules/editing/fields';
import { newFieldInput } from '#rules/editing/inputs';
import { FIELD_KINDS, hasAnswer, hasOptions, holdsFields, kindOf } from '#rules/forms/kinds/index';
import CheckField from '../../../components/CheckField';
import ChoiceField from '../../../components/ChoiceField';
import FormSheet from '../../../components/FormSheet';
import LoadState from '../../../components/LoadState';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import useForm from '../../../utils/useForm';
import { kindChoices } from '../choices';

/** Adds a field to the form, or to the compiled section or repeat that is its `holder`. */
const NewFieldSheet = ({ builder, holder, keys, onClose }) => {
  const form = useForm({
    schema: newFieldInput,
    initial: { kind: 'text' },
    onSubmit: (field) =>
      builder.edit((type) => addField(type, field, { inside: holder?.at, publishedKeys: keys.data, otherTypes: builder.otherTypes })),
  });
  const title = holder ? `Add to ${holder.field.label}` : 'Add a question';
  if (!keys.data) {
    return (
      <Sheet title={title} onClose={onClose}>
        <LoadState source={keys} />
      </Sheet>
    );
  }
  return (
    <FormSheet title={title} form={form} submitLabel="Add" onClose={onClose}>
      <TextField label="Label" placeholder="Was anyone hurt?" autoFocus {...form.field('label')} />
      <ChoiceField
        label="Kind"
        help={kindOf(form.values).help}
        options={kindChoices(FIELD_KINDS.filter((kind) => fitsInside({ kind }, holder)))}
        {...form.field('kind')}
      />
      {hasOptions(form.values) && <TextField label="Options" help="One to a line. You can paste a list." multiline {...form.field('options')} />}
      {hasAnswer(form.values) && !holdsFields(form.values) && <CheckField label="Required" {...form.field('required')} />}
    </FormSheet>
  );
};

export default NewFieldSheet;
