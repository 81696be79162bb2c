import { hasOptions } from '#rules/forms/kinds/index';
import ChoiceField from '../../../components/ChoiceField';
import KIND_INPUTS from '../../../components/form/kinds';
import { optionsOf } from '../../../components/form/options';

const choicesOf = (field, sites) => {
  if (field.key === '$siteId') return sites.map(({ id, name }) => ({ value: id, label: name }));
  return hasOptions(field) ? optionsOf(field) : undefined;
};

/** What a question is compared with. The `value` is a list, of one unless `several` options may be ticked. */
const ValueField = ({ field, sites, several, value, onChange, error }) => {
  const options = choicesOf(field, sites);
  if (options && several) return <ChoiceField label="Answer" help="Tick all that count." multiple {...{ options, value, onChange, error }} />;

  const input = { label: 'Answer', value: value[0], onChange: (answer) => onChange([answer]), error };
  const { RuleInput } = KIND_INPUTS[field.kind];
  return options ? <ChoiceField options={options} {...input} /> : <RuleInput {...input} />;
};

export default ValueField;
