import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkpointText, decodeProof, openCheckpoint } from './checkpoint.js';
import { consistencyNodes, inclusionNodes, merkle } from './merkle.js';
import { fingerprintOf, openNote, ProofError, readKey, signNote, tidyNote, verifierKeyOf } from './note.js';

const SEEDED = { seed: 9162, numRuns: 300 };

// RFC 9162's own recursive definition, sharing no code with the functions under test.
const sha = (...parts) => createHash('sha256').update(Buffer.concat(parts)).digest();
const leaves = Array.from({ length: 70 }, (_, index) => Buffer.from(`leaf ${index}`));
const hashOf = ([start, end], source = leaves) => {
  if (end - start < 2) return end === start ? sha() : sha(Buffer.of(0), source[start]);
  const middle = start + 2 ** Math.ceil(Math.log2(end - start) - 1);
  return sha(Buffer.of(1), hashOf([start, middle], source), hashOf([middle, end], source));
};
const treeOf = (size, source) => ({ size, root: hashOf([0, size], source) });
const proofOf = (nodes, source) => nodes.map((node) => hashOf(node, source));
const ordered = fc.tuple(fc.integer({ min: 1, max: 70 }), fc.nat()).map(([size, pick]) => [pick % size, size]);

const spoil = (proof, way, where) => {
  const at = where % Math.max(proof.length, 1);
  if (way === 0 || proof.length === 0) return proof.toSpliced(at, 0, sha());
  if (way === 1) return proof.toSpliced(at, 1);
  return proof.with(at, way === 2 ? proof[at].map((byte, index) => (index === where % 32 ? byte ^ 1 : byte)) : proof[at].subarray(1));
};

test('proofs name the nodes of the examples in RFC 9162', () => {
  const text = (nodes) => nodes.map((node) => node.join('-')).join(' ');
  assert.equal(text(inclusionNodes(0, 7)), '1-2 2-4 4-7');
  assert.equal(text(inclusionNodes(6, 7)), '4-6 0-4');
  assert.equal(text(consistencyNodes(3, 7)), '2-3 3-4 0-2 4-7');
  assert.equal(text(consistencyNodes(4, 7)), '4-7');
  assert.equal(text(consistencyNodes(6, 7)), '4-6 6-7 0-4');
  assert.equal(inclusionNodes(2 ** 40, 2 ** 41).length, 41);
});

test('every true proof in trees of up to 33 leaves is accepted', () => {
  for (let size = 1; size <= 33; size++) {
    for (let at = 0; at <= size; at++) {
      assert.ok(merkle.verifyConsistency(treeOf(at), treeOf(size), proofOf(consistencyNodes(at, size))), `${at} to ${size}`);
      if (at < size) assert.ok(merkle.verifyInclusion(merkle.leafHash(leaves[at]), at, treeOf(size), proofOf(inclusionNodes(at, size))));
    }
  }
});

test('a proof with a hash added, dropped, changed or cut short is refused', () => {
  const property = fc.property(ordered, fc.nat(3), fc.nat(), ([index, size], way, where) => {
    const inclusion = spoil(proofOf(inclusionNodes(index, size)), way, where);
    assert.ok(!merkle.verifyInclusion(merkle.leafHash(leaves[index]), index, treeOf(size), inclusion));
    assert.ok(!merkle.verifyConsistency(treeOf(index + 1), treeOf(size), spoil(proofOf(consistencyNodes(index + 1, size)), way, where)));
  });
  fc.assert(property, SEEDED);
});

test('a log with one earlier leaf rewritten can prove neither that leaf nor its own consistency', () => {
  const property = fc.property(ordered, fc.nat(), ([last, size], pick) => {
    const index = pick % (last + 1);
    const rewritten = leaves.with(index, Buffer.from('rewritten'));
    for (const source of [leaves, rewritten]) {
      assert.ok(!merkle.verifyConsistency(treeOf(last + 1), treeOf(size, rewritten), proofOf(consistencyNodes(last + 1, size), source)));
      assert.ok(!merkle.verifyInclusion(merkle.leafHash(rewritten[index]), index, treeOf(size), proofOf(inclusionNodes(index, size), source)));
    }
  });
  fc.assert(property, SEEDED);
});

