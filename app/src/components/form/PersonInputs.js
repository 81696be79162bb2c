import { capitalize } from '#rules/text';
import { PERSON_ROLES } from '#rules/vocabulary';
import ChoiceField from '../ChoiceField';
import TextField from '../TextField';
import Anchor from './Anchor';

const ROLES = PERSON_ROLES.map((role) => ({ value: role, label: capitalize(role) }));

/** A person's name, role and contact. With `required`, the name and role must be given. `errors` are by full path. */
const PersonInputs = ({ path, value, onChange, required, errors }) => {
  const part = (key) => ({ value: value?.[key], onChange: (next) => onChange({ ...value, [key]: next }), error: errors?.[`${path}.${key}`] });
  return (
    <>
      <Anchor path={`${path}.name`}>
        <TextField label="Name" required={required} autoCapitalize="words" autoCorrect={false} autoComplete="off" {...part('name')} />
      </Anchor>
      <Anchor path={`${path}.role`}>
        <ChoiceField label="Role" required={required} clearable={!required} options={ROLES} {...part('role')} />
      </Anchor>
      <Anchor path={`${path}.contact`}>
        <TextField label="Contact" placeholder="Phone or e-mail" autoCapitalize="none" autoCorrect={false} autoComplete="off" {...part('contact')} />
      </Anchor>
    </>
  );
};

export default PersonInputs;
