import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { check } from '../input.js';
import { announcedMedia, formatLength, formatSize, lengthProblem, MAX_BYTES, scaledTo } from './media.js';

test('sizes and lengths read as people write them, and a size over a limit never reads as within it', () => {
  assert.deepEqual([1, 1536, MAX_BYTES.photo, MAX_BYTES.photo + 1].map(formatSize), ['1 KB', '2 KB', '4 MB', '4.1 MB']);
  assert.deepEqual([0, 9.9, 65, 120].map(formatLength), ['0:00', '0:09', '1:05', '2:00']);
});

test('a recording that stops a few frames late is within the limit, and 2:01 is not', () => {
  assert.equal(lengthProblem(120.9), undefined);
  assert.match(lengthProblem(121), /2:01 long/);
});

test('a picture keeps its shape when scaled down, is never enlarged, and never loses a side', () => {
  assert.deepEqual(scaledTo({ width: 3000, height: 4000 }, 1600), { width: 1200, height: 1600 });
  assert.deepEqual(scaledTo({ width: 300, height: 400 }, 1600), { width: 300, height: 400 });
  assert.deepEqual(scaledTo({ width: 40_000, height: 2 }, 1600), { width: 1600, height: 1 });
});

test('a file that could never be stored cannot be announced', () => {
  const announce = (kind, sizeBytes) => check(announcedMedia, { id: randomUUID(), kind, sizeBytes, sha256: 'AB'.repeat(32) });
  assert.equal(announce('Video', MAX_BYTES.video).data.sha256, 'ab'.repeat(32));
  assert.match(announce('photo', MAX_BYTES.photo + 1).fields.sizeBytes, /The limit is 4 MB/);
  assert.equal(announce('video', 0).fields.sizeBytes, 'This file is empty.');
});
