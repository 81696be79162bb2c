// Any edit to any recorded row, then any honest writes: the edit is still named, and none of it is in the log.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { RECORDED_TABLES } from '../src/db/tables.js';
import { checkpointOf, leavesOf, tamper } from './support/record.js';
import { startServer } from './support/server.js';
import { createSubjects } from './support/subjects.js';

const SEED = 2027;
const ORGANIZATIONS = 6;
const DELETED = 'the whole row';
const MARKS = /forged|f0f0f0f0-|1999-09-09|:70\d\d[,}]/;

const server = await startServer();
after(() => server.remove());

const FORGERIES = {
  text: () => `'forged ${randomUUID()}'`,
  uuid: () => `'f0f0f0f0${randomUUID().slice(8)}'`,
  boolean: (column) => `NOT ${column}`,
  integer: (column) => `coalesce(${column}, 0) % 100 + 7000`,
  numeric: () => '7000',
  date: () => `'1999-09-09'`,
  'timestamp with time zone': () => `'1999-09-09T12:00:00Z'`,
  jsonb: (column) => `CASE jsonb_typeof(${column}) WHEN 'object' THEN ${column} || '{"details": "forged"}' ELSE '["forged"]' END`,
};

// Columns that honest writes can set are the ones in which an edit could be covered up, so they come up most.
const editsOf = ({ columns, changeable }) => fc.constantFrom(DELETED, ...columns, ...changeable, ...changeable);
const trial = fc.record({
  edits: fc.record(Object.fromEntries(RECORDED_TABLES.map((table) => [table.name, editsOf(table)]))),
  order: fc.array(fc.nat(), { minLength: 100, maxLength: 100 }),
});

test('whatever is edited, and whatever honest writes follow, verify names the row and the log holds nothing forged', async () => {
  const trials = [];
  for (const sample of fc.sample(trial, { seed: SEED, numRuns: ORGANIZATIONS })) trials.push({ ...sample, ...(await createSubjects(server)) });
  assert.deepEqual(Object.keys(trials[0].subjects).sort(), Object.keys(trials[0].edits).sort(), 'Give each recorded table a subject.');

  const columns = await server.asSuperuser((query) => query('SELECT table_name, column_name, data_type FROM information_schema.columns'));
  const statementFor = (table, column, id) => {
    if (column === DELETED) return `DELETE FROM ${table} WHERE id = '${id}'`;
    const { data_type: type } = columns.find((found) => found.table_name === table && found.column_name === column);
    return `UPDATE ${table} SET "${column}" = ${FORGERIES[type](`"${column}"`)} WHERE id = '${id}'`;
  };
  await tamper(
    server,
    ...trials.flatMap(({ edits, subjects }) => Object.entries(edits).map(([table, column]) => statementFor(table, column, subjects[table].id)))
  );

  for (const { subjects, order } of trials) {
    const writes = Object.values(subjects).flatMap((subject) => subject.writes);
    for (const [, write] of writes.map((one, index) => [order[index], one]).sort(([a], [b]) => a - b)) await write();
  }

  assert.equal((await server.run(['verify'])).code, 1);
  for (const { director, subjects, edits } of trials) {
    const named = (await director.get('/record/status')).alarm.faults.map(({ message }) => message).join('\n');
    for (const [table, { id }] of Object.entries(subjects)) assert.ok(named.includes(`Row ${id} of ${table}`), `${table}: ${edits[table]}\n${named}`);
    assert.deepEqual(
      (await leavesOf(director)).filter((leaf) => MARKS.test(leaf)),
      []
    );
    assert.equal((await checkpointOf(director)).stopped, false);
  }
});

test('on rows that nobody edited, every one of those writes is accepted', async () => {
  const { subjects } = await createSubjects(server);
  for (const [table, { writes }] of Object.entries(subjects)) {
    for (const write of writes) {
      const { status, error } = await write();
      assert.equal(status, 200, `${table}: ${write} ${JSON.stringify(error)}`);
    }
  }
});
