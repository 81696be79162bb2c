import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { compileForm } from '#rules/forms/compile';
import { ask, is } from '#rules/starters/parts';
import { publishVersion, undoEdit } from '../src/recoil/editing';
import Preview from '../src/scenes/Builders/form/Preview';
import TypeList from '../src/scenes/Builders/form/TypeList';
import RuleField from '../src/scenes/Builders/rule/RuleField';
import useBuilder from '../src/scenes/Builders/useBuilder';
import { signOut } from '../src/services/session/signIn';
import { phone } from './support/phone';
import { renderInApp } from './support/render';
import { signInToStandIn, startStandIn } from './support/standIn';

const form = compileForm([ask('hurt', 'Hurt?', 'yesno')]);
const press = (role, name, index = 0) => fireEvent.press(screen.getAllByRole(role, { name })[index]);

const Rule = ({ initial, onChange }) => {
  const [value, setValue] = useState(initial);
  const change = (next) => {
    setValue(next);
    onChange(next);
  };
  return <RuleField label="When to show" lead="Show when" value={value} onChange={change} scope={{ form, sites: [] }} />;
};

const openBuilder = async (id) => {
  const held = {};
  const Probe = () => {
    Object.assign(held, useBuilder(id));
    return null;
  };
  const { unmount } = renderInApp(<Probe />);
  await waitFor(() => expect(held.builder).toBeDefined());
  return Object.assign(held, { unmount });
};

test('a rule can be picked to the deepest level allowed, and one level more is refused with the cause', async () => {
  const nested = (depth) => (depth === 1 ? is('hurt') : { any: [nested(depth - 1)] });
  const onChange = jest.fn();
  renderInApp(<Rule initial={nested(9)} onChange={onChange} />);
  const addInnermostGroup = async () => {
    press('button', 'Add group');
    press('button', 'Question: Choose');
    press('radio', /^Hurt/);
    press('radio', 'No');
    await act(async () => press('button', 'Use this condition'));
  };
  await addInnermostGroup();
  expect(screen.getByText('Show when Hurt is Yes or Hurt is No.')).toBeTruthy();
  await addInnermostGroup();
  expect(screen.getByText('A rule can be nested at most 10 deep.')).toBeTruthy();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('removing the last test of a group removes the group, and then the rule', () => {
  const onChange = jest.fn();
  renderInApp(<Rule initial={{ all: [is('hurt'), { any: [is('$severity', 'high')] }] }} onChange={onChange} />);
  press('button', 'Remove Severity is High');
  press('button', 'Remove Hurt is Yes');
  expect(onChange.mock.calls).toEqual([[is('hurt')], [null]]);
});

test('the preview shows a form that is still full of problems', async () => {
  await signInToStandIn('director');
  const fields = [
    ask('a', 'Loop A', 'yesno', { showIf: is('b') }),
    ask('b', 'Loop B', 'yesno', { showIf: is('a') }),
    ask('cause', 'Cause', 'choice', { requiredIf: is('gone') }),
    ask('cost', 'Cost', 'number', { min: { typed: '1,,' }, max: -1 }),
    ask('day', 'Day', 'date', { min: '20' }),
    ask('story', 'Story', 'text', { maxLength: { typed: 'x' } }),
    ask('items', 'Item', 'repeat', { fields: [], min: { typed: '?' }, max: 5000 }),
  ];
  renderInApp(<Preview type={{ name: 'Broken', defaultSeverity: 'low', fields, automations: [{ name: 'Every time', when: null }] }} />);
  await act(async () => press('button', 'Check as if submitting'));
  expect(screen.getByLabelText('Cost')).toBeTruthy();
  expect(screen.getByText('Every time: do nothing')).toBeTruthy();
});

test('edits outlast a failed publish and a sign-out, and another director on the same phone never sees them', async () => {
  const org = await signInToStandIn('director');
  const first = await openBuilder(org.type.id);
  await act(async () => first.builder.edit((type) => ({ ...type, name: 'Renamed' })));
  await act(async () => org.setOffline(true));
  await expect(publishVersion(first.builder)).rejects.toMatchObject({ code: 'offline' });
  await act(async () => org.setOffline(false));
  first.unmount();

  await act(signOut);
  await org.signIn(await org.invite('director'));
  const second = await openBuilder(org.type.id);
  expect(second.builder).toMatchObject({ isEdited: false, value: { name: org.type.name } });
  second.unmount();

  await act(signOut);
  await org.signIn(org.member);
  expect((await openBuilder(org.type.id)).builder).toMatchObject({ isEdited: true, value: { name: 'Renamed' } });
});

test('undo brings a removed question back, and leaves nothing to publish', async () => {
  const org = await signInToStandIn('director');
  const held = await openBuilder(org.type.id);
  await act(async () => held.builder.edit((type) => ({ ...type, fields: [] })));
  expect(held.builder).toMatchObject({ isEdited: true, canUndo: true });
  await act(async () => undoEdit(held.builder));
  expect(held.builder).toMatchObject({ isEdited: false, canUndo: false, value: { fields: org.type.fields } });
});

test('a device that never received the types says so, and trying again fetches them', async () => {
  const { standIn, director, signIn, type } = await startStandIn();
  phone.network = (request) => (request.url.endsWith('/types') ? Promise.reject(new Error('The request timed out.')) : standIn.handle(request));
  await signIn(director);
  renderInApp(<TypeList />);
  await screen.findByText('You are offline');
  phone.network = standIn.handle;
  press('button', 'Try again');
  expect(await screen.findByText(type.name)).toBeOnTheScreen();
});
