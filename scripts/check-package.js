// Installs sims outside the checkout, from a tarball and from a git URL, and uses it as an operator would.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { createOrganization } from '../api/test/support/organization.js';
import { scratchFolder, startServer } from '../api/test/support/server.js';

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'pipe' });

const SOURCES = {
  'a tarball': (folder) => {
    npm('.', 'pack', '--pack-destination', folder);
    return path.join(folder, fs.readdirSync(folder)[0]);
  },
  'a git URL': () => `git+${pathToFileURL('.').href.replace(/\/$/, '')}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, sims serves the app, files an incident and exports it`, async (t) => {
    const folder = scratchFolder();
    npm(folder, 'install', '--prefix', folder, '--no-audit', '--no-fund', sourceIn(folder));
    const server = await startServer({ cli: path.join(folder, 'node_modules/.bin/sims'), embedded: true });
    t.after(async () => {
      await server.remove();
      fs.rmSync(folder, { recursive: true });
    });

    const [script] = (await server.anonymous.send('get', '/app/')).body.match(/\/app\/assets\/[\w-]+\.js/);
    assert.equal((await server.anonymous.send('get', script)).status, 200);
    const org = await createOrganization(server);
    const { id } = await org.file(org.director, { title: 'Fence cut' });
    assert.match((await org.director.send('get', '/incidents.csv')).body, /Fence cut/);
    const bundle = path.join(folder, 'case.zip');
    fs.writeFileSync(bundle, (await org.director.send('get', `/incidents/${id}/export`, undefined, { responseType: 'arraybuffer' })).body);
    const { code, output } = await server.run(['verify', bundle, '--key', (await org.director.get('/record/key')).key]);
    assert.equal(code, 0, output);
  });
}
