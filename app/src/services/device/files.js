import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { showMessage } from 'react-native-flash-message';
import { download, safeFileName } from '../session/download';

// Android's shared Downloads folder takes files without a permission from this version on.
const ANDROID_10 = 29;

const scratchPath = (name) => `${BlobUtil.fs.dirs.CacheDir}/${name}`;

const handOver = async (name, mimeType) => {
  const path = scratchPath(name);
  if (Platform.OS === 'android' && Platform.Version < ANDROID_10) {
    // The chosen app reads the file later, so it stays until the system clears the cache.
    // With a chooser's title, the library drops a flag without which Android 9 refuses to open anything.
    await BlobUtil.android.actionViewIntent(path, mimeType);
    return;
  }
  try {
    if (Platform.OS === 'ios') {
      await Share.share({ url: `file://${encodeURI(path)}` });
    } else {
      await BlobUtil.MediaCollection.copyToMediaStore({ name, parentFolder: '', mimeType }, 'Download', path);
      showMessage({ message: `${name} is in Downloads.`, type: 'success' });
    }
  } finally {
    await BlobUtil.fs.unlink(path);
  }
};

/** Downloads a file straight to disk, then offers the share sheet on iOS or saves it to Downloads on Android. */
export const saveFromServer = async (path, params, fileName) => {
  const name = safeFileName(fileName);
  const reply = await download(path, params, async ({ url, headers }) => {
    const response = await BlobUtil.config({ path: scratchPath(name) }).fetch('GET', url, headers);
    return { ...response.info(), readText: () => BlobUtil.fs.readFile(scratchPath(name), 'utf8') };
  });
  const [, contentType] = Object.entries(reply.headers).find(([header]) => header.toLowerCase() === 'content-type');
  await handOver(name, contentType.split(';')[0]);
};

export const saveText = async (fileName, text, mimeType) => {
  const name = safeFileName(fileName);
  await BlobUtil.fs.writeFile(scratchPath(name), text, 'utf8');
  await handOver(name, mimeType);
};

export const shareText = async (text) => {
  await Share.share({ message: text });
};
