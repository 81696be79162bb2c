// What released versions stored. Never edit or remake a folder of formats/: add one for each release that changes a format.
// Their keys and password guard only this fictional data.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { fetchFile, sha256 } from './support/media.js';
import { releaseFile, RELEASES, unpackRelease } from './support/releases.js';
import { createInstall } from './support/server.js';

// A later version may add keys to a reply, but all that was there must still be.
const cutDownTo = (shape, value) => {
  if (Array.isArray(shape)) return shape.map((item, index) => cutDownTo(item, value?.[index]));
  if (typeof shape !== 'object' || shape === null) return value;
  return Object.fromEntries(Object.keys(shape).map((key) => [key, cutDownTo(shape[key], value?.[key])]));
};

const succeeds = async (install, ...args) => {
  const { code, output } = await install.run(args);
  assert.equal(code, 0, output);
};

for (const version of RELEASES) {
  const file = (name) => releaseFile(version, name);
  const { signIn, photo, replies } = JSON.parse(fs.readFileSync(file('expected.json')));
  const { key } = replies['/record/key'];

  const assertWhole = async (install) => {
    await install.start();
    const director = install.client((await install.anonymous.post('/auth/sign-in', signIn)).accessToken);
    for (const [route, reply] of Object.entries(replies)) assert.deepEqual(cutDownTo(reply, await director.get(route)), reply, route);
    assert.equal(sha256((await fetchFile(director, `/media/${photo.id}`)).body), photo.sha256);
    await succeeds(install, 'verify', '--key', key, '--checkpoint', file('checkpoint.txt'));
  };

  test(`a DATA_DIR written by ${version} opens whole`, async (t) => {
    const install = await createInstall({ embedded: true });
    t.after(() => install.remove());
    unpackRelease(version, install.dataDir);
    await assertWhole(install);
  });

  test(`a backup made by ${version} restores whole, and its case bundle verifies`, async (t) => {
    const install = await createInstall();
    t.after(() => install.remove());
    await succeeds(install, 'verify', file('case.zip'), '--key', key);
    await succeeds(install, 'restore', file('backup.zip'));
    await assertWhole(install);
  });
}
