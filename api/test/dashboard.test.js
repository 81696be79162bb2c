import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { madeAt } from './support/device.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const org = await createOrganization(server, { timeZone: 'Asia/Tokyo' });
const officers = [await org.invite('officer'), await org.invite('officer')];
const sites = [org.site, await org.director.post('/sites', { name: 'Pier', timeZone: 'America/Los_Angeles' })];
const types = [org.type, await org.director.post('/types', { ...org.type, id: undefined, name: 'Other' })];

const figuresFor = async (member, span) =>
  Object.fromEntries((await member.get(`/dashboard/data?${span}`)).widgets.map(({ kind, rows }) => [kind, rows]));

test('a new organization has all six widgets, each empty', async () => {
  assert.deepEqual(Object.values(await figuresFor(org.director, 'from=1000-01-01&to=9999-12-31')), [[], [], [], [], [], []]);
});

test("the figures match an independent count, by each site's own days and within what an officer may see", async () => {
  const hour = fc.integer({ min: 0, max: 96 }).map((hours) => new Date(Date.UTC(2026, 10, 29, hours)).toISOString());
  const plans = fc.sample(
    fc.record({
      officer: fc.constantFrom(...officers.keys()),
      site: fc.constantFrom(...sites),
      type: fc.constantFrom(...types),
      severity: fc.constantFrom('low', 'medium', 'high', 'critical'),
      occurredAt: hour,
      startedAt: hour,
      minutes: fc.integer({ min: 1, max: 1440 }),
      cents: fc.integer({ min: 1, max: 99_999 }),
      currency: fc.constantFrom('EUR', 'USD'),
      impacts: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 2 }),
      closed: fc.boolean(),
      voided: fc.integer({ min: 0, max: 3 }).map((draw) => draw === 0),
    }),
    { seed: 6, numRuns: 60, unbiased: true }
  );
  for (const plan of plans) {
    const { site, type, severity, occurredAt, startedAt, minutes, cents, currency } = plan;
    const officer = officers[plan.officer];
    plan.id = (await org.file(officer, { siteId: site.id, typeId: type.id, severity, occurredAt })).id;
    const path = `/incidents/${plan.id}`;
    const time = await officer.post(`${path}/time`, { minutes, startedAt, category: 'Response' });
    const expense = await officer.post(`${path}/expenses`, { amount: cents / 100, currency, category: 'Travel', date: startedAt.slice(0, 10) });
    for (const entry of plan.voided ? [`time/${time.id}`, `expenses/${expense.id}`] : [])
      await officer.post(`${path}/${entry}/void`, { reason: 'Wrong' });
    for (const impact of plan.impacts) await org.director.post(`${path}/risk`, { likelihood: 4, impact });
    if (plan.closed) await org.director.post(`${path}/transitions`, { from: 'Open', to: 'Closed', note: 'Done' });
  }

  const [from, to] = ['2026-11-30', '2026-12-01'];
  const dayOf = (time, { site }) => moment.tz(time, site.timeZone).format('YYYY-MM-DD');
  const inSpan = (day) => day >= from && day <= to;
  const sumBy = (items, keyOf, valueOf = () => 1) =>
    items.filter(valueOf).reduce((sums, item) => ({ ...sums, [keyOf(item)]: (sums[keyOf(item)] ?? 0) + valueOf(item) }), {});

  for (const [member, seen] of [
    [org.director, plans],
    [officers[0], plans.filter(({ officer }) => officer === 0)],
  ]) {
    const figures = await figuresFor(member, `from=${from}&to=${to}`);
    const counted = seen.filter((plan) => inSpan(dayOf(plan.occurredAt, plan)));
    const standing = seen.filter(({ voided }) => !voided);
    const countsOf = (kind, key) =>
      sumBy(
        figures[kind],
        (row) => row[key],
        ({ count }) => count
      );
    assert.ok(counted.length > 5 && counted.length < seen.length);
    assert.deepEqual(
      countsOf('incidents_by_type', 'typeId'),
      sumBy(counted, ({ type }) => type.id)
    );
    assert.deepEqual(
      countsOf('incidents_by_severity', 'severity'),
      sumBy(counted, ({ severity }) => severity)
    );
    assert.deepEqual(
      countsOf('open_vs_closed', 'state'),
      sumBy(counted, ({ closed }) => (closed ? 'closed' : 'open'))
    );
    assert.deepEqual(
      sumBy(
        figures.hours_by_officer,
        ({ memberId }) => memberId,
        ({ caseMinutes }) => caseMinutes
      ),
      sumBy(
        standing.filter((plan) => inSpan(dayOf(plan.startedAt, plan))),
        ({ officer }) => officers[officer].id,
        ({ minutes }) => minutes
      )
    );
    assert.deepEqual(
      sumBy(
        figures.expenses_by_month,
        ({ currency, month }) => `${currency} ${month}`,
        ({ amount }) => Number(amount.replace('.', ''))
      ),
      sumBy(
        standing.filter(({ startedAt }) => inSpan(startedAt.slice(0, 10))),
        ({ currency, startedAt }) => `${currency} ${startedAt.slice(0, 7)}`,
        ({ cents }) => cents
      )
    );
    const risky = seen.filter((plan) => !plan.closed && plan.impacts.at(-1) >= 3 && dayOf(plan.occurredAt, plan) <= to);
    assert.deepEqual(figures.high_risk_open_cases.map(({ id }) => id).sort(), risky.map(({ id }) => id).sort());
  }
});

