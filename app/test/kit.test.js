import { fireEvent, screen } from '@testing-library/react-native';
import { Problem } from '#rules/problem';
import CrashBoundary from '../src/components/CrashBoundary';
import List from '../src/components/List';
import ReasonSheet from '../src/components/ReasonSheet';
import Text from '../src/components/Text';
import { dark, light } from '../src/utils/colors';
import { renderInApp } from './support/render';

test('a form shows each problem, keeps what was typed, and asks before throwing it away', async () => {
  const onSubmit = jest.fn().mockRejectedValue(new Problem('refused', 'Only directors can do this.'));
  const onClose = jest.fn();
  renderInApp(<ReasonSheet title="Void" onSubmit={onSubmit} onClose={onClose} />);
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('This is required.');
  fireEvent.changeText(screen.getByLabelText('Reason'), ' Entered twice ');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Only directors can do this.');
  expect(onSubmit.mock.calls).toEqual([[{ reason: 'Entered twice' }]]);
  fireEvent.press(screen.getByLabelText('Dismiss'));
  expect(onClose).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Keep editing'));
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(' Entered twice ');
});

test('a list that cannot refresh keeps its rows and says that they are old', async () => {
  renderInApp(<List source={{ items: [{ id: 'Gate 3' }], error: new Problem('offline') }} renderItem={({ id }) => <Text>{id}</Text>} />);
  expect(await screen.findByText('Gate 3')).toBeVisible();
  expect(screen.getByText(/what was last loaded/)).toBeVisible();
});

test('a screen that crashes offers to try again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Faulty = () => (broken ? null.missing : <Text>Recovered</Text>);
  renderInApp(
    <CrashBoundary frame={(wayOut) => wayOut}>
      <Faulty />
    </CrashBoundary>
  );
  broken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Recovered')).toBeVisible();
  logged.mockRestore();
});

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0.05);

test.each([light, dark])('text keeps a contrast of 4.5 on every ground it is set on (%#)', (palette) => {
  const tones = ['muted', 'primary', 'info', 'warning', 'danger'];
  const pairs = [
    ...tones.flatMap((tone) => [`${tone} sheet`, `${tone} card`, `${tone} ${tone}Soft`, `text ${tone}Soft`, `primary ${tone}Soft`]),
    ...['onPrimary primary', 'onAccent accent', 'onHeaderMuted header', 'onHeader headerPill'],
  ];
  const faint = pairs.filter((pair) => {
    const [ink, ground] = pair.split(' ').map((name) => luminance(palette[name]));
    return Math.max(ink / ground, ground / ink) < 4.5;
  });
  expect(faint).toEqual([]);
});
