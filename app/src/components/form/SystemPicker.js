import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import Button from '../Button';
import Sheet from '../Sheet';
import Stack from '../Stack';

/** The iPhone's calendar or wheels. They report every turn, so the choice counts only on Done. */
const SystemPicker = ({ title, settings, onPick, onClose }) => {
  const { colors, dark } = useTheme();
  const [picked, setPicked] = useState(settings.value);
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={() => onPick(picked)} />}>
      <Stack align="center">
        <DateTimePicker
          {...settings}
          value={picked}
          display={settings.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.primary}
          onValueChange={(_, date) => setPicked(date)}
        />
      </Stack>
    </Sheet>
  );
};

export default SystemPicker;
