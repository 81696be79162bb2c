// An edit in the database, followed by honest work. The edit must never become part of the signed record.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { exportCase } from './support/bundle.js';
import { createOrganization } from './support/organization.js';
import { checkpointOf, leavesOf, tamper } from './support/record.js';
import { startServer } from './support/server.js';
import { faultsFoundIn } from './support/traffic.js';

const server = await startServer();
after(() => server.remove());

const [TRUE, FORGED] = ['The guard struck the visitor', 'The visitor slipped'];

const fileEntry = async () => {
  const org = await createOrganization(server);
  const fields = ['what', 'where'].map((key) => ({ key, label: key, kind: 'text' }));
  const type = await org.director.post('/types', { name: 'Entry', workflowId: org.workflow.id, fields });
  const { id } = await org.file(org.director, { typeId: type.id, answers: { what: TRUE, where: 'North' } });
  const correct = (answers) => org.director.send('post', `/incidents/${id}/corrections`, { baseVersion: 1, changes: { answers }, reason: 'Checked' });
  const setWhat = (text) => `UPDATE incidents SET answers = jsonb_set(answers, '{what}', '"${text}"') WHERE id = '${id}'`;
  return { ...org, incidentId: id, correct, setWhat };
};

test('a forged answer cannot be built on, and the alarm stands until the real answer is back', async () => {
  const { director, incidentId, correct, setWhat } = await fileEntry();
  await tamper(server, setWhat(FORGED));
  for (const answers of [{ where: 'South' }, { what: 'The visitor fell' }, { what: TRUE }]) {
    const { status, error } = await correct(answers);
    assert.equal(status, 503);
    assert.match(error.message, /changed outside SIMS/);
  }
  assert.match((await director.get('/record/status')).alarm.faults[0].message, /differs from the log in answers/);
  assert.match(await faultsFoundIn(server), /differs from the log in answers/);
  const { text } = await exportCase(director, incidentId);
  assert.deepEqual([text.includes(TRUE), text.includes(FORGED), (await leavesOf(director)).join().includes(FORGED)], [true, false, false]);

  await tamper(server, setWhat(TRUE));
  assert.equal((await correct({ where: 'South' })).status, 200);
  assert.equal(await faultsFoundIn(server), null);
});

test('an answer forged in both the row and its event cannot be built on either', async () => {
  const { director, incidentId, correct, setWhat } = await fileEntry();
  const setLogged = (text) => `UPDATE audit_events SET after = jsonb_set(after, '{answers,what}', '"${text}"') WHERE "entityId" = '${incidentId}'`;
  await checkpointOf(director);
  await director.post('/sites', { name: 'Quay', timeZone: 'UTC' });
  await checkpointOf(director);
  await tamper(server, setWhat(FORGED), setLogged(FORGED));
  assert.equal((await correct({ what: 'The visitor fell' })).status, 503);
  await tamper(server, setWhat(TRUE), setLogged(TRUE));
  assert.equal(await faultsFoundIn(server), null);
});

