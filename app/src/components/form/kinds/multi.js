import { useState } from 'react';
import { fold } from '#rules/text';
import ChoiceField from '../../ChoiceField';
import Field from '../../Field';
import Text from '../../Text';
import TextField from '../../TextField';
import BoundFields from '../BoundFields';
import { MOST_BUTTONS, optionsOf } from '../options';

/** Any number of a field's options. Of a long list it shows those ticked and those that match a search. */
const Input = ({ field, path, value, onChange, ...input }) => {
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

const Settings = ({ setting }) => <BoundFields labels={['Fewest choices', 'Most choices']} setting={setting} />;

export default { Input, Settings };
