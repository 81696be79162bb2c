import { useState } from 'react';
import ChoiceField from './ChoiceField';
import HeaderPill from './HeaderPill';
import HeaderStrip from './HeaderStrip';
import Sheet from './Sheet';

/** A header's strip of filters. Each of `menus`, `{ name, label, options }`, sets its name in `value`. `first` and children are further pills. */
const FilterPills = ({ menus, value, onChange, first, children }) => {
  const [openName, setOpenName] = useState(null);
  const open = menus.find(({ name }) => name === openName);
  const choose = (choice) => {
    setOpenName(null);
    onChange({ ...value, [open.name]: choice });
  };
  return (
    <>
      <HeaderStrip>
        {first}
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
        {children}
      </HeaderStrip>
      {open && (
        <Sheet title={open.label} onClose={() => setOpenName(null)}>
          <ChoiceField options={[{ value: '', label: 'Any' }, ...open.options]} value={value[open.name] ?? ''} onChange={choose} />
        </Sheet>
      )}
    </>
  );
};

export default FilterPills;
