import { screen } from '@testing-library/react-native';
import { FIELD_KINDS, KINDS } from '#rules/forms/kinds/index';
import { ask } from '#rules/starters/parts';
import AnswerFields from '../src/components/form/AnswerFields';
import KIND_INPUTS from '../src/components/form/kinds';
import { renderInApp } from './support/render';

test('the app has inputs for exactly the kinds that the rules declare', () => {
  expect(Object.keys(KIND_INPUTS).sort()).toEqual([...FIELD_KINDS].sort());
});

describe.each(FIELD_KINDS)('the kind %s', (name) => {
  const kind = KINDS[name];

  test('is drawn in a form under its label', async () => {
    const field = ask('asked', 'What we ask', name, { options: ['Gate'], fields: [ask('inner', 'Inner', 'text')] });
    await renderInApp(<AnswerFields fields={[field]} answers={{}} onChange={() => {}} />);
    expect(screen.getByText(/What we ask/)).toBeTruthy();
  });

  test('has an editor for every setting that it declares, and for no other', async () => {
    const { Settings } = KIND_INPUTS[name];
    const edited = new Set();
    const setting = (key) => {
      edited.add(key);
      return { onChange: () => {} };
    };
    if (Settings) await renderInApp(<Settings setting={setting} />);
    expect(edited).toEqual(new Set(Object.keys(kind.settings)));
  });

  test('has an input for the value of a rule, if a rule compares it with one that is not an option', () => {
    expect(Boolean(KIND_INPUTS[name].RuleInput)).toBe(kind.tests.includes('equals') && !kind.hasOptions);
  });
});
