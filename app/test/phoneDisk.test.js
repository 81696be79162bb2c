import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fetchPhoto } from '../src/services/media/transfer';
import { signOut } from '../src/services/session/signIn';
import { memberStorage } from '../src/services/session/storage';
import { mediaBytes, phone } from './support/phone';
import { signInToStandIn } from './support/standIn';

afterEach(() => jest.restoreAllMocks());

test('a photo that two views fetch at once shows in both, and its copy goes at sign-out', async () => {
  const { standIn } = await signInToStandIn();
  const photo = { status: 200, headers: { 'Sims-Time': new Date().toISOString() }, body: mediaBytes('photo') };
  phone.network = (request) => (request.url.endsWith('/thumbnail') ? photo : standIn.handle(request));
  const view = () => fetchPhoto('/media/1/thumbnail', { key: 'one', signal: new AbortController().signal });
  const shown = { source: { uri: 'file:///app-1/Caches/evidence-one' } };
  expect(await Promise.all([view(), view()])).toEqual([shown, shown]);
  expect([...phone.files.keys()]).toEqual(['/app-1/Caches/evidence-one']);
  await signOut();
  await waitFor(() => expect(phone.files.size).toBe(0));
});

test('Android refuses to save what it could not read back, and keeps what was there', async () => {
  await signInToStandIn();
  jest.replaceProperty(Platform, 'OS', 'android');
  await memberStorage().set('draft', 'a'.repeat(1_900_000));
  await expect(memberStorage().set('draft', '警'.repeat(700_000))).rejects.toThrow('too large to be saved on this phone');
  expect(await memberStorage().get('draft')).toHaveLength(1_900_000);
});
