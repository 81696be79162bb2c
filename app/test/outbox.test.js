import { randomUUID } from 'node:crypto';
import { MINUTE } from '#rules/time/clock';
import { answered, failure, pass, startField } from './support/field';
import { kill } from './support/launch';

const loseReply = async (_request, proceed) => Promise.reject(await proceed());
const note = (field, incident, text) => answered(field.app.addNote(field.caseContextOf(incident), { text }));

test('a submit whose reply is lost is resent unchanged, and makes one incident, number, audit event and alert', async () => {
  const field = await startField();
  const sent = [];
  field.intercept(/submit/, (request, proceed) => (sent.push(request) < 3 ? loseReply(request, proceed) : proceed()));
  expect(await field.submit({ severity: 'critical' })).toMatchObject({ sent: false });
  await field.restart();
  await pass(MINUTE);
  const { counter, audit, alerts } = field.standIn;
  expect([sent.length, counter, audit.length, alerts.length, field.queued()]).toEqual([3, 1, 1, 1, []]);
  expect(sent[2]).toEqual(sent[0]);
});

test('reports queued offline survive a kill, and go in order with nobody asking', async () => {
  const field = await startField();
  await field.setOffline(true);
  for (const title of ['First', 'Second', 'Third']) await field.submit({ title });
  await field.restart();
  expect(field.queued()).toHaveLength(3);
  field.standIn.offline = false;
  await pass(MINUTE);
  expect(field.titles()).toEqual(['First', 'Second', 'Third']);
});

test('a refused report keeps its error and holds only its own notes, until it is edited', async () => {
  const field = await startField();
  await field.setOffline(true);
  const { id } = await field.submit({ title: 'Refused', siteId: randomUUID() });
  await note(field, field.queued()[0].preview, 'More on that');
  await field.submit({ title: 'Behind it' });
  await field.setOffline(false);
  await field.restart();
  expect(field.titles()).toEqual(['Behind it']);
  expect(field.queued().map(({ problem }) => problem?.fields)).toEqual([{ siteId: "Choose one of your organization's sites." }, undefined]);

  expect(await field.submit({ title: 'Mended' }, id)).toMatchObject({ sent: true, data: { number: 2 } });
  expect(field.standIn.notes).toMatchObject([{ incidentId: id, text: 'More on that' }]);
});

test.each([
  ['a login page', { status: 200, headers: { 'content-type': 'text/html' }, body: '<html>Welcome to Hotel Wi-Fi</html>' }],
  ['JSON of its own', { status: 200, headers: {}, body: '{"ok":true,"data":null}' }],
  ['a 401', { status: 401, headers: {}, body: 'Sign in to Wi-Fi' }],
  ['a 403', { status: 403, headers: {}, body: '{"ok":false}' }],
  ['an empty 502', { status: 502, headers: {}, body: '' }],
])('Wi-Fi that answers with %s counts as offline, and nothing is marked as sent or refused', async (_name, reply) => {
  const field = await startField();
  field.intercept(/./, async () => reply);
  await field.submit();
  await pass(10 * MINUTE);
  await expect(field.app.api.get('/types')).rejects.toMatchObject({ code: 'offline' });
  expect(field.queued().map(({ problem }) => problem)).toEqual([undefined]);
  field.intercept();
  await pass(MINUTE);
  expect([field.standIn.counter, field.queued()]).toEqual([1, []]);
});

test('tries grow further apart while the server is away, and a reconnect does not wait for the next', async () => {
  const field = await startField();
  const tries = [];
  field.intercept(/./, () => Promise.reject(tries.push(Date.now())));
  await field.submit();
  await pass(5 * MINUTE);
  expect(tries.length).toBeLessThan(20);
  expect(tries.at(-1) - tries.at(-2)).toBeGreaterThan(20_000);
  field.intercept();
  await field.setOffline(false);
  expect(field.standIn.counter).toBe(1);
});

describe.each([
  ['the server always fails on', async () => failure(500, 'failed')],
  ['a proxy always blocks', async () => ({ status: 403, headers: {}, body: '<html>Blocked</html>' })],
])('a report that %s', (_name, poison) => {
  const poisoned = async () => {
    const field = await startField();
    field.intercept(/submit/, (request, proceed) => (request.body.title === 'Poisoned' ? poison() : proceed()));
    await field.submit({ title: 'Poisoned' });
    await field.submit({ title: 'Routine' });
    return field;
  };

  test('keeps its place at first, then lets the others by, and still goes once it can', async () => {
    const field = await poisoned();
    expect(field.titles()).toEqual([]);
    await pass(2 * MINUTE);
    expect(field.titles()).toEqual(['Routine']);
    field.intercept();
    await pass(MINUTE);
    expect(field.titles()).toEqual(['Routine', 'Poisoned']);
  });

  test('never delays a critical report', async () => {
    const field = await poisoned();
    await field.submit({ title: 'Fire', severity: 'critical' });
    expect(field.titles()).toEqual(['Fire']);
  });
});

test('an outage of the whole server, however long, changes no order', async () => {
  const field = await startField();
  field.intercept(/./, async () => failure(503, 'unavailable'));
  for (const title of ['First', 'Second']) await field.submit({ title });
  await pass(60 * MINUTE);
  field.intercept();
  await pass(MINUTE);
  expect(field.titles()).toEqual(['First', 'Second']);
});

