import { comparisonsFor, findSubject, holdsUnanswered, readTest, takesSeveral, takesValue, testProblem, writeTest } from '#rules/editing/comparisons';
import { subjectsFor } from '#rules/editing/conditions';
import { kindOf } from '#rules/forms/kinds/index';
import { invalid } from '#rules/problem';
import ChoiceField from '../../../components/ChoiceField';
import FormSheet from '../../../components/FormSheet';
import SelectField from '../../../components/SelectField';
import useForm from '../../../utils/useForm';
import { whoAsks } from '../choices';
import ValueField from './ValueField';

const detailOf = ({ field, within, owners }) => {
  if (field.fact) return 'About the case';
  const kind = [kindOf(field).name, within && `for some ${within.label}`].filter(Boolean).join(', ');
  return owners ? `${kind} · ${whoAsks(owners)}` : kind;
};

const choiceOf = (subject, index) => ({ value: index, label: subject.field.label, detail: detailOf(subject) });

const valuesFrom = (test, subjects) => {
  const subject = test ? findSubject(subjects, test) : -1;
  return subject < 0 ? {} : { subject, ...readTest(test, subjects[subject].field) };
};

/** Picks one test: a question, a comparison and a value. `test` is the one being changed, if any. */
const TestSheet = ({ title, test, scope, onPick, onClose }) => {
  const subjects = subjectsFor(scope.form, scope);
  const form = useForm({
    initial: valuesFrom(test, subjects),
    onSubmit: (picked) => {
      if (!subjects[picked.subject]) throw invalid({ subject: 'Choose the question that this rule looks at.' });
      const condition = writeTest(subjects[picked.subject], picked);
      const problem = testProblem(condition, scope, subjects[picked.subject]);
      if (problem) throw invalid({ values: problem });
      onPick(condition);
    },
  });
  const { subject, comparison, values } = form.values;
  const { field, owners } = subjects[subject] ?? {};

  const chooseSubject = (index) => {
    form.set('subject', index);
    form.set('comparison', comparisonsFor(subjects[index].field)[0].value);
    form.set('values', []);
  };
  const chooseComparison = (next) => {
    form.set('comparison', next);
    form.set('values', takesSeveral(next) ? values : values.slice(0, 1));
  };

  return (
    <FormSheet title={title} form={form} submitLabel="Use this condition" onClose={onClose}>
      <SelectField
        label="Question"
        help={owners && `${whoAsks(owners)}.`}
        options={subjects.map(choiceOf)}
        {...form.field('subject')}
        onChange={chooseSubject}
      />
      {field && (
        <ChoiceField
          label="Comparison"
          help={holdsUnanswered(field, comparison) ? 'This is also true while the question is unanswered or hidden.' : undefined}
          options={comparisonsFor(field)}
          value={comparison}
          onChange={chooseComparison}
        />
      )}
      {field && takesValue(comparison) && (
        <ValueField key={subject} field={field} sites={scope.sites} several={takesSeveral(comparison)} {...form.field('values')} />
      )}
    </FormSheet>
  );
};

export default TestSheet;
