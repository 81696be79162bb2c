import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import SignIn from '../src/scenes/Auth/SignIn';
import { sessionState } from '../src/services/session/session';
import { renderInApp } from './support/render';
import { PASSWORD, startStandIn } from './support/standIn';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const submit = () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

const fillSignIn = async () => {
  const org = await startStandIn();
  renderInApp(<SignIn />);
  await screen.findByLabelText('Server address');
  type('E-mail', org.director.email);
  type('Password', PASSWORD);
  return org;
};

test("on a phone, Sign in remembers the server's address and takes it however it is typed", async () => {
  const org = await fillSignIn();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://sims.example');
  type('Server address', ' SIMS.example/app/ ');
  submit();
  await waitFor(() => expect(sessionState.get()).toMatchObject({ serverUrl: 'https://sims.example', member: { id: org.director.id } }));
});

test('an http address is refused on its field before the password is sent, and nothing typed is lost', async () => {
  const { standIn } = await fillSignIn();
  const sent = standIn.requests.length;
  type('Server address', 'http://sims.example');
  submit();
  await screen.findByText(/Use an https:\/\/ address/);
  expect(standIn.requests).toHaveLength(sent);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('when the server does not answer, Sign in names the address, the connection and the certificate', async () => {
  const org = await fillSignIn();
  await org.setOffline(true);
  submit();
  expect(await screen.findByText(/No answer from this address.*connection.*certificate/)).toBeOnTheScreen();
});
