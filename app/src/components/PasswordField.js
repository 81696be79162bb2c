import { useState } from 'react';
import styled from 'styled-components/native';
import { MIN_PASSWORD } from '#rules/accounts/inputs';
import { color, textSize, TOUCH_SIZE } from '../utils/theme';
import Field from './Field';
import IconButton from './IconButton';
import Stack from './Stack';
import { inputOutline } from './TextField';

/** A password that can be revealed, so it need not be typed twice. `isNew` states the rule and lets a password manager suggest one. */
const PasswordField = ({ label = 'Password', isNew, error, value, onChange, ...props }) => {
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} help={isNew && `At least ${MIN_PASSWORD} characters. A few words work well.`} error={error}>
      <Stack justify="center">
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          secureTextEntry={!revealed}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          $error={error}
          {...props}
        />
        <Reveal
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide what is typed' : 'Show what is typed'}
          tone="muted"
          onPress={() => setRevealed(!revealed)}
        />
      </Stack>
    </Field>
  );
};

const Input = styled.TextInput`
  ${inputOutline}
  padding: 12px ${TOUCH_SIZE + 4}px 12px 12px;
  font-size: ${textSize(16)}px;
  color: ${color('text')};
`;

const Reveal = styled(IconButton)`
  position: absolute;
  right: 2px;
`;

export default PasswordField;
