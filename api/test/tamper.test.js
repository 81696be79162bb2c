// One install, and an organization for each way of tampering with it. The superuser works with triggers off.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { checkpointOf, createFiledOrganization, eventsOf, follows, tamper } from './support/record.js';
import { createInstall, startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const at = (org, seq) => `"orgId" = '${org.id}' AND seq = ${seq}`;
const copyOf = (org, from, to, id = 'id') =>
  `INSERT INTO audit_events SELECT "orgId", ${to}, ${id}, entity, "entityId", "incidentId", "actorId", action, before, after, reason, device, at, tag
   FROM audit_events WHERE ${at(org, from)}`;
const fileOf = (...parts) => path.join(server.dataDir, ...parts);

// Each is `[tamper, what verify says first, whether signing stops]`.
const CASES = {
  'an edited event': [
    (org) => [`UPDATE audit_events SET after = jsonb_set(after, '{location}', '"Gate 9"') WHERE ${at(org, org.seq.incident)}`],
    (org) => `Event ${org.seq.incident} (incident submit) was changed or forged`,
    true,
  ],
  'an event given values that no column or leaf can hold': [
    (org) => [`UPDATE audit_events SET after = after || '{"occurredAt": "never", "version": 1e999}' WHERE ${at(org, org.seq.incident)}`],
    (org) => `Event ${org.seq.incident} (incident submit) was changed or forged`,
    true,
  ],
  'a deleted event': [
    (org) => [`DELETE FROM audit_events WHERE ${at(org, org.seq.incident)}`],
    (org) => `Event ${org.seq.incident} is missing.`,
    true,
  ],
  'two events that changed places': [
    (org) =>
      [
        [org.seq.incident, -1],
        [org.seq.note, org.seq.incident],
        [-1, org.seq.note],
      ].map(([from, to]) => `UPDATE audit_events SET seq = ${to} WHERE ${at(org, from)}`),
    (org) => `Event ${org.seq.incident} (note create) is out of place`,
    true,
  ],
  'an inserted event': [
    (org) => [copyOf(org, org.seq.note, org.size, 'gen_random_uuid()')],
    (org) => `Event ${org.size} (note create) is not genuine`,
    true,
  ],
  'events inserted before the start and far beyond the end': [
    (org) => [-5, '9223372036854775807'].map((seq) => copyOf(org, org.seq.note, seq, 'gen_random_uuid()')),
    (org) => `Events ${org.size} to `,
    true,
  ],
  'a genuine event repeated': [
    (org) => ['ALTER TABLE audit_events DROP CONSTRAINT audit_events_id_key', copyOf(org, org.seq.note, org.size)],
    (org) => `Event ${org.size} (note create) is a copy of event ${org.seq.note}.`,
    true,
  ],
  'an incident number changed in both log and table': [
    (org) => [
      `UPDATE audit_events SET after = jsonb_set(after, '{number}', '7') WHERE ${at(org, org.seq.incident)}`,
      `UPDATE incidents SET number = 7 WHERE id = '${org.incident.id}'`,
    ],
    (org) => `Event ${org.seq.incident} (incident submit) has had its incident number changed from 1.`,
    true,
  ],
  'a tail rolled back': [
    (org) => [`DELETE FROM audit_events WHERE "orgId" = '${org.id}' AND seq >= ${org.seq.note}`, `DELETE FROM notes WHERE id = '${org.note.id}'`],
    (org) => `Events ${org.seq.note} to ${org.size - 1} are missing.`,
    true,
  ],
  'an edited incident row': [
    (org) => [`UPDATE incidents SET title = 'Nothing happened', severity = 'high' WHERE id = '${org.incident.id}'`],
    (org) => `Row ${org.incident.id} of incidents (#1) differs from the log in title and severity.`,
  ],
  'an edited note': [
    (org) => [`UPDATE notes SET text = 'All was well' WHERE id = '${org.note.id}'`],
    (org) => `Row ${org.note.id} of notes differs from the log in text.`,
  ],
  'a deleted row': [
    (org) => [`DELETE FROM notes WHERE id = '${org.note.id}'`],
    (org) => `Row ${org.note.id} of notes is in the log but has been deleted.`,
  ],
  'a row with no event': [
    (org) => [
      `INSERT INTO notes SELECT '${org.incident.id}', "orgId", "incidentId", "authorId", 'Planted', NULL, now() FROM notes WHERE id = '${org.note.id}'`,
    ],
    (org) => `Row ${org.incident.id} of notes has no event in the log.`,
  ],
  'a swapped media file': [
    (org) => fs.appendFileSync(fileOf('media', org.photo.storageKey), 'x'),
    (org) => `The file media/${org.photo.storageKey} (media item ${org.photo.id}) is not the one that was uploaded.`,
  ],
  'a removed media file': [
    (org) => fs.rmSync(fileOf('media', org.photo.storageKey)),
    (org) => `The file media/${org.photo.storageKey} (media item ${org.photo.id}) is missing.`,
  ],
  'a damaged hash file': [
    (org) => fs.truncateSync(fileOf('record', org.id, 'hashes'), 100),
    (org) => `The file record/${org.id}/hashes is damaged. The log itself matches the checkpoint.`,
    true,
  ],
};

const orgs = new Map();
for (const name of Object.keys(CASES)) orgs.set(name, await createFiledOrganization(server));
const [untouched, removed] = [await createFiledOrganization(server), await createFiledOrganization(server)];
const clean = await server.run(['verify']);

const tables = await server.asSuperuser((query) => query(`SELECT name FROM recorded_tables UNION SELECT 'audit_events'`));
await tamper(
  server,
  ...Object.entries(CASES).flatMap(([name, [change]]) => change(orgs.get(name)) ?? []),
  ...tables.map(({ name }) => `DELETE FROM ${name} WHERE "orgId" = '${removed.id}'`),
  `DELETE FROM recorded_tables WHERE name = 'notes'`,
  'ALTER TABLE incidents DISABLE TRIGGER only_by_event',
  'DROP TRIGGER keep_rows ON audit_events',
  'CREATE OR REPLACE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RETURN NULL; END $$'
);
const tampered = await server.run(['verify']);

const sectionOf = ({ output }, title) => output.split(/\n(?=\S)/).find((section) => section.split('\n')[0].includes(title));
const faultsOf = (run, title) => sectionOf(run, title).match(/(?<=WRONG: ).*/g) ?? [];

describe('sims verify', () => {
  test('passes a record that nobody touched, and blames no other organization for a fault', () => {
    assert.equal(clean.code, 0, clean.output);
    assert.match(sectionOf(clean, untouched.id), new RegExp(`${untouched.size} events, ${untouched.size} signed; 1 file`));
    assert.equal(tampered.code, 1, tampered.output);
    assert.deepEqual(faultsOf(tampered, untouched.id), []);
  });

  for (const [name, [, complaint]] of Object.entries(CASES)) {
    test(`names ${name}`, () => {
      const [first] = faultsOf(tampered, orgs.get(name).id);
      assert.ok(first?.startsWith(complaint(orgs.get(name))), `"${first}" should begin "${complaint(orgs.get(name))}"`);
    });
  }

  test('names an organization removed whole', () => {
    assert.deepEqual(faultsOf(tampered, removed.id), [`Events 0 to ${removed.size - 1} are missing.`]);
  });

  test('names each guard that was taken down', () => {
    assert.deepEqual(faultsOf(tampered, 'The database'), [
      'The database function refuse_change was dropped or changed.',
      'The trigger keep_rows on audit_events was dropped or changed.',
      'The trigger only_by_event on incidents was disabled.',
      'The key audit_events_id_key on audit_events was dropped or changed.',
      'The table notes was removed from recorded_tables, or its entry there is wrong.',
    ]);
  });
});

describe('a server whose record has failed', () => {
  test('tells the directors, and signs nothing that follows a break in the history', async () => {
    for (const [name, [, , stops = false]] of Object.entries(CASES)) {
      const { director, checkpoint } = orgs.get(name);
      const { alarm } = await director.get('/record/status');
      assert.equal(alarm.stopped, stops, name);
      assert.equal((await checkpointOf(director)).note, checkpoint.note, name);
    }
  });

  test('goes on taking reports', async () => {
    const org = orgs.get('an edited event');
    assert.equal((await org.file(org.director)).number, 2);
    const { note, stopped } = await checkpointOf(org.director);
    assert.deepEqual({ note, stopped }, { note: org.checkpoint.note, stopped: true });
  });
});

describe('sims resume', () => {
  test('puts each break and the last good checkpoint in the log, and signing starts again', async () => {
    const resumed = await server.run(['resume', '--reason', 'The database was broken into']);
    assert.equal(resumed.code, 0, resumed.output);
    for (const [name, [, complaint]] of Object.entries(CASES)) {
      const org = orgs.get(name);
      await org.file(org.director);
      const events = await eventsOf(org.director);
      const entry = events.find(({ action }) => action === 'resume');
      assert.ok(entry.after.faults[0].startsWith(complaint(org)), name);
      assert.deepEqual([entry.after.lastGood, entry.reason], [org.checkpoint.note, 'The database was broken into']);
      assert.ok(events.every(({ seq }, index) => seq === index));
      assert.equal((await checkpointOf(org.director)).size, events.length, name);
      assert.equal((await org.director.get('/record/status')).alarm, null, name);
    }
  });

  test('lets a sound log overrule a row, and keeps what the row said', async () => {
    const org = orgs.get('an edited incident row');
    assert.equal((await org.director.get(`/incidents/${org.incident.id}`)).title, 'Door forced');
    const mend = (await eventsOf(org.director)).find(({ action }) => action === 'mend');
    assert.deepEqual(mend.after.found, { title: 'Nothing happened', severity: 'high' });
    assert.ok(await follows(org.director, org.checkpoint, await checkpointOf(org.director)));
    const bereft = orgs.get('a deleted row');
    assert.equal((await bereft.director.get(`/incidents/${bereft.incident.id}/notes`))[0].text, bereft.note.text);
  });

  test('does not hide a rewrite from an earlier checkpoint', async () => {
    const org = orgs.get('an edited event');
    assert.ok(!(await follows(org.director, org.checkpoint, await checkpointOf(org.director))));
    fs.writeFileSync(fileOf('saved'), org.checkpoint.note);
    const { code, output } = await server.run(['verify', '--checkpoint', fileOf('saved')]);
    assert.equal(code, 1);
    assert.match(output, /WRONG: Your checkpoint covers \d+ events, but the log has been rewritten since.\n.*: 1 fault/);
  });

  test('leaves a record that verifies and always mentions the break, also through backup and restore', async () => {
    const verified = await server.run(['verify']);
    assert.equal(verified.code, 0, verified.output);
    assert.match(sectionOf(verified, removed.id), /On the record at event 0, .*The operator resumed after a failed check. Events 0 to/);
    const copy = await createInstall();
    after(() => copy.remove());
    await server.run(['backup', fileOf('backup')]);
    const restored = await copy.run(['restore', fileOf('backup')]);
    assert.equal(restored.code, 0, restored.output);
  });

  test('does not excuse the next change', async () => {
    const [planted, swapped] = [orgs.get('a row with no event'), orgs.get('a swapped media file')];
    fs.writeFileSync(fileOf('media', swapped.photo.storageKey), randomUUID());
    await tamper(server, `UPDATE notes SET text = 'Planted again' WHERE id = '${planted.incident.id}'`);
    const run = await server.run(['verify']);
    assert.match(faultsOf(run, planted.id).join(), /differs from the log in text/);
    assert.match(faultsOf(run, swapped.id).join(), /is not the one that was uploaded/);
  });
});
