// The library's own JavaScript runs. Only its native view is replaced.
jest.mock('@react-native-community/datetimepicker/src/picker.ios', () => ({ __esModule: true, default: 'RNDateTimePicker' }));
