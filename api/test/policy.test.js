// The access policy and its SQL form must pick the same rows, for any member and any rows.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { canReadAlert } from '#rules/access/audience';
import { canReadAuditEvent } from '#rules/access/audit';
import { ACCESS_FIELDS, canRead, knowsOf } from '#rules/access/cases';
import { canReadExternalEvent } from '#rules/access/inbox';
import { canReadShift } from '#rules/access/shifts';
import { ROLES } from '#rules/vocabulary';
import { join, raw, sql } from '../src/db/query.js';
import * as access from '../src/models/access.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

// There are few of each, so that members often meet their own rows. A new rule adds the fields that it looks at to `member` and `incident`.
const orgId = fc.constantFrom(...[100, 100, 100, 101].map(idOf));
const memberId = fc.constantFrom(...[200, 201, 202].map(idOf));
const member = fc.record({ id: memberId, orgId, role: fc.constantFrom(...ROLES) });
const incident = fc.record({ orgId, reporterId: memberId, assigneeId: fc.option(memberId), pastAssigneeIds: fc.uniqueArray(memberId) });

const rowsOf = (arbitrary) => fc.array(arbitrary, { minLength: 8 }).map((found) => found.map((one, index) => ({ ...one, id: idOf(index) })));

const tables = rowsOf(incident).chain((incidents) => {
  const onCase = fc.constantFrom(...incidents).map((one) => ({ orgId: one.orgId, incidentId: one.id, incident: one }));
  const maybeOnCase = rowsOf(fc.oneof(onCase, fc.record({ orgId })));
  const owned = rowsOf(fc.record({ orgId, memberId }));
  return fc.record({ incidents: fc.constant(incidents), audit_events: maybeOnCase, external_events: maybeOnCase, shifts: owned, alerts: owned });
});

// Each rule, with the table and the condition of its SQL form.
const FORMS = [
  [canRead, 'incidents i', access.casesVisibleTo],
  [knowsOf, 'incidents i', access.casesKnownTo],
  [canReadAuditEvent, 'audit_events', access.auditEventsVisibleTo],
  [canReadExternalEvent, 'external_events e', access.externalEventsVisibleTo],
  [canReadShift, 'shifts s', access.shiftsVisibleTo],
  [canReadAlert, 'alerts a', access.alertsVisibleTo],
];

// Temporary tables with the real ones' columns hide those, and take rows that never went through the log.
const checkOnDatabase = (check) =>
  server.asSuperuser((query) => {
    const select = ({ text, values }) => query(text, values);
    const property = fc.asyncProperty(tables, member, async (stored, actor) => {
      for (const [name, content] of Object.entries(stored)) {
        await query(`CREATE TEMP TABLE IF NOT EXISTS ${name} AS TABLE public.${name} WITH NO DATA`);
        await query(`DELETE FROM pg_temp.${name}`);
        await query(`INSERT INTO pg_temp.${name} SELECT * FROM jsonb_populate_recordset(NULL::public.${name}, $1::text::jsonb)`, [
          JSON.stringify(content),
        ]);
      }
      await check(select, stored, actor);
    });
    return fc.assert(property, { seed: 2027, numRuns: 100 });
  });

const idsOf = (found) => found.map(({ id }) => id).sort();

test('the generated cases vary in every field that the policy looks at', () => {
  const [sample] = fc.sample(incident, { seed: 1, numRuns: 1 });
  for (const field of ACCESS_FIELDS) assert.ok(field in sample, `Generate ${field}.`);
});

test('each rule and its SQL form pick the same rows', () =>
  checkOnDatabase(async (select, stored, actor) => {
    for (const [rule, source, condition] of FORMS) {
      const allowed = stored[source.split(' ')[0]].filter((one) => rule(one, actor));
      const found = await select(sql`SELECT id FROM ${raw(source)} WHERE ${condition(actor)}`);
      assert.deepEqual(idsOf(found), idsOf(allowed), rule.name);
    }
  }));

test("a list's scopes hold each readable case exactly once", () =>
  checkOnDatabase(async (select, { incidents }, actor) => {
    const parts = access.caseScopesOf(actor).map((scope) => sql`SELECT id FROM incidents i WHERE ${scope}`);
    assert.deepEqual(idsOf(await select(join(parts, ' UNION ALL '))), idsOf(incidents.filter((one) => canRead(one, actor))));
  }));

test('the fields that alerts and change notices fetch are all that the policy looks at', () =>
  checkOnDatabase(async (select, _stored, actor) => {
    for (const { fields } of await select(sql`SELECT ${access.ACCESS_FIELDS_OF_CASE} AS fields FROM incidents i`)) {
      const get = (_target, key) => (key in fields ? fields[key] : assert.fail(`Add ${key} to ACCESS_FIELDS.`));
      canRead(new Proxy(fields, { get }), actor);
    }
  }));
