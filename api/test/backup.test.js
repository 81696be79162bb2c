import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import fc from 'fast-check';
import yazl from 'yazl';
import { assertIntact, unpackArchive } from '../src/backup/archive.js';
import { OperatorError } from '../src/errors.js';
import { fetchFile, makePhoto, sha256, upload } from './support/media.js';
import { PASSWORD } from './support/organization.js';
import { checkpointOf, createFiledOrganization, eventsOf, follows } from './support/record.js';
import { createInstall, scratchFolder, startServer } from './support/server.js';

// The source is always embedded, so a run on PostgreSQL moves an install from one engine to the other.
const server = await startServer({ embedded: true });
const folder = scratchFolder();
const installs = [server];
after(async () => {
  await Promise.all(installs.map((install) => install.remove()));
  fs.rmSync(folder, { recursive: true });
});
const emptyInstall = async () => installs[installs.push(await createInstall()) - 1];
const scratch = () => path.join(folder, randomUUID());

const org = await createFiledOrganization(server);
const draftId = randomUUID();
await org.director.put(`/incidents/${draftId}`, org.report({ title: 'Half written 田中', answers: { details: 'a\u2028b\n"c"' } }));
const { data: draftPhoto } = await upload(org.director, draftId, await makePhoto());
const backup = scratch();
const made = await server.run(['backup', backup]);

const signIn = async (install) =>
  install.client((await install.anonymous.post('/auth/sign-in', { email: org.director.email, password: PASSWORD })).accessToken);

const saveSealed = (bytes) => {
  const file = scratch();
  const body = bytes.subarray(0, -64);
  fs.writeFileSync(file, Buffer.concat([body, Buffer.from(sha256(body))]));
  return file;
};

// The backup with `edit(name, text)` applied to its lines of JSON and a checksum to match, as someone who knew the format would make it.
const forge = async (edit, extra = []) => {
  const unpacked = scratch();
  await unpackArchive(backup, unpacked);
  const zip = new yazl.ZipFile();
  for (const name of fs.readdirSync(unpacked, { recursive: true }).filter((entry) => fs.statSync(path.join(unpacked, entry)).isFile())) {
    const bytes = fs.readFileSync(path.join(unpacked, name));
    zip.addBuffer(/\.jsonl?$/.test(name) ? Buffer.from(edit(name, String(bytes))) : bytes, name);
  }
  for (const name of extra) zip.addBuffer(Buffer.from('planted'), name);
  zip.end({ comment: `sims backup sha256:${'0'.repeat(64)}` });
  return buffer(zip.outputStream);
};

test('a backup is readable by its owner alone, and overwrites nothing but an earlier backup', async () => {
  assert.equal(made.code, 0, made.output);
  assert.equal(fs.statSync(backup).mode & 0o777, 0o600);
  const precious = scratch();
  fs.writeFileSync(precious, 'a letter');
  assert.match((await server.run(['backup', precious])).output, /exists and is not a backup/);
  assert.equal(fs.readFileSync(precious, 'utf8'), 'a letter');
  assert.match((await server.run(['backup', path.join(scratch(), 'file')])).output, /^Cannot write .*\n$/);
});

test('a restore brings back cases, drafts, media, passwords and the key, records itself, and signs everyone out', async () => {
  const target = await emptyInstall();
  const restored = await target.run(['restore', backup]);
  assert.equal(restored.code, 0, restored.output);
  await target.start();
  assert.equal((await target.client(org.director.token).send('get', '/incidents')).status, 401);
  assert.equal((await target.anonymous.send('post', '/auth/refresh', { refreshToken: org.director.refreshToken })).status, 401);

  const director = await signIn(target);
  for (const route of [org.incident.id, `${org.incident.id}/notes`, `${org.incident.id}/media`, draftId]) {
    assert.deepEqual(await director.get(`/incidents/${route}`), await org.director.get(`/incidents/${route}`));
  }
  for (const photo of [org.photo, draftPhoto]) assert.equal(sha256((await fetchFile(director, `/media/${photo.id}`)).body), photo.sha256);
  const entry = (await eventsOf(director)).at(-1);
  assert.deepEqual([entry.entity, entry.action, entry.after.kept], ['record', 'restore', org.size]);
  assert.equal((await org.file(director)).number, 2);
  const checkpoint = await checkpointOf(director);
  assert.deepEqual([checkpoint.key, await follows(director, org.checkpoint, checkpoint)], [org.checkpoint.key, true]);

  await target.stop();
  const again = await target.run(['restore', backup]);
  assert.deepEqual([again.code, /is not empty/.test(again.output)], [1, true], again.output);
  assert.equal((await target.run(['verify'])).code, 0);
});

