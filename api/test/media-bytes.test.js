import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileTypeFromBuffer } from 'file-type';
import { MEDIA_FORMATS } from '#rules/media/media';
import { HEAD_BYTES, kindOfBytes } from '#rules/media/bytes';
import { makeHeic, makePhoto, makeVideo } from './support/media.js';

const kindOf = (bytes) => kindOfBytes(bytes.toString('latin1', 0, HEAD_BYTES));
const starting = (text) => Buffer.from(text.padEnd(200, '\0'), 'latin1');
const BRANDS = 'isom|mp42|qt  |M4V |M4A |M4B |3gp4|3g2a|avif|avis|mif1|msf1|heic|heix|hevc|crx '.split('|');

test('the phone and the server agree on which files are photos, which are videos, and which are neither', async () => {
  const photos = await Promise.all(['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'].map((format) => makePhoto({ format })));
  const videos = await Promise.all(['mp4', 'fragmented', 'mov', 'webm', 'streamed', 'mkv'].map((container) => makeVideo({ container })));
  const others = ['RIFF\0\0\0\0AVI LIST', 'BM', '%PDF-1.7', '<svg>', 'FLV\x01', '\0\0\0\x08wide', ''].map(starting);
  for (const bytes of [...photos, makeHeic(), ...videos, ...others, ...BRANDS.map((brand) => starting(`\0\0\0\x18ftyp${brand}`))]) {
    const type = (await fileTypeFromBuffer(bytes))?.mime;
    assert.equal(kindOf(bytes), MEDIA_FORMATS.get(type)?.kind, type);
  }
  assert.deepEqual(videos.slice(-2).map(kindOf), ['video', undefined]);
});
