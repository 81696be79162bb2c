// Attachments in the app's own storage. Here a `file` is a path; in the browser's twin it is a Blob.
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { newId } from '../device/ids';

const { fs } = BlobUtil;

// No path is ever stored, because an update may move the app's folder. The extension only tells a player where to start looking.
const folderOf = (scope) => `${fs.dirs.DocumentDir}/evidence/${scope}`;
const pathOf = (scope, { id, kind }) => `${folderOf(scope)}/${id}.${kind === 'video' ? 'mp4' : 'jpg'}`;

export const sizeOf = async (file) => (await fs.stat(file)).size;

export const hashOf = (file) => fs.hash(file, 'sha256');

/** Removes a file if it is there. */
export const dropFile = async (file) => {
  if (await fs.exists(file)) await fs.unlink(file);
};

/** Whether a file is there and has anything in it. */
export const hasBytes = async (file) => (await fs.exists(file)) && (await sizeOf(file)) > 0;

/** A file's first bytes, as Latin-1 text. blob-util reads only whole files, so they are cut off into one of their own. */
export const headOf = async (file, length) => {
  const head = `${fs.dirs.CacheDir}/head-${newId()}`;
  try {
    await fs.slice(file, head, 0, length);
    return atob(await fs.readFile(head, 'base64'));
  } finally {
    await dropFile(head);
  }
};

/** Removes the files in the cache whose names start with `prefix`. */
export const dropCached = async (prefix) => {
  const names = (await fs.ls(fs.dirs.CacheDir)).filter((name) => name.startsWith(prefix));
  await Promise.all(names.map((name) => dropFile(`${fs.dirs.CacheDir}/${name}`)));
};

/** Takes a temporary file into the member's folder. Moving needs no free space, and cannot leave half a file. */
export const keepFile = async (scope, item, file) => {
  if (!(await fs.exists(folderOf(scope)))) {
    await fs.mkdir(folderOf(scope));
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folderOf(scope));
  }
  await fs.mv(file, pathOf(scope, item));
};

/** The kept file of an attachment, or undefined if it is not on this device. */
export const findFile = async (scope, item) => ((await fs.exists(pathOf(scope, item))) ? pathOf(scope, item) : undefined);

export const removeFile = (scope, item) => dropFile(pathOf(scope, item));

/** A file as the `source` of an Image or a Video. */
export const showFile = (file) => ({ source: { uri: `file://${file}` } });
