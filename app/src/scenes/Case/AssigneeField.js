import { capitalize } from '#rules/text';
import SelectField from '../../components/SelectField';
import { useMembers } from '../../recoil/organization';
import { useMember } from '../../recoil/session';

/** The active members, oneself first. With `nobody`, the case can also be left unassigned. */
const AssigneeField = ({ nobody, ...field }) => {
  const { id: myId } = useMember();
  const options = useMembers()
    .filter(({ active }) => active)
    .sort((a, b) => (b.id === myId) - (a.id === myId) || a.displayName.localeCompare(b.displayName))
    .map(({ id, displayName, role }) => ({ value: id, label: id === myId ? `${displayName} (me)` : displayName, detail: capitalize(role) }));
  return <SelectField label="Assignee" options={nobody ? [...options, { value: null, label: 'Nobody' }] : options} {...field} />;
};

export default AssigneeField;
