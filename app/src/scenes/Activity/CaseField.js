import { useState } from 'react';
import LoadState from '../../components/LoadState';
import SelectField from '../../components/SelectField';
import { useIncidentList } from '../../recoil/incidents';
import useSettledValue from '../../utils/useSettledValue';

const NONE = { value: null, label: 'None' };
const TYPING_PAUSE = 300;

const optionOf = ({ id, number, title }) => ({ value: id, label: number ? `#${number} ${title}` : title });

/** Picks one of the member's cases, searching all of them. `initialLabel` names the one that the field starts with. */
const CaseField = ({ initialLabel, value, onChange, error }) => {
  const [search, setSearch] = useState('');
  const [chosenLabel, setChosenLabel] = useState(initialLabel);
  const source = useIncidentList({ q: useSettledValue(search.trim(), TYPING_PAUSE) || undefined });
  const options = [...(search ? [] : [NONE]), ...source.items.map(optionOf)];
  const choose = (chosen) => {
    setChosenLabel(options.find((option) => option.value === chosen).label);
    onChange(chosen);
  };
  const status = (source.loading || source.error) && <LoadState source={source} compact />;
  return (
    <SelectField
      label="Incident"
      options={options}
      lookup={{ search, onSearch: setSearch, status, label: value ? chosenLabel : NONE.label }}
      value={value}
      onChange={choose}
      error={error}
    />
  );
};

export default CaseField;
