import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Text, View } from 'react-native';
import { RecoilRoot } from 'recoil';
import Overlay, { AboveOverlays, RaisedInScreen } from '../src/components/Overlay';

jest.unmock('../src/components/SystemModal');
jest.useFakeTimers();

const wrapper = ({ children }) => (
  <RecoilRoot>
    <View>{children}</View>
  </RecoilRoot>
);
const settle = () => void act(() => jest.runOnlyPendingTimers());
const named = (label, inside) => (
  <Overlay key={label} label={label}>
    <Text>{label}</Text>
    {inside}
  </Overlay>
);

beforeEach(settle);

test('on an iPhone, a sheet that replaces another is presented only once that one has gone', () => {
  render(named('Invite'), { wrapper });
  screen.rerender(named('Invite code'));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  settle();
  expect(screen.getByText('Invite code')).toBeOnTheScreen();
});

test('on an iPhone, a sheet fades in but leaves at once, and one inside it does not wait', () => {
  render(named('Add time'), { wrapper });
  const modal = screen.UNSAFE_getByType(Modal);
  expect(modal.props.animationType).toBe('fade');
  fireEvent(modal, 'show');
  expect(modal.props.animationType).toBe('none');
  screen.rerender(named('Add time', named('Category')));
  expect(screen.getByText('Category')).toBeOnTheScreen();
});

test('a toast shows once, in the topmost overlay, and outlasts it', () => {
  const withToast = (overlay) => (
    <>
      {overlay}
      <RaisedInScreen />
      <AboveOverlays>
        <Text>Saved</Text>
      </AboveOverlays>
    </>
  );
  render(withToast(named('Viewer')), { wrapper });
  screen.rerender(withToast(named('Viewer', named('Seal'))));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getAllByType(Modal)[1]).getByText('Saved')).toBeOnTheScreen();
  screen.rerender(withToast(null));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
