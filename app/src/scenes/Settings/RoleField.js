import { capitalize } from '#rules/text';
import { ROLES } from '#rules/vocabulary';
import ChoiceField from '../../components/ChoiceField';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

export const DUTIES = {
  officer: 'Files reports and logs shifts. Sees only the incidents they reported or are assigned.',
  investigator: 'Sees every incident, assigns cases, assesses risk and works them to a close.',
  director: 'Does all that an investigator does, and manages members, forms, workflows and integrations.',
};

const OPTIONS = ROLES.map((role) => ({ value: role, label: capitalize(role) }));

const RoleField = (field) => (
  <Stack>
    <ChoiceField label="Role" options={OPTIONS} {...field} />
    <Text variant="caption" tone="muted" aria-live="polite">
      {DUTIES[field.value]}
    </Text>
  </Stack>
);

export default RoleField;
