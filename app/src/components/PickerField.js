import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { textSize } from '../utils/theme';
import Field from './Field';
import { inputOutline } from './TextField';

// A browser's select brings a border and a font of its own.
const LOOK = Platform.select({
  web: { minHeight: 50, marginRight: 10, paddingHorizontal: 8, borderWidth: 0, borderRadius: 12, fontSize: textSize(16) },
});
const WHEEL_HEIGHT = 132;

/** One of some words, in the platform's own picker. It always has a value. */
const PickerField = ({ options, value, onChange, ...field }) => {
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <Outline $error={field.error}>
        <Picker
          accessibilityLabel={field.label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.muted}
          style={[{ color: colors.text, backgroundColor: colors.sheet }, LOOK]}
          itemStyle={{ height: WHEEL_HEIGHT, fontSize: 18, color: colors.text }}>
          {options.map((option) => (
            <Picker.Item key={option} label={option} value={option} />
          ))}
        </Picker>
      </Outline>
    </Field>
  );
};

const Outline = styled.View`
  ${inputOutline}
  justify-content: center;
  overflow: hidden;
`;

export default PickerField;
