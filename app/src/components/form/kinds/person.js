import Card from '../../Card';
import Field from '../../Field';
import PersonInputs from '../PersonInputs';

const Input = ({ field, path, value, onChange, ...input }) => (
  <Field {...input}>
    <Card gap={16} role="group" aria-label={input.label}>
      <PersonInputs path={path} value={value} onChange={onChange} />
    </Card>
  </Field>
);

export default { Input };
