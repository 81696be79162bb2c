import styled, { css, useTheme } from 'styled-components/native';
import { color, textSize } from '../utils/theme';
import Field from './Field';

/** `onChange` gets the text. Other props go to the TextInput. */
const TextField = ({ label, help, required, error, value, onChange, ...props }) => {
  const { colors } = useTheme();
  return (
    <Field label={label} help={help} required={required} error={error}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        $error={error}
        {...props}
      />
    </Field>
  );
};

/** The outline that every input shares. */
export const inputOutline = css`
  min-height: 52px;
  border-width: 1px;
  border-radius: 12px;
  border-color: ${({ theme, $error }) => theme.colors[$error ? 'danger' : 'outline']};
  background-color: ${color('sheet')};
`;

const Input = styled.TextInput`
  ${inputOutline}
  ${({ multiline }) => multiline && 'min-height: 112px;'}
  padding: 12px;
  font-size: ${textSize(16)}px;
  color: ${color('text')};
`;

export default TextField;
