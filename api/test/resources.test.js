import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, dateInZone, formatDate } from '#rules/time/clock';
import { exportCase } from './support/bundle.js';
import { announcing, makePhoto, upload } from './support/media.js';
import { createOrganization } from './support/organization.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.remove());

const org = await createOrganization(server);
const [officer, colleague, investigator] = await Promise.all([org.invite('officer'), org.invite('officer'), org.invite('investigator')]);
const open = async () => `/incidents/${(await org.file(officer)).id}`;
const refusedOn = async (reply) => Object.keys((await reply).error.fields);
const daysFromToday = (days) => addDays(dateInZone(Date.now(), org.site.timeZone), days);
const TAXI = { amount: '12.5', currency: 'eur', category: 'Travel', date: '2027-01-01' };

test('0 or 1500 minutes are refused on their field, and nothing is saved', async () => {
  const path = await open();
  for (const minutes of [0, 1500])
    assert.deepEqual(await refusedOn(officer.send('post', `${path}/time`, { minutes, category: 'Travel' })), ['minutes']);
  assert.deepEqual(await officer.get(`${path}/time`), []);
});

test('a voided entry stays listed with its reason, and only its author or an investigator can void it', async () => {
  const path = await open();
  const entry = await investigator.post(`${path}/time`, { minutes: 30, category: 'Interviews' });
  const voiding = { id: randomUUID(), reason: 'Wrong case' };
  assert.equal((await officer.send('post', `${path}/time/${entry.id}/void`, voiding)).status, 403);
  await investigator.post(`${path}/time/${entry.id}/void`, voiding);
  await investigator.post(`${path}/time/${entry.id}/void`, voiding);
  assert.equal((await org.director.send('post', `${path}/time/${entry.id}/void`, { reason: 'Again' })).status, 409);
  assert.deepEqual(
    (await officer.get(`${path}/time`)).map(({ minutes, voidReason }) => [minutes, voidReason]),
    [[30, 'Wrong case']]
  );
  const sentences = (await officer.get(`${path}/audit?words=true`)).map(({ words }) => words.sentence);
  assert.deepEqual(sentences.slice(1), ['30 min booked (Interviews)', '30 min voided (Interviews): Wrong case']);
});

test('an expense keeps its exact amount and day (T4), and announces its receipt', async () => {
  const path = await open();
  const photo = await makePhoto();
  const receipt = announcing(photo);
  const { amount, currency, date, receiptMediaId, incidentId } = await officer.post(`${path}/expenses`, { ...TAXI, receipt });
  assert.deepEqual([amount, currency, date, receiptMediaId], ['12.50', 'EUR', '2027-01-01', receipt.id]);
  assert.equal((await officer.get(`${path}/media`))[0].uploadState, 'pending');
  assert.equal((await upload(officer, incidentId, photo, { id: receipt.id })).data.uploadState, 'uploaded');
  assert.deepEqual(await refusedOn(officer.send('post', `${await open()}/expenses`, { ...TAXI, receiptMediaId })), ['receiptMediaId']);
});

test('time that is typed in counts on the day that it names, in the dashboard, the history and the PDF', async () => {
  const { id } = await org.file(colleague);
  const date = daysFromToday(-40);
  await colleague.post(`/incidents/${id}/time`, { minutes: 50, category: 'Court', date });
  const { widgets } = await colleague.get(`/dashboard/data?from=${date}&to=${date}`);
  assert.equal(widgets.find(({ kind }) => kind === 'hours_by_officer').rows[0].caseMinutes, 50);
  assert.deepEqual((await colleague.get(`/incidents/${id}/audit?words=true`)).at(-1).words.details, [`Worked on ${formatDate(date)}`]);
  assert.ok((await exportCase(colleague, id)).text.includes(`${formatDate(date)} Olu Officer Court`));
});

test('time and expenses cannot be dated in the future', async () => {
  const path = await open();
  const date = daysFromToday(2);
  const time = { minutes: 5, category: 'Travel' };
  assert.deepEqual(await refusedOn(officer.send('post', `${path}/expenses`, { ...TAXI, date })), ['date']);
  assert.deepEqual(await refusedOn(officer.send('post', `${path}/time`, { ...time, date })), ['date']);
  assert.deepEqual(await refusedOn(officer.send('post', `${path}/time`, { ...time, startedAt: `${date}T00:00Z` })), ['startedAt']);
  await officer.post(`${path}/expenses`, { ...TAXI, date: daysFromToday(0) });
});

test('investigators assess risk, the server scores it, and the latest assessment governs', async () => {
  const path = await open();
  assert.equal((await officer.send('post', `${path}/risk`, { likelihood: 1, impact: 1 })).status, 403);
  const { score, level } = await investigator.post(`${path}/risk`, { likelihood: 4, impact: 5, score: 1, level: 'low' });
  assert.deepEqual([score, level], [20, 'extreme']);
  await investigator.post(`${path}/risk`, { likelihood: 2, impact: 3, mitigation: 'Lock changed' });
  assert.equal((await officer.get(path)).riskLevel, 'moderate');
  assert.equal((await officer.get(`${path}/risk`)).length, 2);
});

test('of several shifts started at once one opens, and the others are told why not', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => colleague.send('post', '/shifts', { siteId: org.site.id })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.match(replies.find(({ error }) => error).error.message, /already have an open shift/);
  const [shift] = await org.director.get('/shifts?open=true');
  assert.equal((await officer.send('post', `/shifts/${shift.id}/end`)).status, 404);
  assert.deepEqual(await refusedOn(org.director.send('post', `/shifts/${shift.id}/end`)), ['reason']);
  assert.equal((await org.director.post(`/shifts/${shift.id}/end`, { reason: 'Went home' })).endReason, 'Went home');
  assert.deepEqual(await officer.get(`/shifts?memberId=${colleague.id}`), []);
});

test('entries fall inside their shift, and a shift cannot end before its entries', async () => {
  const at = (clock) => `${daysFromToday(-3)}T${clock}:00Z`;
  const path = `/shifts/${(await officer.post('/shifts', { siteId: org.site.id, start: at('08:00') })).id}`;
  const log = (start, end, more) => officer.send('post', `${path}/activity`, { kind: 'Patrol', start: at(start), end: end && at(end), ...more });
  assert.deepEqual(await refusedOn(log('07:59')), ['start']);
  assert.deepEqual(await refusedOn(log('09:00', '08:30')), ['end']);
  assert.deepEqual(await refusedOn(log('09:00', null, { incidentId: (await org.file(colleague)).id })), ['incidentId']);
  const incident = await org.file(officer);
  await log('10:00', '11:00', { incidentId: incident.id });
  await log('09:00');
  assert.deepEqual(await refusedOn(officer.send('post', `${path}/end`, { end: at('10:30') })), ['end']);
  await officer.post(`${path}/end`, { end: at('16:00') });
  assert.deepEqual(await refusedOn(log('15:00', '16:01')), ['end']);
  const first = await org.director.send('get', `${path}/activity?limit=1`);
  const [second] = await org.director.get(`${path}/activity?cursor=${first.next}`);
  assert.deepEqual([first.data[0].incidentNumber, second.incidentNumber], [null, incident.number]);
});

test('the record verifies with all of these on it', async () => {
  const { code, output } = await server.run(['verify']);
  assert.equal(code, 0, output);
});
