import ChoiceField from '../../ChoiceField';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const Input = ({ field, path, ...input }) => <ChoiceField clearable={!input.required} options={YES_OR_NO} {...input} />;

const RuleInput = (input) => <ChoiceField options={YES_OR_NO} {...input} />;

export default { Input, RuleInput };
