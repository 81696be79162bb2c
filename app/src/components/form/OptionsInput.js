import { useState } from 'react';
import { optionLabel } from '#rules/forms/format';
import { fold } from '#rules/text';
import ChoiceField from '../ChoiceField';
import Field from '../Field';
import SelectField from '../SelectField';
import Text from '../Text';
import TextField from '../TextField';

const MOST_BUTTONS = 12;
const NO_ANSWER = { value: null, label: 'No answer' };

const optionsOf = (field) => (field.options ?? []).map((value) => ({ value, label: optionLabel(field, value) }));

/** One of a field's options: big buttons for a few, a list that can be searched for many. A double tap never undoes a required answer. */
export const OneOption = ({ field, ...input }) => {
  const options = optionsOf(field);
  if (options.length <= MOST_BUTTONS) return <ChoiceField clearable={!input.required} options={options} {...input} />;
  const offered = input.value === undefined || input.required ? options : [NO_ANSWER, ...options];
  return <SelectField options={offered} {...input} onChange={(chosen) => input.onChange(chosen ?? undefined)} />;
};

/** Any number of a field's options. Of a long list it shows those ticked and those that match a search. */
export const ManyOptions = ({ field, value, onChange, ...input }) => {
  const [search, setSearch] = useState('');
  const options = optionsOf(field);
  const ticked = Array.isArray(value) ? value : [];
  if (options.length <= MOST_BUTTONS) return <ChoiceField multiple options={options} value={ticked} onChange={onChange} {...input} />;

  const matches = options.filter((option) => fold(option.label).includes(fold(search)));
  const offered = new Set([...ticked, ...matches.slice(0, MOST_BUTTONS).map((option) => option.value)]);
  const others = matches.filter((option) => !offered.has(option.value)).length;
  return (
    <Field {...input}>
      <TextField aria-label={`Search ${input.label}`} placeholder="Search" value={search} onChange={setSearch} autoCorrect={false} />
      <ChoiceField multiple options={options.filter((option) => offered.has(option.value))} value={ticked} onChange={onChange} />
      {matches.length === 0 && <Text tone="muted">Nothing matches.</Text>}
      {others > 0 && <Text tone="muted">{`Search to find the other ${others}.`}</Text>}
    </Field>
  );
};
