import { useState } from 'react';
import styled from 'styled-components/native';
import { fold } from '#rules/text';
import Icon from '../icons/Icon';
import Card from './Card';
import Field from './Field';
import Sheet from './Sheet';
import Stack from './Stack';
import Text from './Text';
import TextField, { inputOutline } from './TextField';
import Touchable from './Touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 50;

const OptionSheet = ({ title, options, value, lookup, onChoose, onClose }) => {
  const [typed, setTyped] = useState('');
  const { search = typed, onSearch = setTyped, status } = lookup ?? {};
  const matches = lookup ? options : options.filter((option) => fold(`${option.label} ${option.detail ?? ''}`).includes(fold(search)));
  return (
    <Sheet title={title} onClose={onClose}>
      {(Boolean(lookup) || options.length >= SEARCH_FROM) && (
        <TextField aria-label="Search" placeholder="Search" value={search} onChange={onSearch} autoCorrect={false} />
      )}
      <Stack role="radiogroup" aria-label={title}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Card key={String(option.value)} row role="radio" aria-checked={option.value === value} onPress={() => onChoose(option.value)}>
            <Stack grow gap={0}>
              <Text bold={option.value === value}>{option.label}</Text>
              {Boolean(option.detail) && (
                <Text variant="caption" tone="muted">
                  {option.detail}
                </Text>
              )}
            </Stack>
            {option.value === value && <Icon name="check" tone="primary" />}
          </Card>
        ))}
      </Stack>
      {status || (matches.length === 0 && <Text tone="muted">Nothing matches.</Text>)}
      {matches.length > MOST_SHOWN && <Text tone="muted">{`Search to find the ${lookup ? 'others' : `other ${matches.length - MOST_SHOWN}`}.`}</Text>}
    </Sheet>
  );
};

/**
 * One of many `options`, each `{ value, label, detail? }`, picked from a sheet that can be searched. With `lookup`, which is
 * `{ search, onSearch, status, label }`, the caller does the searching, and gives the `label` of the value, which may not be among the results.
 */
const SelectField = ({ options, value, onChange, lookup, placeholder = 'Choose', ...field }) => {
  const [open, setOpen] = useState(false);
  const shown = lookup?.label ?? options.find((option) => option.value === value)?.label;
  const choose = (chosen) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <Field {...field}>
      <Box aria-label={`${field.label}: ${shown ?? placeholder}`} $error={field.error} onPress={() => setOpen(true)}>
        <Text tone={shown ? 'text' : 'muted'}>{shown ?? placeholder}</Text>
        <Icon name="chevron-down" />
      </Box>
      {open && <OptionSheet title={field.label} options={options} value={value} lookup={lookup} onChoose={choose} onClose={() => setOpen(false)} />}
    </Field>
  );
};

const Box = styled(Touchable)`
  ${inputOutline}
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px;
`;

export default SelectField;
