import { useState } from 'react';
import { describeCondition } from '#rules/conditions/describe';
import { shapeProblem } from '#rules/conditions/shape';
import Field from '../../../components/Field';
import Notice from '../../../components/Notice';
import RuleGroup from './RuleGroup';

/**
 * A condition that is picked part by part, and read back as a sentence that starts with `lead`. `otherwise` says what holds
 * without one. `scope` is a builder's, perhaps with `repeatKey` and `without`: what the rule can look at.
 */
const RuleField = ({ label, lead, otherwise, value, onChange, scope, error }) => {
  const [refusal, setRefusal] = useState(null);
  const change = (condition) => {
    const problem = condition && shapeProblem(condition);
    setRefusal(problem);
    if (!problem) onChange(condition);
  };
  return (
    <Field label={label} help={value ? undefined : otherwise} error={refusal || error} role="group" aria-label={label}>
      {Boolean(value) && <Notice icon="source-branch" message={`${lead} ${describeCondition(value, scope)}.`} />}
      <RuleGroup outermost condition={value} onChange={change} scope={scope} />
    </Field>
  );
};

export default RuleField;