test('a restored database has every index of a new one', async () => {
  const target = await emptyInstall();
  const indexes = () => target.asSuperuser((query) => query(`SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`));
  await (await target.start()).stop();
  const asNew = await indexes();
  assert.equal((await target.run(['restore', backup])).code, 0);
  assert.notDeepEqual(asNew, []);
  assert.deepEqual(await indexes(), asNew);
});

test('a backup made while reports pour in is of one moment, and holds all that was acknowledged before it', async () => {
  const source = await emptyInstall();
  await source.run(['restore', backup]);
  const director = await signIn(await source.start());
  const ids = [];
  let working = true;
  const work = async () => {
    while (working) {
      const id = randomUUID();
      await director.put(`/incidents/${id}`, org.report());
      ids.push(id);
      await director.post(`/incidents/${id}/submit`);
    }
  };
  await org.file(director);
  const workers = [work(), work(), work()];
  const file = scratch();
  const { code, output } = await source.run(['backup', file]);
  working = false;
  await Promise.all(workers);
  assert.equal(code, 0, output);

  const target = await emptyInstall();
  assert.equal((await target.run(['restore', file])).code, 0);
  const [{ incidents, highest, both }] = await target.asSuperuser((query) =>
    query('SELECT count(*)::int AS incidents, max(number) AS highest, count(drafts.id)::int AS both FROM incidents LEFT JOIN drafts USING (id)')
  );
  assert.ok(incidents >= 2 && incidents <= ids.length + 2);
  assert.deepEqual([highest, both], [incidents, 0]);
});

test('a damaged, forged or foreign file is refused in a line, and the target is left empty', async () => {
  const target = await emptyInstall();
  const bytes = fs.readFileSync(backup);
  const save = (content, file = scratch()) => fs.writeFileSync(file, content) ?? file;
  const escaping = (await forge((_name, text) => text, ['media/xx/xx/escaped'])).toString('latin1').replaceAll('xx/xx/', '../../');
  const rewritten = saveSealed(await forge((_name, text) => text.replace('Door forced', 'Door opened')));
  const refusals = [
    [scratch(), /There is no file/],
    [save('a letter'), /is not a sims backup/],
    [save(bytes.subarray(0, -200)), /has been cut short/],
    [save(bytes.map((byte, index) => (index === 900 ? byte ^ 1 : byte))), /is damaged/],
    [saveSealed(Buffer.from(escaping, 'latin1')), /cannot be unpacked/],
    [saveSealed(await forge((_name, text) => text, ['tls/server.json'])), /holds an entry named "tls\/server.json"/],
    [saveSealed(await forge((_name, text) => text.replace('sims-backup/1', 'sims-backup/2'))), /newer version of sims/],
    [saveSealed(await forge((name, text) => (name.startsWith('log/') ? text.slice(0, -20) : text))), /content is not valid/],
    [rewritten, /WRONG: Event \d+ .*does not verify, so nothing was restored/s],
  ];
  for (const [file, message] of refusals) {
    const { code, output } = await target.run(['restore', file]);
    assert.deepEqual([code, message.test(output), /\n {4}at /.test(output)], [1, true, false], output);
    assert.deepEqual(
      fs.readdirSync(target.dataDir).filter((name) => !['database', 'run'].includes(name)),
      []
    );
  }

  assert.equal((await target.run(['restore', rewritten, '--keep-broken'])).code, 0);
  assert.equal((await (await signIn(await target.start())).get('/record/status')).alarm.stopped, true);
});

test('restore keeps out of an install that is running', async () => {
  const target = await (await emptyInstall()).start();
  const { code, output } = await target.run(['restore', backup]);
  assert.deepEqual([code, /^Another sims process/.test(output)], [1, true], output);
});

test('any changed byte is noticed, and behind a matching checksum it can at worst be refused', async () => {
  const bytes = fs.readFileSync(backup);
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
    const changed = Buffer.from(bytes);
    changed[at] ^= flip;
    const [file, around] = [scratch(), scratch()];
    fs.writeFileSync(file, changed);
    await assert.rejects(assertIntact(file), OperatorError);
    fs.mkdirSync(around);
    await unpackArchive(saveSealed(changed), path.join(around, 'inside')).catch((error) => assert.ok(error instanceof OperatorError));
    assert.ok(fs.readdirSync(around).every((name) => name === 'inside'));
  });
  await fc.assert(property, { seed: 8, numRuns: 60 });
});
