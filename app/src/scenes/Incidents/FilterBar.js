import { capitalize } from '#rules/text';
import { SEVERITIES } from '#rules/vocabulary';
import FilterPills from '../../components/FilterPills';
import HeaderPill from '../../components/HeaderPill';
import { useSites, useStatuses, useTypes } from '../../recoil/organization';

export const FILTERS = ['assignee', 'status', 'typeId', 'severity', 'siteId', 'overdue'];

const named = ({ id, name, archived }) => ({ value: id, label: archived ? `${name} (archived)` : name });

const useMenus = () => {
  const statuses = useStatuses();
  const types = useTypes();
  const sites = useSites();
  return [
    { name: 'status', label: 'Status', options: (statuses ?? []).map((status) => ({ value: status, label: status })) },
    { name: 'typeId', label: 'Type', options: types.map(named) },
    { name: 'severity', label: 'Severity', options: SEVERITIES.map((severity) => ({ value: severity, label: capitalize(severity) })) },
    sites.length > 1 && { name: 'siteId', label: 'Site', options: sites.map(named) },
  ].filter(Boolean);
};

/** `value` holds the filters under the names that `GET /incidents` takes. */
const FilterBar = ({ value, onChange }) => {
  const toggle = (name, on, label) => (
    <HeaderPill
      role="checkbox"
      label={label}
      aria-checked={Boolean(value[name])}
      icon={value[name] && 'check'}
      selected={Boolean(value[name])}
      onPress={() => onChange({ ...value, [name]: value[name] ? '' : on })}
    />
  );
  return (
    <FilterPills menus={useMenus()} value={value} onChange={onChange} first={toggle('assignee', 'me', 'Assigned to me')}>
      {toggle('overdue', 'true', 'Overdue')}
    </FilterPills>
  );
};

export default FilterBar;
