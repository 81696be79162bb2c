import { useState } from 'react';
import { capitalize } from '#rules/text';
import { SEVERITIES } from '#rules/vocabulary';
import ChoiceField from '../../components/ChoiceField';
import HeaderPill from '../../components/HeaderPill';
import HeaderStrip from '../../components/HeaderStrip';
import Sheet from '../../components/Sheet';
import { useSites, useTypes } from '../../recoil/organization';
import { useServerData } from '../../recoil/server';

const SWITCHES = [
  { name: 'assignee', label: 'Assigned to me', on: 'me' },
  { name: 'overdue', label: 'Overdue', on: 'true' },
];

const named = ({ id, name, archived }) => ({ value: id, label: archived ? `${name} (archived)` : name });

const useMenus = () => {
  const { data: statuses } = useServerData('/statuses', { keep: true });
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
  const menus = useMenus();
  const [openName, setOpenName] = useState(null);
  const open = menus.find(({ name }) => name === openName);
  const set = (name, choice) => {
    setOpenName(null);
    onChange({ ...value, [name]: choice });
  };
  return (
    <>
      <HeaderStrip>
        {menus.map(({ name, label, options }) => {
          const chosen = options.find((option) => option.value === value[name])?.label;
          return (
            <HeaderPill
              key={name}
              label={chosen ?? label}
              aria-label={`${label}: ${chosen ?? 'Any'}`}
              iconAfter="chevron-down"
              selected={Boolean(chosen)}
              onPress={() => setOpenName(name)}
            />
          );
        })}
        {SWITCHES.map(({ name, label, on }) => (
          <HeaderPill
            key={name}
            role="checkbox"
            label={label}
            aria-checked={Boolean(value[name])}
            icon={value[name] && 'check'}
            selected={Boolean(value[name])}
            onPress={() => set(name, value[name] ? '' : on)}
          />
        ))}
      </HeaderStrip>
      {open && (
        <Sheet title={open.label} onClose={() => setOpenName(null)}>
          <ChoiceField
            options={[{ value: '', label: 'Any' }, ...open.options]}
            value={value[open.name] ?? ''}
            onChange={(choice) => set(open.name, choice)}
          />
        </Sheet>
      )}
    </>
  );
};

export default FilterBar;
