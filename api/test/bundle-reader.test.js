import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import * as ed25519 from '@noble/ed25519';
import fc from 'fast-check';
import { checkpointText, readCheckpoint } from '#rules/proof/checkpoint';
import { readKey, signNote, splitNote, verifierKeyOf } from '#rules/proof/note';
import { signedTextOf } from '../src/exports/bundle/format.js';
import { verifyBundle } from '../src/exports/bundle/verify.js';
import { exportCase, unzip, zipOf } from './support/bundle.js';
import { makePhoto, sha256, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const SEEDED = { seed: 20270106, numRuns: 50 };
const MB = 1024 * 1024;

let server, key, zip, files, photoName, earlier;

before(async () => {
  server = await startServer();
  const org = await createOrganization(server);
  const { id } = await org.file(org.director);
  photoName = `media/${(await upload(org.director, id, await makePhoto())).data.id}.jpg`;
  await org.director.post(`/incidents/${id}/corrections`, { baseVersion: 1, changes: { location: 'Gate 4' }, reason: 'checked the log' });
  await org.director.post(`/incidents/${id}/assignments`, { assigneeId: org.director.id });
  earlier = (await org.director.get('/record/checkpoint')).checkpoint;
  ({ key } = await org.director.get('/record/key'));
  ({ zip, files } = await exportCase(org.director, id));
  await server.stop();
});
after(() => server.remove());

const judge = async (bytes, given = { key }) => {
  const [file, lines] = [path.join(server.dataDir, 'case.zip'), []];
  fs.writeFileSync(file, await bytes);
  return { holds: await verifyBundle(file, given, (line) => lines.push(line)), said: lines.join('\n') };
};

const assertRefused = async (bytes, complaint, given) => {
  const { holds, said } = await judge(bytes, given);
  assert.equal(holds, false);
  assert.match(said, complaint);
};

const assertHolds = async (bytes, given) => {
  const { holds, said } = await judge(bytes, given);
  assert.ok(holds, said);
};

const withFile = (name, bytes) => zipOf(new Map(files).set(name, bytes));
const renaming = async (bytes, from, to) => Buffer.from((await bytes).toString('latin1').replaceAll(from, to), 'latin1');
const flipped = (bytes, place, bit) => Buffer.from(bytes).map((byte, index) => (index === place % bytes.length ? byte ^ (1 << bit) : byte));

const SECRET = new Uint8Array(32).fill(7);
const forgersKey = () => verifierKeyOf(readKey(key).name, ed25519.getPublicKey(SECRET));
const forge = (text) => signNote(text, forgersKey(), (bytes) => ed25519.sign(bytes, SECRET));

// Whoever holds a signing key can make any manifest, but cannot fit other events under the old root hash.
const signedAgain = (changes, editManifest = (manifest) => manifest) => {
  const forged = new Map([...files, ['checkpoint.txt', forge(splitNote(String(files.get('checkpoint.txt'))).text)], ...Object.entries(changes)]);
  const listed = [...forged]
    .filter(([name]) => !name.startsWith('manifest.'))
    .map(([name, bytes]) => ({ path: name, size: Buffer.byteLength(bytes), sha256: sha256(bytes) }));
  const manifest = JSON.stringify(editManifest({ ...JSON.parse(files.get('manifest.json')), key: forgersKey(), files: listed }));
  return zipOf(forged.set('manifest.json', manifest).set('manifest.sig', forge(signedTextOf(manifest))));
};

test('a bundle verifies however its files were zipped again', async () => {
  const layout = fc.record({
    entries: fc.shuffledSubarray([...files, ['media/']], { minLength: files.size + 1 }),
    folder: fc.constantFrom('', 'case-1/', 'Fälle/case 1 (copy)/'),
    compress: fc.boolean(),
    forceZip64Format: fc.boolean(),
  });
  const rezip = ({ entries, folder, ...options }) =>
    zipOf(
      entries.map(([name, bytes]) => [folder + name, bytes]),
      options
    );
  await fc.assert(
    fc.asyncProperty(layout, (chosen) => assertHolds(rezip(chosen))),
    { ...SEEDED, numRuns: 20 }
  );
  const underQQ = () => zipOf([...files].map(([name, bytes]) => [`QQQQQQQQ/${name}`, bytes]));
  await assertHolds(renaming(underQQ(), 'QQQQQQQQ/', './case-1/'));
  await assertHolds(renaming(underQQ(), 'QQQQQQQQ/', 'case-one\\'));
  await assertHolds(withFile('__MACOSX/._case.pdf', Buffer.from('0005160700020000', 'hex')));
});

test('one changed bit in any file fails it', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...files.keys()), fc.nat(), fc.nat(7), async (name, place, bit) => {
      const changed = await withFile(name, flipped(files.get(name), place, bit));
      for (const given of [{ key }, {}]) await assertRefused(changed, /WRONG: .*(manifest|key|has been changed)/, given);
    }),
    SEEDED
  ));

test('each missing, lengthened or duplicated file is named', async () => {
  for (const [name, bytes] of files) {
    await assertRefused(zipOf([...files].filter(([other]) => other !== name)), new RegExp(`${name} is missing`));
    await assertRefused(withFile(name, Buffer.concat([bytes, Buffer.from('\n')])), new RegExp(`WRONG: ${name}`));
    await assertRefused(zipOf([...files, [name, bytes]]), new RegExp(`${name} is in the zip twice`));
  }
});

