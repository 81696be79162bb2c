import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { CODE, doorOf } from './support/accounts.js';
import { createOrganization } from './support/organization.js';
import { checkpointOf, tamper } from './support/record.js';
import { createInstall, onPostgres, scratchFolder } from './support/server.js';

const needsPostgres = { skip: !onPostgres };

const emptyInstall = async (t, options) => {
  const install = await createInstall(options);
  t.after(() => install.remove());
  return install;
};

const emptyFolder = (t) => {
  const folder = scratchFolder();
  t.after(() => fs.rmSync(folder, { recursive: true }));
  return folder;
};

// A stopped install with a signed `org`, and a `backup` of it.
const usedInstall = async (t, options) => {
  const install = await (await emptyInstall(t, options)).start();
  const org = await createOrganization(install);
  await checkpointOf(org.director);
  const backup = path.join(emptyFolder(t), 'sims.zip');
  await succeeds(install, ['backup', backup]);
  await install.stop();
  return Object.assign(install, { org, backup });
};

// As 1.0.0 left it.
const unpair = async (install) => {
  fs.rmSync(path.join(install.dataDir, 'pairing'));
  await tamper(install, 'DROP TABLE install', `DELETE FROM migrations WHERE name = '075-install'`);
};

const succeeds = async (install, args, env) => {
  const { code, output } = await install.run(args, env);
  assert.equal(code, 0, output);
  return output;
};

const contentOf = (folder) =>
  fs.readdirSync(folder, { recursive: true, withFileTypes: true }).flatMap((entry) => {
    const file = path.join(entry.parentPath, entry.name);
    return entry.isFile() ? [[file, fs.readFileSync(file, 'hex')]] : [];
  });

// Each command ends with one line, and leaves DATA_DIR and the backup as they were.
const assertRefused = async (install, env, line, commands = [['serve'], ['verify']]) => {
  const kept = () => [env.DATA_DIR ?? install.dataDir, path.dirname(install.backup)].map(contentOf);
  const before = kept();
  for (const args of commands) {
    const { code, output } = await install.run(args, env);
    assert.deepEqual([code, line.test(output), output.split('\n').length], [1, true, 2], `${args}: ${output}`);
  }
  assert.deepEqual(kept(), before);
};

const everyCommand = ({ backup, org }) => [
  ['backup', backup],
  ['verify'],
  ['resume'],
  ['resume', '--new-keys'],
  ['reset-password', org.director.email],
  ['restore', backup],
  ['serve'],
];

test('with DATABASE_URL forgotten, every command is refused and harms nothing', needsPostgres, async (t) => {
  const install = await usedInstall(t);
  const forgotten = { DATABASE_URL: '' };
  await assertRefused(install, forgotten, /belongs to the database .*, not to the embedded database. Set DATABASE_URL/, everyCommand(install));

  await t.test('also the first time after an upgrade', async () => {
    await unpair(install);
    await assertRefused(install, forgotten, /DATABASE_URL is missing/, everyCommand(install));
  });

  await t.test('also when the same slip once left an empty embedded database behind', async () => {
    const stray = await emptyInstall(t, { embedded: true });
    fs.renameSync(path.join(stray.dataDir, 'database'), path.join(install.dataDir, 'database'));
    const { code, output } = await install.run(['backup', install.backup], forgotten);
    assert.deepEqual([code, /belongs to another database than the embedded/.test(output)], [1, true], output);
  });

  await t.test('several processes then upgrade it together', async () => {
    await Promise.all([install.start(), install.addProcess().start(), succeeds(install, ['verify'])]);
    assert.equal((await install.asSuperuser((query) => query('SELECT * FROM install'))).length, 1);
  });
});

test('an empty or a foreign database is refused, before and after an upgrade', needsPostgres, async (t) => {
  const [install, foreign, empty] = await Promise.all([usedInstall(t), usedInstall(t), emptyInstall(t)]);
  for (const prepare of [() => {}, () => Promise.all([install, foreign].map(unpair))]) {
    await prepare();
    for (const { env } of [foreign, empty]) {
      await assertRefused(install, { DATABASE_URL: env.DATABASE_URL }, /belongs to/, [['serve'], ['resume', '--new-keys']]);
    }
  }
  assert.deepEqual(await empty.asSuperuser((query) => query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)), []);
});

test('after a move to PostgreSQL each folder opens only its own database', needsPostgres, async (t) => {
  const [old, moved] = await Promise.all([usedInstall(t, { embedded: true }), emptyInstall(t)]);
  moved.backup = old.backup;
  await succeeds(moved, ['restore', old.backup]);
  for (const prepare of [() => {}, () => Promise.all([old, moved].map(unpair))]) {
    await prepare();
    await assertRefused(old, { DATABASE_URL: moved.env.DATABASE_URL }, /belongs to/);
    await assertRefused(moved, { DATABASE_URL: '' }, /DATABASE_URL/);
  }
  for (const install of [old, moved]) await succeeds(install, ['verify']);
});

test('a database may move to a new address, but an old dump of it is refused', needsPostgres, async (t) => {
  const install = await usedInstall(t);
  const copyOf = async () => {
    const copy = await emptyInstall(t);
    const [from, to] = [install, copy].map(({ env }) => new URL(env.DATABASE_URL).pathname.slice(1));
    const administrator = await emptyInstall(t);
    await administrator.asSuperuser(async (query) => {
      await query(`DROP DATABASE ${to}`);
      await query(`CREATE DATABASE ${to} TEMPLATE ${from}`);
    });
    return { DATABASE_URL: copy.env.DATABASE_URL };
  };
  const stale = await copyOf();
  await install.start();
  await install.org.file(install.org.director);
  await install.stop();

  await assertRefused(install, stale, /belongs to/);
  await succeeds(install, ['verify'], await copyOf());
});

test('a folder without the keys is refused, until resume gives the database new ones and members can get back in', needsPostgres, async (t) => {
  const install = await usedInstall(t);
  const lost = install.dataDir;
  const replacement = { DATA_DIR: emptyFolder(t) };
  await assertRefused(install, replacement, /keys in .* are not those of this database.*--new-keys/, [['serve']]);
  await install.start();
  await assertRefused(install, replacement, /A server is running on it/, [['resume', '--new-keys']]);
  await install.stop();

  assert.match(await succeeds(install, ['resume', '--new-keys'], replacement), /sims reset-password/);
  Object.assign(install.env, replacement);
  install.dataDir = replacement.DATA_DIR;
  await install.start();
  const [code] = (await succeeds(install, ['reset-password', install.org.director.email])).match(CODE);
  assert.equal((await doorOf(install).reset(code)).status, 200);
  await succeeds(install, ['verify']);
  await install.stop();
  await assertRefused(install, { DATA_DIR: lost }, /belongs to another database/);
});

test('an embedded install that lost its database does not start afresh', async (t) => {
  const install = await usedInstall(t, { embedded: true });
  fs.rmSync(path.join(install.dataDir, 'database'), { recursive: true });
  await assertRefused(install, {}, /has lost its database/, [['serve'], ['backup', install.backup]]);
});

test('an install that holds nothing does not back up over an earlier backup', async (t) => {
  const [{ backup }, empty] = await Promise.all([usedInstall(t), emptyInstall(t)]);
  const before = fs.readFileSync(backup);
  await empty.start();
  const { code, output } = await empty.run(['backup', backup]);
  assert.deepEqual([code, /install is empty/.test(output), fs.readFileSync(backup)], [1, true, before]);
});
