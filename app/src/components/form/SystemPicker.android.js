import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android's own dialog. It is opened once: opening it again on a redraw would undo what the officer had turned it to. */
const SystemPicker = ({ settings, onPick, onClose }) => {
  const pick = useEffectEvent((_, date) => onPick(date));
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...settings, is24Hour: true, onValueChange: pick, onDismiss: onClose, onError: onClose })
  );
  useEffect(() => {
    open();
  }, []);
  return null;
};

export default SystemPicker;