test("shift hours are cut at the site's midnight, never counted twice, and private to each officer", async () => {
  const [officer, colleague] = officers;
  for (const start of ['2026-10-24T22:00+09:00', '2026-10-25T01:00+09:00']) {
    const { id } = await officer.post('/shifts', { siteId: org.site.id, start }, madeAt(start));
    await officer.post(`/shifts/${id}/end`, { end: '2026-10-25T06:00+09:00' });
  }
  const span = 'from=2026-10-25&to=2026-10-25';
  assert.deepEqual((await figuresFor(org.director, span)).hours_by_officer, [{ memberId: officer.id, shiftMinutes: 360, caseMinutes: 0 }]);
  assert.deepEqual((await figuresFor(colleague, span)).hours_by_officer, []);
});

test('a director arranges and filters widgets, and nobody else can', async () => {
  const widgets = [{ kind: 'incidents_by_type', filter: { typeId: types[1].id } }];
  assert.equal((await officers[0].send('put', '/dashboard', { widgets })).status, 403);
  await org.director.put('/dashboard', { widgets: [] });
  await org.director.put('/dashboard', { widgets });
  const figures = await figuresFor(org.director, 'from=2026-01-01T00:00Z&to=2026-12-31T00:00Z');
  assert.deepEqual(
    Object.values(figures).map((rows) => rows.map(({ typeId }) => typeId)),
    [[types[1].id]]
  );
  assert.equal((await org.director.send('get', '/dashboard/data?from=2026-02-01&to=2026-01-01')).status, 422);
});

test("a director's change to a layout that has moved on is refused with the new one, and a resend is not", async () => {
  const { version } = await org.director.get('/dashboard');
  const arrange = (kind) => org.director.send('put', '/dashboard', { version, widgets: [{ kind }] });
  const { data: first } = await arrange('open_vs_closed');
  const { status, error } = await arrange('expenses_by_month');
  assert.deepEqual([first.version, status, error.current], [version + 1, 409, first]);
  assert.deepEqual((await arrange('open_vs_closed')).data, first);
});

test('of the filters, only the site applies to hours on shift', async () => {
  const filters = [{ siteId: org.site.id }, { typeId: types[0].id }, { severity: 'high' }];
  await org.director.put('/dashboard', { widgets: filters.map((filter) => ({ kind: 'hours_by_officer', filter })) });
  const { widgets } = await org.director.get('/dashboard/data?from=2026-10-01&to=2026-12-31');
  const onShift = widgets.map(({ rows }) => rows.find(({ memberId }) => memberId === officers[0].id).shiftMinutes);
  assert.deepEqual(onShift, [480, 480, 480]);
});

test("the last 7 days end on each site's own today", async () => {
  // These two are 25 hours apart, so they never share a date.
  const far = await createOrganization(server, { timeZone: 'Pacific/Kiritimati' });
  for (const site of [far.site, await far.director.post('/sites', { name: 'Wharf', timeZone: 'Pacific/Pago_Pago' })]) {
    const first = moment.tz(site.timeZone).subtract(6, 'days').startOf('day');
    for (const time of [first - 1, +first]) await far.file(far.director, { siteId: site.id, occurredAt: new Date(time).toISOString() });
  }
  assert.deepEqual((await figuresFor(far.director, 'days=7')).incidents_by_type, [{ typeId: far.type.id, count: 2 }]);
});
