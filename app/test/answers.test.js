import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ask, is, need } from '#rules/starters/parts';
import AnswerFields from '../src/components/form/AnswerFields';
import FormBody from '../src/components/form/FormBody';
import { renderInApp } from './support/render';

const mockDrawn = [];
jest.mock('../src/components/TextField', () => {
  const actual = jest.requireActual('../src/components/TextField');
  const Counted = (props) => mockDrawn.push(props.label) && actual.default(props);
  return { ...actual, __esModule: true, default: Counted };
});

let held;

const Form = ({ initial = {}, ...props }) => {
  const [answers, setAnswers] = useState(initial);
  held = answers;
  return <AnswerFields answers={answers} onChange={setAnswers} context={{}} {...props} />;
};

const choose = (label, option, scope = screen) => fireEvent.press(within(scope.getByLabelText(label)).getByText(option));
const texts = (count) => Array.from({ length: count }, (_, index) => ask(`q${index}`, `Question ${index}`, 'text'));

const CHAIN = [
  need('injury', 'Injury?', 'yesno'),
  need('treated', 'Treated?', 'yesno', { showIf: is('injury') }),
  need('hospital', 'Hospital', 'text', { showIf: is('treated') }),
];

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a chain of follow-ups hides together, and comes back with its answers', () => {
  renderInApp(<Form fields={CHAIN} />);
  choose('Injury?', 'Yes');
  choose('Treated?', 'Yes');
  fireEvent.changeText(screen.getByLabelText('Hospital'), 'St Mary');
  choose('Injury?', 'No');
  expect(screen.queryByLabelText('Treated?')).toBeNull();
  expect(screen.queryByLabelText('Hospital')).toBeNull();
  choose('Injury?', 'Yes');
  expect(screen.getByLabelText('Hospital')).toHaveDisplayValue('St Mary');
});

test('every kind of field gives the answer that the server expects, even under a key like "constructor"', () => {
  const doors = Array.from({ length: 40 }, (_, index) => `Door ${index}`);
  const fields = [
    ask('constructor', 'Notes', 'text'),
    ask('about', 'About', 'section', { fields: [ask('value', 'Value', 'number'), ask('who', 'Who', 'person')] }),
    ask('way', 'Way in', 'choice', { options: ['door', 'roof'], optionLabels: { roof: 'Skylight' } }),
    ask('door', 'Door', 'choice', { options: doors }),
    ask('checked', 'Checked', 'multi', { options: doors }),
  ];
  renderInApp(<Form fields={fields} />);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Glass');
  fireEvent.changeText(screen.getByLabelText('Value'), '40');
  fireEvent.changeText(screen.getByLabelText('Name'), 'O’Brien');
  choose('Role', 'Witness');
  choose('Way in', 'Skylight');
  fireEvent.press(screen.getByLabelText('Door: Choose'));
  fireEvent.press(screen.getByRole('radio', { name: 'Door 30' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Door 2' }));
  fireEvent.changeText(screen.getByLabelText('Search Checked'), ' DOOR 39');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Door 39' }));
  const who = { name: 'O’Brien', role: 'witness' };
  expect(held).toEqual({ constructor: 'Glass', value: 40, who, way: 'roof', door: 'Door 30', checked: ['Door 2', 'Door 39'] });
});

test('a second tap clears an optional answer, but never a required one', () => {
  renderInApp(<Form fields={[need('a', 'Must', 'yesno'), ask('b', 'May', 'yesno')]} initial={{ a: false, b: false }} />);
  choose('Must', 'No');
  choose('May', 'No');
  expect(held).toEqual({ a: false });
});

test('each row of a repeat has its own follow-ups and errors, and a filled one is removed only after a question', () => {
  renderInApp(<Form fields={[ask('hurt', 'Casualty', 'repeat', { max: 2, fields: CHAIN })]} errors={{ 'answers.hurt.1.treated': 'Say which.' }} />);
  fireEvent.press(screen.getByText('Add casualty'));
  fireEvent.press(screen.getByText('Add casualty'));
  expect(screen.queryByText('Add casualty')).toBeNull();
  const row = (number) => within(screen.getByLabelText(`Casualty ${number}`));
  choose('Injury?', 'No', row(1));
  choose('Injury?', 'Yes', row(2));
  expect(row(1).queryByLabelText('Treated?')).toBeNull();
  expect(row(2).getByText('Say which.')).toBeVisible();
  fireEvent.press(screen.getByLabelText('Remove Casualty 1'));
  expect(held.hurt).toHaveLength(2);
  fireEvent.press(screen.getByText('Remove'));
  expect(held).toEqual({ hurt: [{ injury: true }] });
});

test('asked for some keys only, a form also asks the follow-ups that they bring out', () => {
  renderInApp(<Form fields={[ask('other', 'Other', 'text'), ask('s', 'Harm', 'section', { fields: CHAIN })]} only={['injury']} />);
  choose('Injury?', 'Yes');
  expect(screen.getByLabelText('Treated?')).toBeVisible();
  expect(screen.queryByLabelText('Other')).toBeNull();
});

test('typing in a form of 200 fields redraws only the field typed in and the one that it reveals', () => {
  jest.useFakeTimers();
  renderInApp(<Form fields={[...texts(199), ask('more', 'More', 'text', { showIf: { fieldKey: 'q120', equals: 'ab' } })]} />);
  for (let batch = 0; batch < 5; batch++) act(() => jest.runOnlyPendingTimers());
  mockDrawn.length = 0;
  fireEvent.changeText(screen.getByLabelText('Question 120'), 'a');
  fireEvent.changeText(screen.getByLabelText('Question 120'), 'ab');
  expect(mockDrawn).toEqual(['Question 120', 'Question 120', 'More']);
});

test('a form of 1,000 fields opens with its first screens, and at once reaches a problem further down', () => {
  jest.useFakeTimers();
  const fields = texts(1000);
  renderInApp(<Form fields={fields} />);
  expect(screen.getAllByLabelText(/^Question/)).toHaveLength(40);
  screen.unmount();
  renderInApp(<Form fields={fields} errors={{ 'answers.q150': 'This is required.' }} />);
  expect(within(screen.getByTestId('answers.q150')).getByText('This is required.')).toBeVisible();
});

describe('a long form', () => {
  const show = (problems) => {
    // Each question is 100 high.
    jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (_, done) {
      done(0, Number(this.props.testID.match(/\d+/)) * 100, 390, 100);
    });
    ScrollView.prototype.scrollTo.mockClear();
    renderInApp(
      <FormBody problems={problems}>
        <Form fields={texts(10)} />
      </FormBody>
    );
    return act(async () => {});
  };
  const resize = (height) => act(async () => screen.getByTestId('form').props.onLayout({ nativeEvent: { layout: { height } } }));

  test('scrolls to its first problem', async () => {
    await show({ 'answers.q4': 'This is required.', 'answers.q7': 'This is required.' });
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 400 }]]);
  });

  test('lifts the field being typed in when the keyboard would cover it, and only then', async () => {
    await show();
    fireEvent(screen.getByLabelText('Question 5'), 'focus', { stopPropagation: () => {} });
    await resize(700);
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
    await resize(350);
    const [[{ y }]] = ScrollView.prototype.scrollTo.mock.calls;
    expect(y + 350).toBeGreaterThanOrEqual(600);
    expect(y).toBeLessThanOrEqual(500);
  });
});
