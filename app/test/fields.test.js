import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { check, time } from '#rules/input';
import DateField from '../src/components/DateField';
import DateTimeField from '../src/components/DateTimeField';
import NumberField from '../src/components/NumberField';
import * as clock from '../src/services/session/clock';
import { renderInApp } from './support/render';

let held;

const Holder = ({ as: Input, initial, ...props }) => {
  const [value, setValue] = useState(initial);
  held = value;
  return <Input value={value} onChange={setValue} {...props} />;
};

afterEach(() => jest.restoreAllMocks());

const picker = () => screen.UNSAFE_getByType('RNDateTimePicker');

/** Turns the iPhone's picker to the digits of a time written in GMT, and presses Done. */
const pick = (label, digits) => {
  fireEvent.press(screen.getByLabelText(label));
  expect(picker().props.timeZoneName).toBe('GMT');
  act(() => picker().props.onChange({ nativeEvent: { timestamp: Date.parse(`${digits}Z`), utcOffset: 0 } }));
  fireEvent.press(screen.getByText('Done'));
};

describe('a number', () => {
  const type = (locale, text, initial) => {
    jest.spyOn(clock, 'deviceLocale').mockReturnValue(locale);
    renderInApp(<Holder as={NumberField} label="Value" initial={initial} />);
    if (text !== undefined) fireEvent.changeText(screen.getByLabelText('Value'), text);
  };

  test.each([
    ['de-DE', '12,5', 12.5],
    ['en-US', ' 12.5 ', 12.5],
    ['en-US', '1,250.00', 1250],
    ['en-US', '0', 0],
  ])('in %s, "%s" is %d and stays on screen as typed', (locale, text, number) => {
    type(locale, text);
    expect(held).toBe(number);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue(text);
  });

  test('text that could mean two numbers is no number, and says why once the officer moves on', () => {
    type('de-DE');
    fireEvent(screen.getByLabelText('Value'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Value'), '1.250');
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(screen.getByLabelText('Value'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(/could mean two numbers/);
    expect(held).toEqual({ typed: '1.250' });
  });

  test.each([
    [{ typed: '12,5,0' }, '12,5,0'],
    [1.125, '1,125'],
    [0.0000001, '0,0000001'],
  ])('%j comes back from a draft as "%s"', (saved, shown) => {
    type('de-DE', undefined, saved);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue(shown);
  });
});

describe('a time', () => {
  const show = (zone, initial) => renderInApp(<Holder as={DateTimeField} label="Occurred at" zone={zone} initial={initial} />);

  test("it is shown and entered on the site's clocks, with their label", () => {
    show('Asia/Tokyo', '2027-01-05T01:00:00.000Z');
    expect(screen.getByText('JST')).toBeVisible();
    pick('Occurred at, time: 10:00', '2000-01-01T08:15');
    expect(held).toBe('2027-01-04T23:15:00.000Z');
    pick('Occurred at, date: 5 Jan 2027', '2027-01-02T12:00');
    expect(held).toBe('2027-01-01T23:15:00.000Z');
  });

  test('a time that the clocks skipped says so, and is no time at all until it is changed', () => {
    show('America/New_York', '2026-03-08T06:00:00.000Z');
    pick('Occurred at, time: 01:00', '2000-01-01T02:30');
    expect(screen.getByRole('alert')).toHaveTextContent(/clocks skipped 02:30 on 8 Mar 2026/);
    expect(check(time, held).data).toBeUndefined();
    pick('Occurred at, time: 02:30', '2000-01-01T03:30');
    expect(held).toBe('2026-03-08T07:30:00.000Z');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a time that the clocks repeated offers both', () => {
    show('Europe/Berlin', '2026-10-25T10:00:00.000Z');
    pick('Occurred at, time: 11:00', '2000-01-01T02:30');
    expect(screen.getByRole('radio', { name: 'First, 02:30 CEST' })).toBeChecked();
    fireEvent.press(screen.getByText('Second, 02:30 CET'));
    expect(held).toBe('2026-10-25T01:30:00.000Z');
  });

  test('"10 minutes ago" is one tap, by the corrected clock', () => {
    jest.spyOn(clock, 'now').mockReturnValue(Date.parse('2026-06-01T00:05Z'));
    show('UTC');
    fireEvent.press(screen.getByText('10 minutes ago'));
    expect(held).toBe('2026-05-31T23:55:00.000Z');
  });

  test('closing the picker without Done changes nothing', () => {
    show('UTC', '2026-06-01T09:00:30.000Z');
    fireEvent.press(screen.getByLabelText('Occurred at, time: 09:00'));
    act(() => picker().props.onChange({ nativeEvent: { timestamp: 0, utcOffset: 0 } }));
    fireEvent.press(screen.getByLabelText('Dismiss'));
    expect(held).toBe('2026-06-01T09:00:30.000Z');
  });
});

test('a date is the day that was tapped, at either end of it', () => {
  renderInApp(<Holder as={DateField} label="Last seen" clearable />);
  pick('Last seen: not set', '2026-12-31T23:59');
  expect(held).toBe('2026-12-31');
  pick('Last seen: 31 Dec 2026', '2026-03-01T00:00');
  expect(held).toBe('2026-03-01');
  fireEvent.press(screen.getByLabelText('Clear Last seen'));
  expect(held).toBeUndefined();
});
