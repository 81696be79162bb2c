import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { saveFromServer, saveText } from '../src/services/device/files';
import { phone } from './support/phone';
import { signInToStandIn } from './support/standIn';

const CSV = { status: 200, headers: { 'Sims-Time': '2027-01-06T09:00:00.000Z', 'Content-Type': 'text/csv; charset=utf-8' }, body: 'Number\r\n' };

const onAndroid = (version) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

let shared;
beforeEach(() => {
  shared = [];
  jest
    .spyOn(Share, 'share')
    .mockImplementation(async ({ url }) => shared.push([url, String(phone.files.get(decodeURI(url.slice('file://'.length))))]));
});
afterEach(() => jest.restoreAllMocks());

test('on iOS a download is asked for as the member, goes to the share sheet, and leaves no copy behind', async () => {
  await signInToStandIn();
  phone.network = jest.fn(async () => CSV);
  await saveFromServer('/incidents.csv', { q: '#1 & co', status: '' }, 'all cases.csv');
  expect(phone.network.mock.calls[0][0]).toMatchObject({
    url: 'https://sims.example/incidents.csv?q=%231%20%26%20co',
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
  expect(shared).toEqual([['file:///app-1/Caches/all-cases.csv', 'Number\r\n']]);
  expect(phone.files.has('/app-1/Caches/all-cases.csv')).toBe(false);
});

test('a Wi-Fi sign-in page or a refusal is never handed over as the file', async () => {
  await signInToStandIn();
  await expect(saveFromServer('/nothing.csv', {}, 'a.csv')).rejects.toMatchObject({ code: 'not_found' });
  phone.network = async () => ({ status: 200, headers: { 'Content-Type': 'text/html' }, body: '<h1>Sign in</h1>' });
  await expect(saveFromServer('/incidents.csv', {}, 'a.csv')).rejects.toMatchObject({ code: 'offline' });
  expect(shared).toEqual([]);
});

test('on Android a file goes to Downloads, under a name that cannot leave its folder', async () => {
  onAndroid(34);
  await saveText('../Theft/loss.json', '{}', 'application/json');
  const file = { name: 'Theft-loss.json', parentFolder: '', mimeType: 'application/json' };
  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(file, 'Download', '/app-1/Caches/Theft-loss.json');
});

test('before Android 10, where Downloads needs a permission, another app is offered the file', async () => {
  onAndroid(28);
  await saveText('checkpoint.txt', 'signed', 'text/plain');
  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith('/app-1/Caches/checkpoint.txt', 'text/plain');
  expect(String(phone.files.get('/app-1/Caches/checkpoint.txt'))).toBe('signed');
});
