// Files to and from the server, moved by native code so that they never pass through JavaScript.
import BlobUtil from 'react-native-blob-util';
import { api } from '../session/api';
import { download } from '../session/download';
import { newId } from '../device/ids';
import { onDemotion, onSessionEnd } from '../session/session';
import { dropCached, dropFile, showFile } from './files';
import { withRoomToSend } from './freeSpace';

const { fs } = BlobUtil;
const VIEWED = 'evidence-';
const cachePath = (key) => `${fs.dirs.CacheDir}/${VIEWED}${key}`;

// Like the cases that they belong to, these copies do not outlast a sign-in or a higher role.
for (const onEnd of [onSessionEnd, onDemotion]) onEnd(() => dropCached(VIEWED).catch(() => {}));

const until = (signal, task) => {
  signal.addEventListener('abort', () => task.cancel());
  return task;
};

const postForm = async ({ url, headers }, { id, file, onProgress, signal }) => {
  if (signal.aborted) throw new Error('The upload was called off.');
  const form = [
    { name: 'id', data: id },
    { name: 'file', filename: id, type: 'application/octet-stream', data: BlobUtil.wrap(file) },
  ];
  const task = BlobUtil.fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, form);
  task.uploadProgress({ interval: 250 }, (sent, total) => onProgress(sent / total));
  const response = await until(signal, task);
  return { status: response.info().status, body: await response.json() };
};

/** Posts a kept file, and resolves to the reply's `{ status, body }`. `onProgress` gets a fraction. */
export const postFile = (target, upload) => withRoomToSend(upload.file, () => postForm(target, upload));

/** A photo for showing. It stays under `key` in the cache that the system may empty, so it can be seen again offline. */
export const fetchPhoto = async (path, { key, signal }) => {
  if (await fs.exists(cachePath(key))) return showFile(cachePath(key));
  const partial = cachePath(newId());
  try {
    await download(path, {}, async ({ url, headers }) => {
      const response = await until(signal, BlobUtil.config({ path: partial }).fetch('GET', url, headers));
      return { ...response.info(), readText: () => fs.readFile(partial, 'utf8') };
    });
    // iOS will not move over a file, and another view may have fetched the same photo meanwhile.
    await fs.mv(partial, cachePath(key)).catch(async (error) => (await fs.exists(cachePath(key))) || Promise.reject(error));
    return showFile(cachePath(key));
  } finally {
    await dropFile(partial);
  }
};

export const forgetPhoto = (key) => dropFile(cachePath(key));

/** The player streams a video by itself. It cannot renew an expired token, so an ordinary request goes first. */
export const fetchVideo = async (path) => {
  await api.get('/me');
  return api.authorized(({ url, headers }) => ({ source: { uri: url, headers } }), path);
};
