// The Merkle tree of RFC 9162, section 2.1. Sizes may pass 2^32, so there is no bit arithmetic.
import { sha256 as portableSha256 } from '@noble/hashes/sha2.js';

export const HASH_BYTES = 32;

const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isHash = (value) => ArrayBuffer.isView(value) && value.length === HASH_BYTES;

/** Whether two byte strings are equal. */
export const sameBytes = (a, b) => a.length === b.length && a.every((byte, index) => byte === b[index]);

const powerOfTwoUpTo = (limit) => {
  let power = 1;
  while (power * 2 <= limit) power *= 2;
  return power;
};

/** The complete subtrees, each `[start, end)`, that make up a node of the tree, from left to right. */
export const subtreesOf = (start, end) => {
  if (start === end) return [];
  const middle = start + powerOfTwoUpTo(end - start);
  return [[start, middle], ...subtreesOf(middle, end)];
};

// Walks from the root towards a leaf until `arrived`, and gathers the siblings on the way, the lowest first.
const descend = (index, size, arrived) => {
  const siblings = [];
  let [start, end] = [0, size];
  while (!arrived(start, end)) {
    const middle = start + powerOfTwoUpTo(end - start - 1);
    siblings.unshift(index < middle ? [middle, end] : [start, middle]);
    [start, end] = index < middle ? [start, middle] : [middle, end];
  }
  return { start, siblings };
};

/** The nodes, each `[start, end)`, whose hashes prove that leaf `index` is in a tree of `size` leaves. */
export const inclusionNodes = (index, size) => descend(index, size, (start, end) => end - start === 1).siblings;

/** The nodes whose hashes prove that a tree of `to` leaves begins with the tree of `from` leaves. */
export const consistencyNodes = (from, to) => {
  if (from === 0) return [];
  const { start, siblings } = descend(from - 1, to, (_start, end) => end === from);
  return start === 0 ? siblings : [[start, from], ...siblings];
};

/** The tree's functions on a SHA-256 of your choice, from bytes to bytes. */
export const createMerkle = (sha256) => {
  const pair = new Uint8Array(1 + 2 * HASH_BYTES).fill(1);
  const nodeHash = (left, right) => {
    pair.set(left, 1);
    pair.set(right, 1 + HASH_BYTES);
    return sha256(pair);
  };

  const leafHash = (leaf) => {
    const prefixed = new Uint8Array(1 + leaf.length);
    prefixed.set(leaf, 1);
    return sha256(prefixed);
  };

  const rootOf = (subtreeHashes) =>
    subtreeHashes.length === 0 ? sha256(new Uint8Array()) : subtreeHashes.reduceRight((right, left) => nodeHash(left, right));

  const fits = (proof, nodes) => Array.isArray(proof) && proof.length === nodes.length && proof.every(isHash);

  const verifyInclusion = (hash, index, { size, root }, proof) => {
    if (!isCount(index) || !isCount(size) || index >= size || !isHash(hash)) return false;
    const nodes = inclusionNodes(index, size);
    if (!fits(proof, nodes)) return false;
    const top = proof.reduce((below, sibling, step) => (nodes[step][0] > index ? nodeHash(below, sibling) : nodeHash(sibling, below)), hash);
    return sameBytes(top, root);
  };

  const verifyConsistency = (older, newer, proof) => {
    if (!isCount(older.size) || !isCount(newer.size) || older.size > newer.size || !isHash(older.root)) return false;
    const nodes = consistencyNodes(older.size, newer.size);
    if (!fits(proof, nodes)) return false;
    if (older.size === 0) return sameBytes(older.root, rootOf([]));
    // An older tree that is itself a node of the newer one is left out of the proof.
    const first = nodes[0]?.[1] === older.size ? 1 : 0;
    let oldTop = first ? proof[0] : older.root;
    let newTop = oldTop;
    for (let step = first; step < proof.length; step++) {
      const onTheLeft = nodes[step][0] < older.size;
      if (onTheLeft) oldTop = nodeHash(proof[step], oldTop);
      newTop = onTheLeft ? nodeHash(proof[step], newTop) : nodeHash(newTop, proof[step]);
    }
    return sameBytes(oldTop, older.root) && sameBytes(newTop, newer.root);
  };

  return { leafHash, nodeHash, rootOf, verifyInclusion, verifyConsistency };
};

/**
 * The functions in plain JavaScript, for phones. A tree is `{ size, root }`, a proof a list of hashes, and a malformed one is false:
 * `leafHash(bytes)`, `verifyInclusion(leafHash, index, tree, proof)`, `verifyConsistency(olderTree, newerTree, proof)`.
 */
export const merkle = createMerkle(portableSha256);