test("a member's own queued changes to one field never conflict, even on a report that is itself still queued", async () => {
  const field = await startField('investigator');
  await field.setOffline(true);
  await field.submit();
  const caseContext = () => field.caseContextOf(field.queued()[0].preview);
  for (const location of ['Gate 4', 'Gate 5']) await field.app.correctCase(caseContext(), { changes: { location }, reason: 'Mistyped' });
  for (const to of ['Investigating', 'Closed']) await field.app.transitionCase(caseContext(), { to });
  await field.setOffline(false);
  expect([...field.standIn.incidents.values()]).toMatchObject([{ location: 'Gate 5', status: 'Closed' }]);
  expect([field.standIn.notes, field.queued()]).toEqual([[], []]);
});

describe('a correction that loses to a colleague', () => {
  const conflicting = async () => {
    const field = await startField();
    const incident = await field.file(field.member);
    await field.setOffline(true);
    const changes = { location: 'Gate 5', answers: { details: 'Hinge torn off' } };
    await field.app.correctCase(field.caseContextOf(incident), { changes, reason: 'I misread the sign' });
    await field.director.post(`/incidents/${incident.id}/corrections`, { baseVersion: 1, changes: { location: 'Gate 4' }, reason: 'Camera' });
    return field;
  };
  const expectOneNote = ({ standIn, member, queued }) => {
    expect([...standIn.incidents.values()]).toMatchObject([{ location: 'Gate 4', answers: {} }]);
    expect(standIn.notes.map(({ authorId, text }) => [authorId, text.replace(/of .* was/, 'of TIME was')])).toEqual([
      [
        member.id,
        'My change of TIME was not applied. Someone else changed the same entry first.\n\nCorrection\nLocation: Gate 5\nDetails: Hinge torn off\nReason: I misread the sign',
      ],
    ]);
    expect(queued()).toEqual([]);
  };

  test("leaves the server's version, and becomes a note in the form's own words", async () => {
    const field = await conflicting();
    await field.setOffline(false);
    expectOneNote(field);
  });

  test.each([
    ['as the refusal arrives', /corrections/, true],
    ['before the note is sent', /notes/, false],
    ['after the note is stored', /notes/, true],
  ])('becomes exactly one note if the app is killed %s', async (_moment, pattern, arrives) => {
    const field = await conflicting();
    field.intercept(pattern, async (_request, proceed) => [arrives && (await proceed()), kill()][0]);
    await field.setOffline(false);
    field.intercept();
    await field.restart();
    expectOneNote(field);
  });
});

test('a conflict that comes back at once goes to the open form, and leaves neither a note nor a queued write', async () => {
  const field = await startField('investigator');
  const incident = await field.file(field.member);
  await field.director.post(`/incidents/${incident.id}/transitions`, { from: 'Open', to: 'Closed' });
  await expect(field.app.transitionCase(field.caseContextOf(incident), { to: 'Investigating' })).rejects.toMatchObject({
    current: { status: 'Closed' },
  });
  expect([field.standIn.notes, field.queued()]).toEqual([[], []]);
});

test('a report that another device has submitted meanwhile stays one incident, with these words as a note', async () => {
  const field = await startField();
  await field.setOffline(true);
  const { id } = await field.submit({ answers: { details: 'Typed on the phone' } });
  await field.member.post(`/incidents/${id}/submit`, field.report());
  await field.setOffline(false);
  expect(field.standIn.counter).toBe(1);
  expect(field.standIn.notes).toMatchObject([{ incidentId: id, text: expect.stringMatching(/another device.*Details: Typed on the phone/s) }]);
});

test('a change to critical that loses to a colleague’s leaves their severity, and still alerts the directors', async () => {
  const field = await startField();
  const incident = await field.file(field.member);
  await field.setOffline(true);
  await answered(field.app.correctCase(field.caseContextOf(incident), { changes: { severity: 'critical' }, reason: 'He has died' }));
  await field.director.post(`/incidents/${incident.id}/corrections`, { baseVersion: 1, changes: { severity: 'high' }, reason: 'Serious' });
  await field.setOffline(false);
  expect(field.standIn).toMatchObject({ alerts: [{ cause: 'critical' }], notes: [{ text: expect.stringContaining('He has died') }] });
  expect([field.standIn.incidents.get(incident.id).severity, field.queued()]).toEqual(['high', []]);
});

test('a write that may already be on the server can be neither changed nor discarded', async () => {
  const field = await startField();
  field.intercept(/submit/, loseReply);
  const { id } = await field.submit();
  await expect(field.submit({ title: 'Changed' }, id)).rejects.toMatchObject({ code: 'conflict' });
  await expect(field.app.discardWrite(id)).rejects.toMatchObject({ code: 'conflict' });
  expect(field.queued()).toMatchObject([{ body: { title: 'Door forced' } }]);
});

test('a full disk is reported at once, and nothing is shown as queued', async () => {
  const field = await startField();
  global.mockPhone.diskFull = true;
  await expect(field.submit()).rejects.toThrow('Its storage may be full');
  expect(field.queued()).toEqual([]);
});

test('an answer under a key such as "constructor" reaches the server', async () => {
  const field = await startField();
  const fields = ['constructor', 'prototype'].map((key) => ({ ...field.type.fields[0], key, label: key }));
  const type = await field.director.post('/types', { ...field.type, id: undefined, name: 'Builders', fields });
  const answers = { constructor: 'Ames & Co', prototype: 'Crane' };
  const { data } = await field.app.submitReport(randomUUID(), field.report({ typeId: type.id, answers }), type);
  expect(Object.entries(data.answers)).toEqual(Object.entries(answers));
});
