import { formatAnswer } from '#rules/forms/format';
import CheckField from '../../CheckField';
import NumberField from '../../NumberField';
import Stack from '../../Stack';
import TextField from '../../TextField';

const Input = ({ field, path, value, ...input }) => (
  <TextField multiline={field.multiline} value={typeof value === 'string' ? value : formatAnswer(field, value)} {...input} />
);

const Settings = ({ setting }) => (
  <Stack gap={16}>
    <CheckField label="Several lines" help="For a longer account." {...setting('multiline')} />
    <NumberField label="Most characters" placeholder="No limit" {...setting('maxLength')} />
  </Stack>
);

const RuleInput = (input) => <TextField help="Letter case and spaces around it do not matter." {...input} />;

export default { Input, Settings, RuleInput };
