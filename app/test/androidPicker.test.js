import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import DateTimeField from '../src/components/DateTimeField';
import { renderInApp } from './support/render';

// Jest resolves files as an iPhone does, so Android's are put in their place, down to the promises of its two native dialogs.
jest.mock('../src/components/form/SystemPicker', () => jest.requireActual('../src/components/form/SystemPicker.android'));
jest.mock('@react-native-community/datetimepicker', () => require('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'));
jest.mock('@react-native-community/datetimepicker/src/picker.ios', () => ({
  date: require('@react-native-community/datetimepicker/src/datepicker.android').default,
  time: require('@react-native-community/datetimepicker/src/timepicker.android').default,
}));

let held;
let setZone;

const Field = () => {
  const [value, setValue] = useState('2027-01-05T01:00:00.000Z');
  const [zone, chooseZone] = useState('Asia/Tokyo');
  [held, setZone] = [value, chooseZone];
  return <DateTimeField label="When" zone={zone} value={value} onChange={setValue} />;
};

test("Android's dialog gets the site's digits, opens once however the form redraws, and answers to the latest form", async () => {
  let answer;
  TimeDialog.open.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  renderInApp(<Field />);
  fireEvent.press(screen.getByLabelText('When, time: 10:00'));
  act(() => setZone('UTC'));
  await act(async () => answer({ action: 'timeSetAction', timestamp: Date.parse('2000-01-01T08:15Z'), utcOffset: 0 }));
  expect(TimeDialog.open.mock.calls).toEqual([[expect.objectContaining({ value: Date.parse('2000-01-01T10:00Z'), timeZoneName: 'GMT' })]]);
  expect(held).toBe('2027-01-05T08:15:00.000Z');
});

test("Android's dialog changes nothing when it is dismissed, and opens again", async () => {
  DateDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });
  DateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: Date.parse('2027-01-02T12:00Z'), utcOffset: 0 });
  renderInApp(<Field />);
  await act(async () => fireEvent.press(screen.getByLabelText('When, date: 5 Jan 2027')));
  expect(held).toBe('2027-01-05T01:00:00.000Z');
  await act(async () => fireEvent.press(screen.getByLabelText('When, date: 5 Jan 2027')));
  expect(held).toBe('2027-01-02T01:00:00.000Z');
});
