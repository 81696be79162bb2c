import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { Problem } from '#rules/problem';

// SQLite on a phone, IndexedDB in a browser.
const database = createAsyncStorage('sims');

// Older SQLite takes at most 999 values in one statement.
const BATCH = 500;
const batchesOf = (keys) => Array.from({ length: Math.ceil(keys.length / BATCH) }, (_, index) => keys.slice(index * BATCH, (index + 1) * BATCH));

const failedSave = () => {
  throw new Problem('unavailable', 'This could not be saved on this device. Its storage may be full: free some space and try again.');
};

// Android stores a row of any size, but cannot read one over 2 MB, nor then the others that are asked for with it.
const ANDROID_ROW_BYTES = 2_000_000;

const save = async (key, json) => {
  if (Platform.OS === 'android' && new TextEncoder().encode(json).length > ANDROID_ROW_BYTES) {
    throw new Problem('unavailable', 'This is too large to be saved on this phone. Shorten it and try again.');
  }
  await database.setItem(key, json).catch(failedSave);
};

/** JSON values under keys that begin with `root`. `get` gives null for a missing key, and `entries` gives `[key, value]` pairs. */
export const storageUnder = (root) => {
  const fullKeys = async (prefix) => (await database.getAllKeys()).filter((key) => key.startsWith(root + prefix));
  return {
    get: async (key) => JSON.parse(await database.getItem(root + key)),
    set: (key, value) => save(root + key, JSON.stringify(value)),
    remove: (key) => database.removeItem(root + key),
    entries: async (prefix = '') => {
      const found = await Promise.all(batchesOf(await fullKeys(prefix)).map((keys) => database.getMany(keys)));
      return found.flatMap((batch) => Object.entries(batch)).flatMap(([key, json]) => (json ? [[key.slice(root.length), JSON.parse(json)]] : []));
    },
    removeAll: async (prefix) => {
      await Promise.all(batchesOf(await fullKeys(prefix)).map((keys) => database.removeMany(keys)));
    },
  };
};

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = storageUnder('device/');
