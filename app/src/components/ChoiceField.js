import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import Field from './Field';
import Stack from './Stack';
import Text from './Text';
import { inputOutline } from './TextField';
import Touchable from './Touchable';

/** Big buttons for a few `options`, each `{ value, label }`. With `multiple` the value is a list; with `clearable` a second tap clears it. */
const ChoiceField = ({ options, value, onChange, multiple, clearable, ...field }) => {
  const isChosen = (option) => (multiple ? (value ?? []).includes(option.value) : value === option.value);
  const choose = (option) => {
    if (multiple) return onChange(options.filter((other) => isChosen(other) !== (other === option)).map((other) => other.value));
    return onChange(clearable && isChosen(option) ? undefined : option.value);
  };
  return (
    <Field {...field}>
      <Stack row wrap align="stretch" role={multiple ? 'group' : 'radiogroup'} aria-label={field.label}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen(option)}
            $chosen={isChosen(option)}
            $listed={multiple}
            $error={field.error}
            onPress={() => choose(option)}>
            {multiple && (
              <Icon
                name={isChosen(option) ? 'checkbox-marked' : 'checkbox-blank-outline'}
                tone={isChosen(option) ? 'onPrimary' : 'muted'}
                size={20}
              />
            )}
            <Text variant="label" center={!multiple} tone={isChosen(option) ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Choice>
        ))}
      </Stack>
    </Field>
  );
};

const Choice = styled(Touchable)`
  ${inputOutline}
  ${({ theme, $chosen }) => $chosen && `background-color: ${theme.colors.primary}; border-color: ${theme.colors.primary};`}
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  justify-content: ${({ $listed }) => ($listed ? 'flex-start' : 'center')};
  gap: 6px;
  min-width: 52px;
  max-width: 100%;
  padding: 8px 10px;
`;

export default ChoiceField;
