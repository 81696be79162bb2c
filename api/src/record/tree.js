// An organization's Merkle tree, in DATA_DIR and out of the database's reach: the last `checkpoint`, and a file of `hashes`
// that holds each leaf's hash followed by those of the subtrees it completes. Any node is then one read away.
import { hash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { checkpointText, encodeProof, originOf, readCheckpoint } from '#rules/proof/checkpoint';
import { consistencyNodes, createMerkle, HASH_BYTES, inclusionNodes, subtreesOf } from '#rules/proof/merkle';
import { ProofError, splitNote } from '#rules/proof/note';
import { dataPath } from '../config.js';
import { makeFolder } from '../utils/files.js';
import { signFor } from './keys.js';

const THIS_PROCESS = randomUUID();

export const merkle = createMerkle((bytes) => hash('sha256', bytes, 'buffer'));

export const recordPath = (...parts) => dataPath('record', ...parts);

/** The organizations that have a folder here, whatever the database says. */
export const foldersOfRecord = () => (fs.existsSync(recordPath()) ? fs.readdirSync(recordPath()).filter((name) => /^[0-9a-f-]{36}$/.test(name)) : []);

/** How many bytes of the hash file a tree of some leaves fills. Leaf `n` starts at `bytesFor(n)`. */
export const bytesFor = (size) => {
  let hashes = 0;
  for (let nodes = size; nodes > 0; nodes = Math.floor(nodes / 2)) hashes += nodes;
  return hashes * HASH_BYTES;
};

// What lies beyond the file's end reads as zeros, which match no hash.
const readSpans = (orgId, spans) => {
  const buffers = spans.map(([, length]) => Buffer.alloc(length));
  const file = recordPath(orgId, 'hashes');
  if (!fs.existsSync(file)) return buffers;
  const descriptor = fs.openSync(file, 'r');
  try {
    spans.forEach(([position, length], index) => fs.readSync(descriptor, buffers[index], 0, length, position));
    return buffers;
  } finally {
    fs.closeSync(descriptor);
  }
};

const subtreeHashes = (orgId, subtrees) =>
  readSpans(
    orgId,
    subtrees.map(([start, end]) => [bytesFor(end - 1) + Math.round(Math.log2(end - start)) * HASH_BYTES, HASH_BYTES])
  );

const nodeHashes = (orgId, nodes) => {
  const parts = nodes.map((node) => subtreesOf(...node));
  const hashes = subtreeHashes(orgId, parts.flat());
  return parts.map(({ length }) => merkle.rootOf(hashes.splice(0, length)));
};

/** The stored hashes of the leaves `[start, end)`: all their `bytes`, and `leaf(seq)`. */
export const storedHashes = (orgId, start, end) => {
  const offset = bytesFor(start);
  const [bytes] = readSpans(orgId, [[offset, bytesFor(end) - offset]]);
  return { bytes, leaf: (seq) => bytes.subarray(bytesFor(seq) - offset, bytesFor(seq) - offset + HASH_BYTES) };
};

/** For each of some events, the hashes that prove it to be in the signed tree of some size. A node that proofs share is read once. */
export const inclusionHashes = (orgId, seqs, size) => {
  const paths = seqs.map((seq) => inclusionNodes(seq, size));
  const keyOf = ([start, end]) => `${start} ${end}`;
  const nodes = [...new Map(paths.flat().map((node) => [keyOf(node), node])).values()];
  const hashes = new Map(nodeHashes(orgId, nodes).map((bytes, index) => [keyOf(nodes[index]), bytes]));
  return paths.map((siblings) => siblings.map((node) => hashes.get(keyOf(node))));
};

/** The base64 hashes that prove an event to be in the signed tree of some size. */
export const inclusionProof = (orgId, seq, size) => encodeProof(inclusionHashes(orgId, [seq], size)[0]);

/** The base64 hashes that prove the signed tree of size `to` to begin with that of size `from`. */
export const consistencyProof = (orgId, from, to) => encodeProof(nodeHashes(orgId, consistencyNodes(from, to)));

/** The right edge of a tree: all that is needed to add leaves to it and to know its root. */
export class Frontier {
  constructor(size = 0, hashes = []) {
    Object.assign(this, { size, hashes });
  }

  static stored(orgId, size) {
    return new Frontier(size, subtreeHashes(orgId, subtreesOf(0, size)));
  }

  get root() {
    return merkle.rootOf(this.hashes);
  }

  /** Adds leaf hashes, and returns the bytes that they add to the hash file. */
  add(leafHashes) {
    const added = [];
    for (let top of leafHashes) {
      added.push(top);
      for (let left = this.size++; left % 2 === 1; left = (left - 1) / 2) added.push((top = merkle.nodeHash(this.hashes.pop(), top)));
      this.hashes.push(top);
    }
    return Buffer.concat(added);
  }
}

/** Adds leaves to a hash file and syncs it. Whatever a crash left beyond the last checkpoint is written over. */
export const storeLeaves = async (file, frontier, leafHashes) => {
  const position = bytesFor(frontier.size);
  const bytes = frontier.add(leafHashes);
  makeFolder(path.dirname(file));
  const handle = await fs.promises.open(file, fs.constants.O_WRONLY | fs.constants.O_CREAT, 0o600);
  try {
    for (let done = 0; done < bytes.length;) done += (await handle.write(bytes, done, bytes.length - done, position + done)).bytesWritten;
    await handle.sync();
  } finally {
    await handle.close();
  }
};

/** Signs a tree whose hashes are on disk, and keeps that as the last checkpoint. Requests go on while the disk syncs. */
export const storeCheckpoint = async (orgId, { size, root }) => {
  const scratch = recordPath(orgId, `checkpoint.${THIS_PROCESS}.tmp`);
  await fs.promises.writeFile(scratch, signFor(orgId, checkpointText({ origin: originOf(orgId), size, root })), { mode: 0o600, flush: true });
  await fs.promises.rename(scratch, recordPath(orgId, 'checkpoint'));
  const folder = await fs.promises.open(recordPath(orgId));
  await folder.sync().finally(() => folder.close());
};

/** The last checkpoint, `{ origin, size, root, note }`, or null before the first. Throws a ProofError if it is not this server's. */
export const lastCheckpoint = (orgId) => {
  const file = recordPath(orgId, 'checkpoint');
  if (!fs.existsSync(file)) return null;
  const note = fs.readFileSync(file, 'utf8');
  // Ed25519 signs a text the same way every time, and signing is quicker than verifying.
  if (signFor(orgId, splitNote(note).text) !== note) throw new ProofError('It is not signed with the key in DATA_DIR.');
  return readCheckpoint(note);
};