test('an added file is named, wherever it is put, and a name cannot write to the terminal', async () => {
  for (const name of ['extra.txt', 'media/extra.jpg', 'CASE.PDF', 'old/manifest.json', '__MACOSX/._case.pdf', '__proto__']) {
    await assertRefused(withFile(name, 'x'), new RegExp(`${name} has been added`));
  }
  await assertRefused(zipOf([...[...files].map(([name, bytes]) => [`case/${name}`, bytes]), ['case.pdf', 'x']]), /case.pdf has been added/);
  await assertRefused(withFile('a\u001b[2J\nThe bundle verifies.', 'x'), /WRONG: a\?\[2J\?The bundle/);
  const cosigned = `${files.get('manifest.sig')}${forge('x\n').split('\n\n')[1]}`;
  await assertRefused(withFile('manifest.sig', cosigned), /a signature was added/);
});

test('a name that escapes the folder, a link, and a file hidden from the directory are refused', async () => {
  for (const escape of ['../../../', '..\\..\\..\\', '/etc/ssh/', 'C:/temp1/']) {
    await assertRefused(renaming(withFile('QQQQQQQQ/x', 'x'), 'QQQQQQQQ/', escape), /escapes the bundle's folder/);
  }
  await assertRefused(zipOf([...files].map(([name, bytes]) => [name, bytes, name === photoName && { mode: 0o120777 }])), /is a link/);
  await assertRefused(Buffer.from(zip.toString('latin1').replace('case.pdf', 'evil.exe'), 'latin1'), /two different ways/);

  // The last entry stays in the zip, and the directory counts one fewer.
  const hiding = await withFile('hidden.txt', 'x');
  for (const fromEnd of [14, 12]) hiding.writeUInt16LE(files.size, hiding.length - fromEnd);
  await assertRefused(hiding, /data that its directory does not list/);
});

test('a zip bomb is refused without being unpacked', async () => {
  const zeros = Buffer.alloc(100 * MB);
  await assertRefused(signedAgain({ 'README.txt': zeros }), /like a zip bomb/, {});
  await assertRefused(withFile('manifest.json', zeros.subarray(0, 8 * MB)), /manifest.json is far larger/);
  await assertRefused(zipOf([...files, ...Array.from({ length: 600 }, (_, index) => [`${index}/`])]), /A bundle has at most 500/);

  const lying = await withFile('case.pdf', zeros.subarray(0, 8 * MB));
  lying.writeUInt32LE(files.get('case.pdf').length, lying.lastIndexOf('case.pdf') - 22);
  await assertRefused(lying, /case.pdf cannot be read \(too many bytes/);
});

test('a forgery under another key fails with --key, and without it shows the other fingerprint', async () => {
  const forgery = await signedAgain({ 'case.pdf': 'Nothing happened' });
  await assertRefused(forgery, /not the one you gave/);
  const { said } = await judge(forgery, {});
  assert.ok(said.includes(forgersKey()) && !said.includes(key));
});

test('even the holder of the key cannot change an event, drop a step of the case, or swap a photo', async () => {
  const given = { key: forgersKey() };
  const events = String(files.get('events.jsonl'));
  await assertHolds(signedAgain({}), given);
  await assertRefused(signedAgain({ 'events.jsonl': events.replace('Gate 4', 'Gate 5') }), /line 5: This event is not in the signed log/, given);
  await assertRefused(signedAgain({ 'events.jsonl': events.replace(/.*"correct".*\n/, '') }), /version 2 of the case is missing/, given);
  await assertRefused(signedAgain({ [photoName]: await makePhoto() }), /is not here as it was recorded/, given);
  await assertRefused(signedAgain({ 'media/planted.jpg': 'x' }), /is not part of the record/, given);
});

test("a saved checkpoint passes only if it is the bundle's own", async () => {
  const own = String(files.get('checkpoint.txt'));
  await assertHolds(zip, { key, checkpoint: own });
  await assertRefused(zip, /^(?!.*(WRONG|NOT verify)).*cannot compare them.*verifies by itself/s, { key, checkpoint: earlier });
  const rival = forge(checkpointText({ ...readCheckpoint(own), root: new Uint8Array(32) }));
  await assertRefused(signedAgain({}), /different histories/, { checkpoint: rival });
});

test('any damage to the zip itself gives a verdict and no crash, and passes only if every file is still whole', async () => {
  const nearDirectory = fc.nat(900).map((back) => zip.length - 1 - back);
  const damage = fc.oneof(
    fc.tuple(fc.oneof(fc.nat(), fc.nat(60), nearDirectory), fc.nat(7)).map(([place, bit]) => flipped(zip, place, bit)),
    fc.nat(zip.length - 1).map((length) => zip.subarray(0, length)),
    fc.uint8Array().map((bytes) => Buffer.concat([bytes, zip.subarray(-22)]))
  );
  await fc.assert(
    fc.asyncProperty(damage, async (bytes) => {
      if ((await judge(bytes)).holds) assert.deepEqual(await unzip(bytes), files);
    }),
    { ...SEEDED, numRuns: 200 }
  );
});

test('signed nonsense gives a verdict and no crash', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('events.jsonl', 'proofs.json', 'checkpoint.txt', 'key', 'organization', 'incident', 'files'),
      fc.jsonValue({ maxDepth: 2 }),
      (part, value) => {
        const forged = files.has(part) ? signedAgain({ [part]: JSON.stringify(value) }) : signedAgain({}, (was) => ({ ...was, [part]: value }));
        return assertRefused(forged, /does NOT verify/, {});
      }
    ),
    { ...SEEDED, numRuns: 60 }
  ));
