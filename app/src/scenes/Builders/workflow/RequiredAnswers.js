import Field from '../../../components/Field';
import SelectField from '../../../components/SelectField';
import PickedRow from '../PickedRow';

/** The keys of the questions that must be answered before a transition. */
const RequiredAnswers = ({ form, value: keys, onChange, error }) => {
  const options = [...form.questions]
    .filter(([key, { field }]) => key === field.key && !keys.includes(key))
    .map(([key, { field, repeatKey }]) => ({
      value: key,
      label: field.label,
      detail: repeatKey && `For each ${form.questions.get(repeatKey).field.label}`,
    }));
  return (
    <Field error={error}>
      <SelectField
        label="Answers it needs"
        help="Missing ones are asked for in the same step. One that a case hides or lacks is skipped."
        placeholder="Add a question"
        options={options}
        onChange={(key) => onChange([...keys, key])}
      />
      {keys.map((key) => (
        <PickedRow key={key} words={form.questions.get(key)?.field.label ?? key} onRemove={() => onChange(keys.filter((other) => other !== key))} />
      ))}
    </Field>
  );
};

export default RequiredAnswers;