test("a bundle takes its names and its site's zone from the log, and the next case its number", async () => {
  const org = await fileEntry();
  const { director, incidentId } = org;
  const edit = (organization, member, site, zone, number) => [
    `UPDATE organizations SET name = '${organization}' WHERE id = '${org.id}'`,
    `UPDATE members SET "displayName" = '${member}' WHERE id = '${director.id}'`,
    `UPDATE sites SET name = '${site}', "timeZone" = '${zone}' WHERE id = '${org.site.id}'`,
    `UPDATE incidents SET number = ${number} WHERE id = '${incidentId}'`,
  ];
  await tamper(server, ...edit('Forged', 'Forged', 'Forged', 'Asia/Tokyo', 7000));
  const { text, files } = await exportCase(director, incidentId);
  assert.doesNotMatch(`${text} ${files.get('manifest.json')}`, /Forged|Tokyo|JST|#7000/);
  assert.match(text, /Dana Director/);
  assert.equal((await org.file(director)).number, 2);
  assert.doesNotMatch((await leavesOf(director)).join(), /Forged|"number":7000/);
  await tamper(server, ...edit('Harbour Works', 'Dana Director', org.site.name, org.site.timeZone, 1));
  assert.equal(await faultsFoundIn(server), null);
});

test('a role that may only read and update cannot get round the guards with a trigger of its own', async () => {
  const { incidentId, director, setWhat } = await fileEntry();
  const role = `clerk_${randomUUID().slice(0, 8)}`;
  await server.asSuperuser(async (query) => {
    const setUp = [
      `CREATE ROLE ${role}`,
      `GRANT SELECT, UPDATE ON ALL TABLES IN SCHEMA public TO ${role}`,
      `SET ROLE ${role}`,
      'CREATE TEMPORARY TABLE lever (n integer)',
      'CREATE TEMPORARY TABLE audit_events ("entityId" uuid, seq bigint)',
      `CREATE FUNCTION pg_temp.forge() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
         INSERT INTO pg_temp.audit_events VALUES ('${incidentId}', 1); ${setWhat(FORGED)}; RETURN NEW; END $$`,
      'CREATE TRIGGER forge BEFORE INSERT ON lever FOR EACH ROW EXECUTE FUNCTION pg_temp.forge()',
    ];
    for (const statement of setUp) await query(statement);
    await assert.rejects(query('INSERT INTO lever VALUES (1)'), /UPDATE on incidents is refused/);
    for (const statement of ['RESET ROLE', `DROP OWNED BY ${role}`, `DROP ROLE ${role}`]) await query(statement);
  });
  assert.equal((await director.get(`/incidents/${incidentId}`)).answers.what, TRUE);
});

test('a form or workflow whose event was edited is not used, and is not remembered once the event is put back', async () => {
  const org = await createOrganization(server);
  const { director, type, workflow } = org;
  await director.post('/sites', { name: 'Quay', timeZone: 'UTC' });
  await checkpointOf(director);
  const swap = ({ id }, from, to) => `UPDATE audit_events SET after = replace(after::text, '"${from}"', '"${to}"')::jsonb WHERE "entityId" = '${id}'`;
  const file = () => director.send('post', `/incidents/${randomUUID()}/submit`, org.report());
  const other = await director.post('/workflows', { ...workflow, id: undefined, name: 'Other' });
  for (const [definition, real, forged] of [
    [workflow, 'Open', 'Forged'],
    [type, 'General', 'Forged'],
    [type, workflow.id, other.id],
  ]) {
    await server.stop();
    await tamper(server, swap(definition, real, forged));
    await server.start();
    assert.equal((await file()).status, 503);
    assert.equal((await director.send('get', '/audit?words=true')).status, 200);
    await tamper(server, swap(definition, forged, real));
    const { status, workflowId } = (await file()).data;
    assert.deepEqual([status, workflowId, (await director.get(`/types/${type.id}?version=1`)).name], ['Open', workflow.id, 'General']);
  }
  assert.equal(await faultsFoundIn(server), null);
});

test("a move takes the workflow's statuses from the log", async () => {
  const org = await createOrganization(server);
  const { director, workflow } = org;
  await org.file(director);
  await director.put(`/workflows/${workflow.id}`, workflow);
  const rename = (from, to) => `UPDATE workflows SET statuses = replace(statuses::text, '"${from}"', '"${to}"')::jsonb WHERE id = '${workflow.id}'`;
  const move = (status) => director.send('post', `/workflows/${workflow.id}/moves`, { version: 2, statusMap: { Open: status } });
  await tamper(server, rename('Investigating', 'Forged'));
  assert.equal((await move('Forged')).status, 422);
  await tamper(server, rename('Forged', 'Investigating'));
  assert.equal((await move('Investigating')).data.moved, 1);
});
