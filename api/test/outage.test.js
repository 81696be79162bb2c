// These tests stop PostgreSQL, so they start one of their own.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization } from './support/organization.js';
import { startPostgres } from './support/postgres.js';
import { onPostgres, startServer } from './support/server.js';
import { createTraffic, faultsFoundIn, UNHARMED } from './support/traffic.js';

test('PostgreSQL going away under load', { skip: !onPostgres }, async (t) => {
  const postgres = await startPostgres();
  const server = await startServer({ postgres: postgres.url });
  t.after(() => server.remove().finally(postgres.remove));
  const org = await createOrganization(server);
  const traffic = createTraffic(org);
  const health = async () => (await server.anonymous.send('get', '/healthz')).status;

  for (const [mode, event] of Object.entries({ fast: 'a restart', immediate: 'a crash' })) {
    await t.test(`${event} is answered with 503, and the server recovers unaided with nothing lost`, async () => {
      await traffic.during(async () => {
        await traffic.seen(40);
        await postgres.stop(mode);
        await traffic.seen(10, 503);
        assert.equal(await health(), 503);
        await postgres.start();
        await traffic.seen(40);
      });
      assert.deepEqual([...traffic.statuses.keys()].sort(), [200, 503], server.output);
      assert.deepEqual([await health(), await traffic.audit()], [200, UNHARMED]);
      assert.equal(await faultsFoundIn(server), null);
    });
  }
});
