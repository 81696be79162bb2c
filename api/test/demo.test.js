import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createClient } from './support/client.js';
import { createInstall, onPostgres } from './support/server.js';

test(
  'the demo serves months of verifiable cases to each role, apart from the real data',
  { skip: onPostgres && 'it always uses the embedded database' },
  async (t) => {
    const real = await createInstall({ env: { ALLOW_NEW_ORGS: '' } });
    const demo = spawn(process.execPath, ['api/src/cli.js', 'demo'], { env: real.env });
    t.after(() => {
      demo.kill();
      return real.remove();
    });
    let output = '';
    await new Promise((resolve, reject) => {
      for (const stream of [demo.stdout, demo.stderr]) stream.on('data', (chunk) => /Data is kept in/.test((output += chunk)) && resolve());
      demo.on('close', () => reject(new Error(output)));
    });

    assert.doesNotMatch(output, /Warning|undefined/);
    const [, port, folder] = output.match(/running at \S+:(\d+)\nData is kept in (.*)\./);
    const server = { url: `https://127.0.0.1:${port}`, authority: fs.readFileSync(path.join(folder, 'tls', 'authority.crt')) };
    for (const role of ['director', 'investigator', 'officer']) {
      const [, email, password] = output.match(new RegExp(`${role} +(\\S+) +(\\S+)`));
      const { accessToken, member } = await createClient(server).post('/auth/sign-in', { email, password });
      const cases = await createClient(server, accessToken).get('/incidents?limit=200');
      assert.equal(member.role, role);
      assert.ok(new Set(cases.map(({ submittedAt }) => submittedAt.slice(0, 7))).size >= 4);
    }
    const verified = await real.run(['verify'], { DATA_DIR: folder });
    assert.equal(verified.code, 0, verified.output);

    demo.kill();
    await once(demo, 'close');
    assert.deepEqual([fs.existsSync(folder), fs.readdirSync(real.dataDir)], [false, ['database']]);
  }
);
