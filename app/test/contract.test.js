// What the app counts on in a server. What the stand-in offers runs against both, so that it cannot drift from the real one.
import { createHash, randomUUID } from 'node:crypto';
import { SEVERITIES } from '#rules/vocabulary';
import { createOrganization, PASSWORD } from './support/network';
import { photoBytes } from './support/photo';
import { startRealServer } from './support/realServer';
import { createStandIn } from './support/standIn/server';

const refusal = (request) =>
  request.then(
    () => ({ status: 200 }),
    ({ status, fields, current }) => ({ status, fields, current })
  );
const statusOf = async (request) => (await refusal(request)).status;

let realServer, server, org, officer, colleague, investigator;

const joinServer = async (chosen) => {
  server = chosen;
  org = await createOrganization(server);
  [officer, colleague, investigator] = [await org.invite('officer'), await org.invite('officer'), await org.invite('investigator')];
};

beforeAll(async () => {
  realServer = await startRealServer();
}, 180_000);

afterAll(() => realServer.stop());

describe.each([
  ['the stand-in', createStandIn],
  ['the real server', () => realServer],
])('%s', (_name, serverOf) => {
  beforeAll(() => joinServer(serverOf()));

  test('a new organization has a site, a workflow and starter types', async () => {
    expect(await officer.get('/sites')).toMatchObject([{ timeZone: 'Europe/Berlin' }]);
    expect(await officer.get('/workflows')).toMatchObject([{ name: 'Standard', version: 1 }]);
    expect((await officer.get('/types')).map((type) => type.name)).toEqual(expect.arrayContaining(['Injury', 'General']));
    expect(await officer.get('/me')).toMatchObject({ member: { id: officer.id, role: 'officer' }, organization: { name: 'Harbour Works' } });
    expect(await statusOf(org.anonymous.get('/types'))).toBe(401);
  });

  test('a refresh token works until its successor is used, and then ends the session', async () => {
    const refresh = ({ refreshToken }) => org.anonymous.post('/auth/refresh', { refreshToken });
    const first = await org.anonymous.post('/auth/sign-in', { email: ` ${officer.email.toUpperCase()}`, password: PASSWORD });
    await refresh(first);
    const third = await refresh(await refresh(first));
    expect(third.member.id).toBe(officer.id);
    expect([await statusOf(refresh(first)), await statusOf(refresh(third))]).toEqual([401, 401]);
  });

  test('a leaver is out at once, and only the right password says whose work may be shown', async () => {
    const leaver = await org.invite('officer');
    await org.director.patch(`/members/${leaver.id}`, { active: false });
    const signIn = (password) => refusal(org.anonymous.post('/auth/sign-in', { email: leaver.email, password }));
    expect(await statusOf(leaver.get('/me'))).toBe(401);
    expect(await signIn('a wrong password')).toEqual({ status: 401 });
    expect(await signIn(PASSWORD)).toEqual({ status: 401, current: { memberId: leaver.id } });
  });

  test('reports are numbered in turn, and a resend changes nothing', async () => {
    const [path, report] = [`/incidents/${randomUUID()}/submit`, org.report()];
    const first = await officer.post(path, report);
    expect(first).toMatchObject({ status: 'Open', severity: 'low', version: 1, draft: false, reporterId: officer.id, actions: [] });
    expect(await officer.post(path, report)).toEqual(first);
    expect(await statusOf(officer.post(path, { ...report, title: 'Edited' }))).toBe(409);
    expect((await org.file(colleague)).number).toBe(first.number + 1);
  });

  test('an invalid report is refused on its fields', async () => {
    const { status, fields } = await refusal(org.file(officer, { title: ' ', occurredAt: '2999-01-01T00:00:00Z', answers: { unknown: 1 } }));
    expect([status, Object.keys(fields)]).toEqual([422, ['title', 'occurredAt', 'answers.unknown']]);
    expect((await refusal(org.file(officer, { siteId: randomUUID() }))).fields).toEqual({ siteId: "Choose one of your organization's sites." });
  });

  test('a draft is private and can be deleted, and a submitted report cannot', async () => {
    const path = `/incidents/${randomUUID()}`;
    expect(await officer.put(path, { title: 'Half ' })).toMatchObject({ draft: true, title: 'Half ' });
    expect(await officer.get('/drafts')).toMatchObject([{ title: 'Half ' }]);
    expect(await statusOf(org.director.get(path))).toBe(404);
    await officer.delete(path);
    expect(await officer.get('/drafts')).toEqual([]);
    await officer.put(path, org.report());
    await officer.post(`${path}/submit`);
    expect([await statusOf(officer.delete(path)), await statusOf(officer.put(path, {})), await officer.get('/drafts')]).toEqual([403, 403, []]);
  });

  test('of two saves that replace the same draft, one is stored and the other is shown it', async () => {
    const path = `/incidents/${randomUUID()}`;
    const { updatedAt } = await officer.put(path, { title: 'Half' });
    const save = (title) => officer.put(`${path}?replaces=${updatedAt}`, { title });
    const outcomes = await Promise.allSettled([save('Phone'), save('Desk')]);
    const stored = await officer.get(path);
    expect(outcomes.flatMap(({ value }) => value ?? [])).toEqual([stored]);
    expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([{ status: 409, current: stored }]);
    await officer.delete(path);
  });

  test('a transition needs the role and the present status, and its note joins the case', async () => {
    const { id } = await org.file(officer);
    const move = (member, to) => member.post(`/incidents/${id}/transitions`, { id: randomUUID(), from: 'Open', to, note: 'Seen on camera' });
    expect(await statusOf(move(officer, 'Closed'))).toBe(403);
    expect(await move(investigator, 'Closed')).toMatchObject({ status: 'Closed', version: 2, closedAt: expect.any(String) });
    expect(await refusal(move(org.director, 'Investigating'))).toMatchObject({
      status: 409,
      current: { status: 'Closed', actions: [{ to: 'Open' }] },
    });
    expect(await officer.get(`/incidents/${id}/notes`)).toMatchObject([{ text: 'Seen on camera', authorId: investigator.id }]);
  });

  test('a correction conflicts with a later change of the same field, unless it follows that change', async () => {
    const { id } = await org.file(officer);
    const earlier = randomUUID();
    const correct = (more) => officer.post(`/incidents/${id}/corrections`, { id: randomUUID(), baseVersion: 1, reason: 'Mistyped', ...more });
    await correct({ id: earlier, changes: { location: 'Gate 4' } });
    expect(await refusal(correct({ changes: { location: 'Gate 5' } }))).toMatchObject({ status: 409, current: { location: 'Gate 4' } });
    expect(await correct({ changes: { location: 'Gate 5' }, follows: [earlier] })).toMatchObject({ location: 'Gate 5', version: 3 });
  });

  test('a past assignee may repeat a note but not add one, and no longer reads the case', async () => {
    const { id } = await org.file(officer);
    const assign = (assigneeId) => investigator.post(`/incidents/${id}/assignments`, { id: randomUUID(), assigneeId });
    const note = { id: randomUUID(), text: 'Lock replaced' };
    await assign(colleague.id);
    const added = await colleague.post(`/incidents/${id}/notes`, note);
    await assign(null);
    expect(await colleague.post(`/incidents/${id}/notes`, note)).toEqual(added);
    expect(await statusOf(colleague.post(`/incidents/${id}/notes`, { id: randomUUID(), text: 'Too late' }))).toBe(403);
    expect(await statusOf(colleague.get(`/incidents/${id}/notes`))).toBe(404);
    expect(await officer.get(`/incidents/${id}/notes`)).toMatchObject([note]);
  });

  test('a report keeps the type version that it names', async () => {
    const type = await org.director.post('/types', { ...org.type, id: undefined, name: 'Versioned' });
    const stricter = { ...type, fields: [{ ...type.fields[0], required: true }] };
    await org.director.put(`/types/${type.id}`, stricter);
    expect(await statusOf(org.file(officer, { typeId: type.id }))).toBe(422);
    expect(await org.file(officer, { typeId: type.id, typeVersion: 1 })).toMatchObject({ typeVersion: 1 });
    expect(await officer.get(`/types/${type.id}`, { version: 1 })).toMatchObject({ version: 1, fields: [{ required: false }] });
  });

  test('a draft’s upload joins its case, and an addendum brings the words, severity and files of a version that came second', async () => {
    const [first, second] = [3, 4]
      .map(photoBytes)
      .map((file) => ({ file, id: randomUUID(), kind: 'photo', sizeBytes: file.length, sha256: createHash('sha256').update(file).digest('hex') }));
    const listed = ({ file, ...item }) => item;
    const path = `/incidents/${randomUUID()}`;
    await officer.put(path, org.report({ media: [listed(first)] }));
    expect(await officer.upload(`${path}/media?announced=true`, first)).toMatchObject({ draft: true, uploadState: 'uploaded' });
    expect(await statusOf(officer.upload(`${path}/media?announced=true`, second))).toBe(409);
    expect(await statusOf(officer.delete(`${path}?replaces=2020-01-01T00:00:00.000Z`))).toBe(409);
    await officer.post(`${path}/submit`, org.report());
    const addendum = { id: randomUUID(), text: 'Worse', severity: 'high', media: [first, second].map(listed) };
    expect(await officer.post(`${path}/addenda`, addendum)).toMatchObject({ severity: 'high' });
    expect(await officer.get(`${path}/notes`)).toMatchObject([{ text: 'Worse' }]);
    expect((await officer.get(`${path}/media`)).map(({ uploadState }) => uploadState)).toEqual(['uploaded', 'pending']);
  });

  test('an announced photo is pending until the very same bytes arrive', async () => {
    const file = photoBytes(1);
    const photo = { id: randomUUID(), kind: 'photo', sizeBytes: file.length, sha256: createHash('sha256').update(file).digest('hex') };
    const path = `/incidents/${(await org.file(officer, { media: [photo] })).id}/media`;
    expect(await officer.get(`${path}/${photo.id}`)).toMatchObject({ ...photo, uploadState: 'pending' });
    expect(await statusOf(officer.upload(path, { id: photo.id, file: photoBytes(2) }))).toBe(409);
    await officer.upload(path, { id: photo.id, file });
    expect(await officer.get(path)).toMatchObject([{ ...photo, uploadState: 'uploaded', storageKey: expect.any(String) }]);
  });
});

