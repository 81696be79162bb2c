import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from '../input.js';
import { ask, is, need } from '../starters/parts.js';
import { checkReport, draftInput, suggestTitle } from './content.js';
import { FIELDS, filed, INJURED, investigator, LATER, leaver, NOW, refusalOf, reporter, reportWith, typeWith, uuid } from './fixtures.js';

const judge = (content, type, more) => checkReport(reportWith(content), { type: typeWith(type), now: NOW, ...more });
const photo = { id: uuid(50), kind: 'photo', sizeBytes: 10, sha256: 'a'.repeat(64) };

test("a report becomes a case in the workflow's first status, recorded whole in one step", () => {
  const { incident, steps, alerts } = filed({ workflow: { dueHours: { Open: 6 } }, content: { title: ' Fall ' } });
  const { number, ...recorded } = incident;
  assert.deepEqual([steps, alerts, number], [[{ action: 'submit', before: null, after: recorded, reason: null }], [], null]);
  const { status, title, severity, reporterId, version, dueAt, closedAt } = incident;
  assert.deepEqual([status, title, severity, reporterId, version, dueAt, closedAt], ['Open', 'Fall', 'medium', reporter.id, 1, LATER, null]);
});

test('the answers of hidden questions are not stored', () => {
  assert.deepEqual(filed({ content: { answers: { ...INJURED, injury: false } } }).incident.answers, { injury: false });
});

test('a report is judged by the version that it began with, and stored as that version', () => {
  const second = { fields: [...FIELDS, need('shift', 'Shift', 'text')] };
  assert.deepEqual(Object.keys(judge({}, second).fields), ['answers.shift']);
  assert.equal(filed({ type: { archived: true }, content: { typeVersion: 1 } }).incident.typeVersion, 1);
});

test('every problem of a report comes at once, in the order of the form', () => {
  const content = { title: ' ', occurredAt: LATER, answers: { injury: true }, persons: [{ role: 'witness' }] };
  const { fields, remaining } = judge(content);
  assert.deepEqual([Object.keys(fields), remaining], [['title', 'occurredAt', 'answers.treated', 'persons.0.name'], 3]);
  const refusal = refusalOf(() => filed({ content }));
  assert.deepEqual([refusal.status, refusal.fields], [422, fields]);
});

test('an incident may have occurred up to 5 minutes from now, and no later', () => {
  assert.deepEqual(judge({ occurredAt: '2027-01-06T18:05:00+09:00' }).fields, {});
  assert.match(judge({ occurredAt: '2027-01-06T09:05:01Z' }).fields.occurredAt, /future/);
});

test('the phone refuses text that the server could not store, on its field', () => {
  const { fields } = judge({ title: 'a\0', answers: { injury: false, cause: 'b\ud83d' } });
  assert.deepEqual(Object.keys(fields), ['title', 'answers.cause']);
});

test('a late report keeps when it was filed on the phone, but no time after its arrival', () => {
  const early = '2027-01-06T08:55:00.000Z';
  const times = (request) => ['createdAt', 'filedAt', 'submittedAt'].map((key) => filed(request).incident[key]);
  assert.deepEqual(times({ filedAt: early }), [early, early, NOW]);
  assert.deepEqual(times({ createdAt: LATER, filedAt: LATER }), [NOW, NOW, NOW]);
});

test('a critical report alerts the directors once', () => {
  const automations = [{ name: 'Always grave', severityAtLeast: 'critical' }];
  for (const setup of [
    { content: { severity: 'critical' } },
    { type: { automations } },
    { type: { automations }, content: { severity: 'critical' } },
  ]) {
    assert.deepEqual(filed(setup).alerts, [{ cause: 'critical', roles: ['director'] }]);
  }
});

test('each automation that fires is a step under its name, and can set off one listed before it', () => {
  const automations = [
    { name: 'Tell directors', when: { fieldKey: '$severity', gte: 'high' }, alertRoles: ['director'] },
    { name: 'Hospital', when: is('treated'), severityAtLeast: 'high', assignTo: investigator.id },
    { name: 'Near miss', when: is('injury', false), severityAtLeast: 'critical' },
    { name: 'Never lowers', when: is('injury'), severityAtLeast: 'low', assignTo: reporter.id },
  ];
  const { incident, steps, alerts } = filed({ type: { automations }, content: { answers: INJURED } });
  assert.deepEqual(
    steps.map(({ reason }) => reason),
    [null, 'Hospital', 'Never lowers', 'Tell directors']
  );
  assert.deepEqual([incident.severity, incident.reportedSeverity, incident.assigneeId, incident.version], ['high', 'medium', investigator.id, 4]);
  assert.deepEqual(alerts, [{ cause: 'automation', roles: ['director'], name: 'Tell directors' }]);
});

test('an automation does not assign a member who has left', () => {
  assert.equal(filed({ type: { automations: [{ name: 'Route', assignTo: leaver.id }] } }).incident.assigneeId, null);
});

test("a severity raised by an automation does not demand answers that the reporter's form never showed", () => {
  const fields = [need('why', 'Why so grave?', 'text', { showIf: is('$severity', 'high') })];
  const type = { fields, automations: [{ name: 'Raise', severityAtLeast: 'high' }] };
  assert.equal(filed({ type, content: { answers: {} } }).incident.severity, 'high');
  assert.deepEqual(Object.keys(judge({ answers: {}, severity: 'high' }, type).fields), ['answers.why']);
});

test('an automation can demand an attachment, and one still on the phone counts', () => {
  const type = { automations: [{ name: 'Photograph injuries', when: is('injury'), requiresMedia: true }] };
  assert.deepEqual(judge({ answers: INJURED }, type).fields, { media: 'Attach a photo or video (Photograph injuries).' });
  for (const checked of [judge({}, type), judge({ answers: INJURED, media: [photo] }, type), judge({ answers: INJURED }, type, { mediaCount: 1 })]) {
    assert.deepEqual(checked.fields, {});
  }
});

test('attachments that could never be uploaded are refused with the report', () => {
  const many = Array.from({ length: 51 }, (_, n) => ({ ...photo, id: uuid(n) }));
  assert.match(judge({ media: many }).fields.media, /at most 50/);
  assert.match(judge({ media: [photo, photo] }).fields.media, /twice/);
  assert.deepEqual(Object.keys(judge({ media: [{ ...photo, sizeBytes: 5e6 }, null] }).fields), ['media.0.sizeBytes', 'media.1']);
});

test('a draft keeps whatever was typed, however unfinished', () => {
  const draft = { title: 'Fall ', occurredAt: '6 Jan', answers: { loss: '12,', hospital: 'St M' }, persons: [{ name: '' }], media: [] };
  assert.deepEqual(parse(draftInput, { ...draft, siteId: '' }), { ...draft, siteId: null });
});

test('a title is suggested from the type, its first required choice and the location', () => {
  const fields = [ask('mood', 'Mood', 'choice', { options: ['Calm'] }), need('part', 'Part', 'choice', { options: ['Door', 'Other'] })];
  const type = typeWith({ name: 'Fault', fields });
  assert.equal(suggestTitle(type, { answers: { mood: 'Calm', part: 'Door' }, location: ' Gate  3' }), 'Fault: Door at Gate 3');
  assert.equal(suggestTitle(type, { answers: { part: 'Other' } }), 'Fault');
  assert.deepEqual(judge({ title: suggestTitle(type, { location: `x${'😀'.repeat(200)}` }) }).fields, {});
});
