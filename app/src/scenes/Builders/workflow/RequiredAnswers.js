import { nameQuestion } from '#rules/conditions/describe';
import { isRequiredBy, withoutRequired, withRequired } from '#rules/editing/workflow';
import { capitalize } from '#rules/text';
import { requiredQuestionsOf } from '#rules/workflows/demands';
import Field from '../../../components/Field';
import SelectField from '../../../components/SelectField';
import { whoAsks } from '../choices';
import PickedRow from '../PickedRow';

/** The questions that must be answered before a transition. `onChange` gets the transition's new settings. */
const RequiredAnswers = ({ transition, scope, onChange, error }) => {
  const questions = scope.pickable().filter((question) => !isRequiredBy(transition, question));
  const options = questions.map(({ field, repeat, owners }, index) => ({
    value: index,
    label: field.label,
    detail: [repeat && `For each ${repeat.label}`, whoAsks(owners)].filter(Boolean).join(' · '),
  }));
  return (
    <Field error={error}>
      <SelectField
        label="Answers it needs"
        help="Missing ones are asked for in the same step. One that a case hides or lacks is skipped."
        placeholder="Add a question"
        options={options}
        onChange={(index) => onChange(withRequired(transition, questions[index]))}
      />
      {requiredQuestionsOf(transition).map((question) => (
        <PickedRow
          key={question.fieldKey}
          words={capitalize(nameQuestion(question, scope, String))}
          onRemove={() => onChange(withoutRequired(transition, question.fieldKey))}
        />
      ))}
    </Field>
  );
};

export default RequiredAnswers;
