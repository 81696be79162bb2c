import { generateKeyPairSync, sign } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Problem } from '#rules/problem';
import { checkpointText, originOf } from '#rules/proof/checkpoint';
import { fingerprintOf, signNote, verifierKeyOf } from '#rules/proof/note';
import { DAY } from '#rules/time/clock';
import Record from '../src/scenes/Record/Record';
import RecordBanner from '../src/scenes/Record/RecordBanner';
import { sessionState } from '../src/services/session/session';
import { signOut } from '../src/services/session/signIn';
import { checkRecord } from '../src/services/record/witness';
import { renderInApp } from './support/render';
import { signInToStandIn } from './support/standIn';

const PASSED = { startedAt: '2026-03-02T12:00:00.000Z', at: '2026-03-04T12:00:00.000Z', passed: true };

// An officer whose phone has seen a log of nine entries. `log.size` is what the server signs from then on.
const witnessed = async () => {
  const org = await signInToStandIn('officer');
  const origin = originOf(sessionState.get().organization.id);
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const key = verifierKeyOf(origin, Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url'));
  const log = { size: 9 };
  const status = { alarm: null, checked: PASSED, checking: null };
  Object.assign(org.standIn.routes, {
    'GET /record/status': () => status,
    'GET /record/key': () => ({ key }),
    'GET /record/breaks': () => [],
    'GET /record/checkpoint': () => ({
      checkpoint: signNote(checkpointText({ origin, size: log.size, root: new Uint8Array(32) }), key, (bytes) => sign(null, bytes, privateKey)),
    }),
  });
  await act(checkRecord);
  return { ...org, key, log, status };
};

const tryCheck = () => act(() => checkRecord().catch(() => {}));

test('offline, the screen still shows the pinned key and says that it could not check, without a warning', async () => {
  const { key, setOffline } = await witnessed();
  await setOffline(true);
  renderInApp(<Record />);
  expect(await screen.findByText('Not checked just now')).toBeTruthy();
  expect(screen.getByText(fingerprintOf(key))).toBeTruthy();
  expect(screen.getByText('Cases not checked yet')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();
});

test("opening the screen clears nothing: it dates the server's last check by its start", async () => {
  await witnessed();
  renderInApp(<Record />);
  expect(await screen.findByText(/^Last checked .*\b2 Mar 2026/)).toBeTruthy();
  expect(screen.queryByText('No fault found')).toBeNull();
});

test('a check that the server began and did not finish is no all-clear', async () => {
  const { standIn, status } = await witnessed();
  standIn.routes['POST /record/checks'] = ({ now }) => ({ ...status, askedAt: now });
  renderInApp(<Record />);
  fireEvent.press(await screen.findByText('Check now'));
  expect(await screen.findByText("The server's check did not finish")).toBeTruthy();
});

test('the last checkpoint outlasts a sign-out, so a restore that signs everyone out is still noticed', async () => {
  const { member, signIn, log } = await witnessed();
  await act(signOut);
  log.size = 5;
  await signIn(member);
  await tryCheck();
  renderInApp(<RecordBanner />);
  expect(await screen.findByText('The record may have been altered')).toBeTruthy();
});

test('a server that answers but withholds its proof is reported after a day', async () => {
  const { standIn, log } = await witnessed();
  log.size = 20;
  standIn.routes['GET /record/consistency'] = () => {
    throw new Problem('failed');
  };
  renderInApp(<RecordBanner />);
  await tryCheck();
  expect(screen.queryByText('The server is not proving its record')).toBeNull();
  standIn.skew = 2 * DAY;
  await tryCheck();
  expect(screen.getByText('The server is not proving its record')).toBeTruthy();
});
