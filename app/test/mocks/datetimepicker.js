// The library's own JavaScript runs. Only the iPhone's native view and Android's native dialogs are replaced.
jest.mock('@react-native-community/datetimepicker/src/picker.ios', () => ({ __esModule: true, default: 'RNDateTimePicker' }));

for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({ open: jest.fn() }));
}
