// A later version adds columns and tables. Data from every release must come through that with no false alarm.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { TABLES } from '../src/db/tables.js';
import { tamper } from './support/record.js';
import { releaseFile, unpackRelease } from './support/releases.js';
import { createInstall, scratchFolder, startServer } from './support/server.js';
import { faultsFoundIn } from './support/traffic.js';

const ROOT = fileURLToPath(new URL('../../', import.meta.url));

// A copy of the server, grown by the recipes in docs/architecture.md.
const grow = () => {
  const root = scratchFolder();
  for (const name of ['api/src', 'rules', 'package.json']) fs.cpSync(path.join(ROOT, name), path.join(root, name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'));
  const write = (name, text) => fs.writeFileSync(path.join(root, 'api/src', name), text);
  const addColumn = (model, column) =>
    write(model, fs.readFileSync(path.join(root, 'api/src', model), 'utf8').replace('const columns = {', `$&${column},`));

  write(
    'db/migrations/999-grown.js',
    `export default \`ALTER TABLE incidents ADD priority integer NOT NULL DEFAULT 3, ADD remark text;
       ALTER TABLE credentials ADD hint text NOT NULL DEFAULT 'none';
       CREATE TABLE flags (id uuid PRIMARY KEY, "orgId" uuid NOT NULL, colour text NOT NULL);
       CREATE TABLE scraps (id uuid PRIMARY KEY)\`;`
  );
  addColumn('models/incident.js', 'priority: { type: INTEGER, changeable: true, defaultValue: 3 }, remark: { type: TEXT, changeable: true }');
  addColumn('models/credential.js', `hint: { type: TEXT, defaultValue: 'none' }`);
  write(
    'models/note.js',
    fs.readFileSync(path.join(root, 'api/src/models/note.js'), 'utf8').replace('text: TEXT', 'text: { type: TEXT, changeable: true }')
  );
  write('models/flag.js', `import { defineRecorded } from './define.js'; defineRecorded('flag', 'flags', { colour: 'TEXT' });`);
  write('models/scrap.js', `import { defineUnrecorded } from './define.js'; defineUnrecorded('scraps', { id: { type: 'UUID', primaryKey: true } });`);
  write(
    'controllers/grown.js',
    `import { createRouter } from '../middleware/router.js';
     import { Incident } from '../models/incident.js';
     import { created, updated } from '../record/changes.js';
     const router = createRouter();
     router.post('/incidents/:id/urgent', { roles: ['director'] }, ({ actor, params, write, writeId }) =>
       write(async () => [
         updated('incident', await Incident.findByPk(params.id), { priority: 1, remark: 'Now' }),
         created('flag', { id: writeId, orgId: actor.orgId, colour: 'red' }),
       ]).then(() => Incident.findByPk(params.id)));
     export default router;`
  );
  after(() => fs.rmSync(root, { recursive: true }));
  return path.join(root, 'api/src/cli.js');
};

const cli = grow();
const { signIn } = JSON.parse(fs.readFileSync(releaseFile('1.0.0', 'expected.json')));

const assertGrown = async (t, install) => {
  assert.equal(await faultsFoundIn(install), null);
  await install.start();
  const director = install.client((await install.anonymous.post('/auth/sign-in', signIn)).accessToken);
  const [{ id }] = await director.get('/incidents');
  assert.equal((await director.post(`/incidents/${id}/urgent`)).priority, 1);
  const [[site], type] = [
    await director.get('/sites'),
    await director.post('/types', { name: 'Plain', workflowId: (await director.get('/workflows'))[0].id, fields: [] }),
  ];
  const filed = await director.post(`/incidents/${randomUUID()}/submit`, {
    typeId: type.id,
    siteId: site.id,
    title: 'New',
    occurredAt: new Date().toISOString(),
  });
  assert.equal(await faultsFoundIn(install), null);

  const copy = await createInstall({ cli });
  t.after(() => copy.remove());
  const backup = path.join(install.dataDir, 'grown.zip');
  assert.equal((await install.run(['backup', backup])).code, 0);
  const restored = await copy.run(['restore', backup]);
  assert.equal(restored.code, 0, restored.output);

  await tamper(install, `UPDATE incidents SET priority = 9 WHERE id = '${filed.id}'`);
  assert.match(await faultsFoundIn(install), /differs from the log in priority/);
};

test('a database of 1.0.0 upgrades through new columns and tables, which are then guarded like the rest', async (t) => {
  const install = await createInstall({ embedded: true, cli });
  t.after(() => install.remove());
  unpackRelease('1.0.0', install.dataDir);
  await assertGrown(t, install);
});

test('a backup of 1.0.0 restores into a version with new columns and tables', async (t) => {
  const install = await createInstall({ cli });
  t.after(() => install.remove());
  const restored = await install.run(['restore', releaseFile('1.0.0', 'backup.zip')]);
  assert.equal(restored.code, 0, restored.output);
  await assertGrown(t, install);
});

test('every table and column that the migrations make has its model, with the same default', async (t) => {
  const server = await startServer();
  t.after(() => server.remove());
  await server.asSuperuser(async (query) => {
    const found = await query(`SELECT table_name AS name, column_name AS column, column_default AS fallback FROM information_schema.columns
                               WHERE table_schema = 'public' AND is_generated = 'NEVER'
                                 AND table_name NOT IN ('audit_events', 'recorded_tables', 'installed_guards', 'install', 'migrations')`);
    assert.deepEqual(
      TABLES.flatMap(({ name, columns }) => columns.map((column) => `${name}.${column}`)).sort(),
      found.map(({ name, column }) => `${name}.${column}`).sort()
    );
    for (const { name, column, fallback } of found) {
      const table = TABLES.find((one) => one.name === name);
      if (!table.entity) continue;
      const [{ value }] = await query(`SELECT to_jsonb(${fallback ?? 'NULL::text'}) AS value`);
      assert.deepEqual(table.blank[column], value, `${name}.${column}`);
    }
  });
});