test('a shrunken tree, a place outside the tree and sizes that are no counts are refused', () => {
  assert.ok(!merkle.verifyConsistency(treeOf(4), treeOf(2), []));
  assert.ok(!merkle.verifyConsistency({ size: 0, root: treeOf(1).root }, treeOf(2), []));
  for (const bad of [-1, 0.5, 1, NaN, '0', 2 ** 53]) assert.ok(!merkle.verifyInclusion(treeOf(1).root, bad, treeOf(1), []));
  assert.throws(() => decodeProof(['not base64']), ProofError);
  assert.throws(() => decodeProof(null), ProofError);
});

const newSigner = (name) => {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const key = verifierKeyOf(name, Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url'));
  return { key, sign: (text) => signNote(text, key, (bytes) => sign(null, bytes, privateKey)) };
};
const signer = newSigner('sims/harbour');
const text = checkpointText({ origin: 'sims/harbour', ...treeOf(7) });
const note = signer.sign(text);

test("the example in Go's sumdb/note opens with its key", () => {
  const said = "If you think cryptography is the answer to your problem,\nthen you don't know what your problem is.\n";
  const signature = 'x08go/ZJkuBS9UG/SffcvIAQxVBtiFupLLr8pAcElZInNIuGUgYN1FFYC2pZSNXgKvqfqdngotpRZb6KE6RyyBwJnAM=';
  const key = 'PeterNeumann+c74f20a3+ARpc2QcUPDhMQegwxbzhKqiBfsVkmqq/LDE4izWy10TW';
  assert.equal(openNote(`${said}\n— PeterNeumann ${signature}\n`, key), said);
  assert.match(fingerprintOf(key), /^([0-9A-F]{4} ){7}[0-9A-F]{4}$/);
});

test('a checkpoint opens with its own key only, and a cosignature does no harm', () => {
  const other = newSigner('sims/harbour');
  assert.equal(openCheckpoint(note + other.sign(text).slice(text.length + 1), signer.key).size, 7);
  assert.throws(() => openCheckpoint(note, other.key), /another key/);
  assert.throws(() => openCheckpoint(signer.sign(text.replace('harbour', 'airport')), signer.key), /another log/);
  for (const size of ['07', '-1', '7.0', '', '9007199254740993']) {
    assert.throws(() => openCheckpoint(signer.sign(text.replace('\n7\n', `\n${size}\n`)), signer.key), /not a checkpoint/);
  }
});

test('a checkpoint saved with a byte order mark, CRLF or no last newline still opens', () => {
  for (const copy of [`\ufeff${note.replaceAll('\n', '\r\n')}`, note.trim(), `\n${note}\n\n`]) assert.equal(tidyNote(copy), note);
});

test('any edit of a checkpoint or key, and any other value, is refused with a ProofError', () => {
  const edited = (original) =>
    fc
      .tuple(fc.nat(original.length - 1), fc.nat(3), fc.string({ unit: 'binary', maxLength: 3 }))
      .map(([at, cut, put]) => original.slice(0, at) + put + original.slice(at + cut))
      .filter((copy) => copy !== original);
  const badKeys = fc.oneof(
    edited(signer.key).filter((copy) => copy.trim().toLowerCase() !== signer.key.toLowerCase()),
    fc.anything()
  );
  fc.assert(
    fc.property(fc.oneof(edited(note), fc.anything()), badKeys, (badNote, badKey) => {
      assert.throws(() => openCheckpoint(badNote, signer.key), ProofError);
      assert.throws(() => readKey(badKey), ProofError);
    }),
    SEEDED
  );
});
