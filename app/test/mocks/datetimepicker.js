// The library's own JavaScript runs. Only its native ends are replaced: the iPhone's view, and the promises of Android's two dialogs.
jest.mock('@react-native-community/datetimepicker/src/picker.ios', () => ({ __esModule: true, default: 'RNDateTimePicker' }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({ __esModule: true, default: { open: jest.fn() } }));
