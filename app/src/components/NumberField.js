import { useState } from 'react';
import { Platform } from 'react-native';
import { decimalMark, readNumber } from '#rules/forms/number';
import { isSame } from '#rules/forms/values';
import { deviceLocale } from '../services/session/clock';
import TextField from './TextField';

// The decimal pad of an iPhone has no minus sign.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' });

const valueOf = (text) => {
  if (text.trim() === '') return undefined;
  return readNumber(text, deviceLocale()).value ?? { typed: text };
};

const textOf = (value) => {
  if (typeof value !== 'number') return String(value?.typed ?? value ?? '');
  const plain = String(value).includes('e-') ? value.toFixed(15).replace(/0+$/, '') : String(value);
  return plain.replace('.', decimalMark(deviceLocale()));
};

/**
 * A number, read by the device's locale. Text that is no number yet is passed on as `{ typed }`: a draft keeps it, and no schema
 * can take it for another number. `signed` offers a minus sign.
 */
const NumberField = ({ value, onChange, error, signed, ...props }) => {
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const text = isSame(valueOf(typed), value) ? typed : textOf(value);
  const unreadable = value?.typed !== undefined && (error || !focused) && readNumber(text, deviceLocale()).error;
  const change = (next) => {
    setTyped(next);
    onChange(valueOf(next));
  };
  return (
    <TextField
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      autoCorrect={false}
      value={text}
      onChange={change}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      error={unreadable || error}
      {...props}
    />
  );
};

export default NumberField;
