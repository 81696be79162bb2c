import { useState } from 'react';
import { capitalize, countOf } from '#rules/text';
import { ROLES } from '#rules/vocabulary';
import ChoiceField from '../../../components/ChoiceField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Diagram from './Diagram';

const VIEWS = ROLES.map((value) => ({ value, label: capitalize(value) }));

const summaryOf = ({ transitions }, role) => {
  if (!role) return 'Solid lines go on, and dashed ones go back. Tap a status to pick out its lines.';
  const open = transitions.filter(({ roles }) => roles.includes(role)).length;
  return `Open to ${role}s: ${open} of ${countOf(transitions.length, 'transition')}.${role === 'officer' ? ' They act only on cases that they reported or are assigned.' : ''}`;
};

/** A workflow's diagram, whole or as one role would meet it. */
const RoleDiagram = ({ workflow }) => {
  const [role, setRole] = useState();
  return (
    <Stack gap={12}>
      <ChoiceField label="See it as" help="Tap a role again for the whole workflow." clearable options={VIEWS} value={role} onChange={setRole} />
      <Text variant="caption" tone="muted" role="status">
        {summaryOf(workflow, role)}
      </Text>
      <Diagram key={role} workflow={workflow} role={role} />
    </Stack>
  );
};

export default RoleDiagram;
