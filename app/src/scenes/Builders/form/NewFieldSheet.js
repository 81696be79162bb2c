import { addField, fitsInside, holdsFields } from '#rules/editing/fields';
import { newFieldInput } from '#rules/editing/inputs';
import { hasOptions } from '#rules/editing/options';
import { FIELD_KINDS } from '#rules/forms/kinds';
import CheckField from '../../../components/CheckField';
import ChoiceField from '../../../components/ChoiceField';
import FormSheet from '../../../components/FormSheet';
import LoadState from '../../../components/LoadState';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import useForm from '../../../utils/useForm';
import { kindChoices } from '../choices';

const KIND_HELP = {
  section: 'A titled group of questions, which one rule can show or hide.',
  repeat: 'The same questions for each person or item. Name one of them, such as Injured person.',
  person: 'A name, a role and a contact.',
};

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
        help={KIND_HELP[form.values.kind]}
        options={kindChoices(FIELD_KINDS.filter((kind) => fitsInside({ kind }, holder)))}
        {...form.field('kind')}
      />
      {hasOptions(form.values) && <TextField label="Options" help="One to a line. You can paste a list." multiline {...form.field('options')} />}
      {!holdsFields(form.values) && <CheckField label="Required" {...form.field('required')} />}
    </FormSheet>
  );
};

export default NewFieldSheet;
