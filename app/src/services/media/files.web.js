import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, del, get, set } from 'idb-keyval';

const evidence = createStore('sims-evidence', 'files');
const keyOf = (scope, { id }) => `${scope}/${id}`;

export const sizeOf = async (file) => file.size;

export const hashOf = async (file) => bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer())));

// A Blob goes with its last reference.
export const dropFile = async () => {};

export const keepFile = async (scope, item, file) => {
  // A picked File may be stored as a mere link to the original, which can be moved or deleted.
  await set(keyOf(scope, item), new Blob([await file.arrayBuffer()], { type: file.type }), evidence);
  // Otherwise the browser may evict the files when the disk runs low.
  navigator.storage.persist();
};

export const findFile = (scope, item) => get(keyOf(scope, item), evidence);

export const removeFile = (scope, item) => del(keyOf(scope, item), evidence);

export const showFile = (file) => {
  const uri = URL.createObjectURL(file);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
};
