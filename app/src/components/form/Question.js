import { memo } from 'react';
import { formatAnswer } from '#rules/forms/format';
import Card from '../Card';
import ChoiceField from '../ChoiceField';
import DateField from '../DateField';
import Field from '../Field';
import NumberField from '../NumberField';
import TextField from '../TextField';
import Anchor from './Anchor';
import { ManyOptions, OneOption } from './OptionsInput';
import PersonInputs from './PersonInputs';

const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

// The one place where a field's kind becomes an input.
const INPUTS = {
  text: (field, { value, ...input }) => (
    <TextField multiline={field.multiline} value={typeof value === 'string' ? value : formatAnswer(field, value)} {...input} />
  ),
  number: (field, input) => <NumberField signed={!(field.min >= 0)} {...input} />,
  choice: (field, input) => <OneOption field={field} {...input} />,
  multi: (field, input) => <ManyOptions field={field} {...input} />,
  yesno: (_, input) => <ChoiceField clearable={!input.required} options={YES_NO} {...input} />,
  date: (field, input) => <DateField clearable min={field.min} max={field.max} {...input} />,
  person: (_, { value, onChange, ...input }, path) => (
    <Field {...input}>
      <Card gap={16} role="group" aria-label={input.label}>
        <PersonInputs path={path} value={value} onChange={onChange} />
      </Card>
    </Field>
  ),
};

/** One question of a form. `path` names its answer, such as `injured.0.name`. */
const Question = ({ field, path, onAnswer, ...input }) => (
  <Anchor path={`answers.${path}`}>
    {INPUTS[field.kind](field, { label: field.label, help: field.help, onChange: (value) => onAnswer(path, value), ...input }, `answers.${path}`)}
  </Anchor>
);

export default memo(Question);
