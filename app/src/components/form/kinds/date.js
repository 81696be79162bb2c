import DateField from '../../DateField';
import Stack from '../../Stack';

const Input = ({ field, path, ...input }) => <DateField clearable min={field.min} max={field.max} {...input} />;

const Settings = ({ setting }) => (
  <Stack gap={16}>
    <DateField label="Earliest date" clearable {...setting('min')} />
    <DateField label="Latest date" clearable {...setting('max')} />
  </Stack>
);

export default { Input, Settings, RuleInput: DateField };