describe('the real server alone', () => {
  beforeAll(() => joinServer(realServer));

  test('lists are newest first, paged, filtered, and limited to what an officer may see', async () => {
    const [older, newer] = [await org.file(colleague, { severity: 'high' }), await org.file(colleague, { severity: 'high' })];
    const first = await investigator.page('/incidents', { severity: 'high', limit: 1 });
    const second = await investigator.page('/incidents', { severity: 'high', limit: 1, cursor: first.next });
    expect([first.data[0].id, second.data[0].id, second.next]).toEqual([newer.id, older.id, null]);
    expect(await investigator.get('/incidents', { overdue: true })).toEqual([]);
    expect([await officer.get('/incidents', { severity: 'high' }), await statusOf(officer.get(`/incidents/${newer.id}`))]).toEqual([[], 404]);
  });

  test('time, expenses and risk are checked, and listed on their case', async () => {
    const path = `/incidents/${(await org.file(officer)).id}`;
    expect(await statusOf(officer.post(`${path}/time`, { minutes: 1500, category: 'Travel' }))).toBe(422);
    expect(await statusOf(officer.post(`${path}/risk`, { likelihood: 4, impact: 5 }))).toBe(403);
    await officer.post(`${path}/expenses`, { amount: 12.5, currency: 'eur', category: 'Travel', date: '2027-01-01' });
    await investigator.post(`${path}/risk`, { likelihood: 4, impact: 5 });
    expect(await officer.get(`${path}/expenses`)).toMatchObject([{ amount: '12.50', currency: 'EUR', memberId: officer.id }]);
    expect([await officer.get(`${path}/time`), await officer.get(`${path}/alerts`), (await officer.get(path)).riskLevel]).toEqual([
      [],
      [],
      'extreme',
    ]);
  });

  test('a member has one open shift, and its entries fall inside it', async () => {
    const start = new Date(Date.now() - 60_000).toISOString();
    const path = `/shifts/${(await officer.post('/shifts', { siteId: org.site.id, start })).id}`;
    expect(await statusOf(officer.post('/shifts', { siteId: org.site.id }))).toBe(409);
    expect(await statusOf(officer.post(`${path}/activity`, { kind: 'post', start: '2026-10-24T19:00:00Z' }))).toBe(422);
    await officer.post(`${path}/activity`, { kind: 'post', start });
    await officer.post(`${path}/end`, { end: start });
    expect([await officer.get('/shifts'), await officer.get(`${path}/activity`)]).toMatchObject([[{ start, end: start }], [{ kind: 'post' }]]);
    expect(await colleague.get('/shifts')).toEqual([]);
  });

  test('an event that is posted twice is listed once, and becomes an incident, or is dismissed and returned', async () => {
    const source = await org.director.post('/sources', { name: 'Doors' });
    const deliver = async (externalId, secret = source.secret) => {
      const body = { externalId, eventType: 'door_forced', occurredAt: '2026-03-02T01:00:00Z', siteName: 'MAIN SITE' };
      return (await server.handle({ method: 'POST', url: `${server.url}/ingest/${source.id}`, headers: { Authorization: `Bearer ${secret}` }, body }))
        .status;
    };
    expect([await deliver('a'), await deliver('a'), await deliver('b'), await deliver('c', 'wrong')]).toEqual([200, 200, 200, 401]);
    const events = await investigator.get('/events', { state: 'new' });
    expect(events.map(({ externalId, siteId }) => [externalId, siteId])).toEqual(['b', 'a'].map((id) => [id, org.site.id]));
    expect(await statusOf(officer.get('/events'))).toBe(403);

    const [first, second] = events.map(({ id }) => `/events/${id}`);
    const convert = () => investigator.post(`${first}/convert`, { typeId: org.type.id });
    await investigator.delete(`/incidents/${(await convert()).id}`);
    const incident = await investigator.post(`/incidents/${(await convert()).id}/submit`);
    expect(incident).toMatchObject({ title: 'Door forced', sourceEventId: events[0].id });
    expect(await investigator.get(first)).toMatchObject({ state: 'converted', incidentId: incident.id });
    expect([await statusOf(convert()), await statusOf(investigator.post(`${first}/return`))]).toEqual([409, 409]);
    expect(await investigator.post(`${second}/dismiss`, { reason: 'Drill' })).toMatchObject({ state: 'dismissed', dismissReason: 'Drill' });
    expect(await investigator.post(`${second}/return`)).toMatchObject({ state: 'new', dismissReason: null });

    const { secret } = await org.director.post(`/sources/${source.id}/rotate`);
    await org.director.patch(`/sources/${source.id}`, { active: false });
    expect([await deliver('d'), await deliver('d', secret)]).toEqual([401, 403]);
  });

  test("the dashboard counts a site's cases, hours and standing expenses within a span", async () => {
    const { id: siteId } = await org.director.post('/sites', { name: 'Depot', timeZone: 'Asia/Tokyo' });
    const { id, number } = await org.file(colleague, { siteId, severity: 'high', occurredAt: '2025-02-28T15:00:00Z' });
    await org.file(colleague, { siteId, occurredAt: '2025-02-28T14:59:00Z' });
    const path = `/incidents/${id}`;
    const spend = (amount) => colleague.post(`${path}/expenses`, { amount, currency: 'EUR', category: 'Travel', date: '2025-03-02' });
    const [, , wrong] = [await spend(1.1), await spend(2.2), await spend(99)];
    const cancel = () => colleague.post(`${path}/expenses/${wrong.id}/void`, { reason: 'Typo' });
    expect([(await cancel()).voidReason, await statusOf(cancel())]).toEqual(['Typo', 409]);
    await colleague.post(`${path}/time`, { minutes: 45, category: 'Travel', startedAt: '2025-03-01T00:00:00Z' });
    await investigator.post(`${path}/risk`, { likelihood: 4, impact: 5 });
    const shift = await colleague.post('/shifts', { siteId });
    const changes = { start: '2025-02-28T14:00:00Z', end: '2025-02-28T17:00:00Z' };
    await colleague.post(`/shifts/${shift.id}/corrections`, { changes, reason: 'From the paper log' });

    const layout = { widgets: (await officer.get('/dashboard')).widgets.map(({ kind }) => ({ kind, filter: { siteId } })) };
    expect([await statusOf(officer.put('/dashboard', layout)), await statusOf(org.director.put('/dashboard', layout))]).toEqual([403, 200]);
    const rowsFor = async (member) => (await member.get('/dashboard/data', { from: '2025-03-01', to: '2025-03-31' })).widgets.map(({ rows }) => rows);
    expect(await rowsFor(org.director)).toEqual([
      [{ typeId: org.type.id, count: 1 }],
      SEVERITIES.map((severity) => ({ severity, count: Number(severity === 'high') })),
      ['open', 'closed'].map((state) => ({ state, count: Number(state === 'open') })),
      [{ memberId: colleague.id, shiftMinutes: 120, caseMinutes: 45 }],
      [{ currency: 'EUR', month: '2025-03', amount: '3.30' }],
      [{ id, number, title: 'Door forced', status: 'Open', score: 20, level: 'extreme' }],
    ]);
    expect(await rowsFor(officer)).toEqual([[], [], [], [], [], []]);
  });

  test('the audit trail is for directors, and a reset request tells nothing of an account', async () => {
    const { id } = await org.file(officer);
    expect((await org.director.get('/audit'))[0]).toMatchObject({ action: 'submit', incidentId: id, actorId: officer.id });
    expect(await statusOf(investigator.get('/audit'))).toBe(403);
    for (const email of [officer.email, 'nobody@example.com']) expect(await org.anonymous.post('/auth/reset', { email })).toEqual({ byEmail: false });
  });

  test('a past assignee may add the time that they started on the case', async () => {
    const { id } = await org.file(officer);
    const assign = (assigneeId) => investigator.post(`/incidents/${id}/assignments`, { id: randomUUID(), assigneeId });
    await assign(colleague.id);
    const { createdAt } = await colleague.post(`/incidents/${id}/notes`, { text: 'Lock replaced' });
    await assign(null);
    const time = { id: randomUUID(), minutes: 1, category: 'Response', startedAt: createdAt };
    expect(await colleague.post(`/incidents/${id}/time`, time)).toMatchObject(time);
  });

  test('a stale edit of a type is refused, and so is an officer’s type', async () => {
    const type = await org.director.post('/types', { ...org.type, id: undefined, name: 'Edited twice' });
    const stricter = { ...type, fields: [{ ...type.fields[0], required: true }] };
    await org.director.put(`/types/${type.id}`, stricter);
    expect([await statusOf(org.director.put(`/types/${type.id}`, stricter)), await statusOf(officer.post('/types', type))]).toEqual([409, 403]);
  });
});
