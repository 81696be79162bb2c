import { hasOptions } from '#rules/editing/options';
import { optionLabel } from '#rules/forms/format';
import ChoiceField from '../../../components/ChoiceField';
import DateField from '../../../components/DateField';
import NumberField from '../../../components/NumberField';
import TextField from '../../../components/TextField';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const optionsOf = (field, sites) => {
  if (field.key === '$siteId') return sites.map(({ id, name }) => ({ value: id, label: name }));
  return hasOptions(field) ? field.options.map((option) => ({ value: option, label: optionLabel(field, option) })) : undefined;
};

/** What a question is compared with. The `value` is a list, of one unless `several` options may be ticked. */
const ValueField = ({ field, sites, several, value, onChange, error }) => {
  const options = optionsOf(field, sites);
  if (options && several) return <ChoiceField label="Answer" help="Tick all that count." multiple {...{ options, value, onChange, error }} />;

  const input = { label: 'Answer', value: value[0], onChange: (answer) => onChange([answer]), error };
  if (options || field.kind === 'yesno') return <ChoiceField options={options ?? YES_OR_NO} {...input} />;
  if (field.kind === 'number') return <NumberField signed {...input} />;
  if (field.kind === 'date') return <DateField {...input} />;
  return <TextField help="Letter case and spaces around it do not matter." {...input} />;
};

export default ValueField;
