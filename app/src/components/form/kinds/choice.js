import ChoiceField from '../../ChoiceField';
import SelectField from '../../SelectField';
import { MOST_BUTTONS, optionsOf } from '../options';

const NO_ANSWER = { value: null, label: 'No answer' };

/** One of a field's options: big buttons for a few, a list that can be searched for many. A double tap never undoes a required answer. */
const Input = ({ field, path, ...input }) => {
  const options = optionsOf(field);
  if (options.length <= MOST_BUTTONS) return <ChoiceField clearable={!input.required} options={options} {...input} />;
  const offered = input.value === undefined || input.required ? options : [NO_ANSWER, ...options];
  return <SelectField options={offered} {...input} onChange={(chosen) => input.onChange(chosen ?? undefined)} />;
};

export default { Input };
