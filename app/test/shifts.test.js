import { HOUR, MINUTE, toIso } from '#rules/time/clock';
import { answered, pass, startField } from './support/field';

const clock = (field) => toIso(field.app.now());
const log = (field, shift, note, more) =>
  answered(field.app.logActivity({ shift, site: field.site }, { kind: 'patrol', start: clock(field), note, ...more }));
const notesIn = ({ activity }) => activity.map(({ note }) => note);

test("an offline officer's entries extend a shift that a director has ended, and their own end waits as a conflict", async () => {
  const field = await startField();
  const shift = await field.member.post('/shifts', { siteId: field.site.id });
  await field.director.post(`/shifts/${shift.id}/end`, { reason: 'No answer on the radio' });
  await field.setOffline(true);
  for (const note of ['Gate', 'Yard']) {
    await pass(10 * MINUTE);
    await log(field, shift, note);
  }
  await pass(10 * MINUTE);
  const end = clock(field);
  await answered(field.app.endShift({ shift, site: field.site, entries: [] }, { end }));
  await answered(field.app.startShift(undefined, field.site, end));
  await field.setOffline(false);
  await pass(MINUTE);
  const { activity, shifts } = field.standIn;
  expect([notesIn(field.standIn), shifts.map((stored) => stored.end)]).toEqual([
    ['Gate', 'Yard'],
    [activity[1].start, null],
  ]);
  expect(field.queued()).toMatchObject([{ body: { end }, problem: { code: 'conflict' } }]);
});

test('a refused entry holds up neither later entries nor the end of its shift', async () => {
  const field = await startField();
  const shift = await field.member.post('/shifts', { siteId: field.site.id, start: toIso(Date.now() - 2 * HOUR) });
  await field.director.post(`/shifts/${shift.id}/corrections`, { changes: { start: toIso(Date.now() - HOUR) }, reason: 'Came late' });
  await field.setOffline(true);
  await log(field, shift, 'Too early', { start: shift.start });
  await log(field, shift, 'Yard');
  await answered(field.app.endShift({ shift, site: field.site, entries: [] }, { end: clock(field) }));
  await field.setOffline(false);
  await pass(MINUTE);
  expect([notesIn(field.standIn), Boolean(field.standIn.shifts[0].end)]).toEqual([['Yard'], true]);
  expect(field.queued()).toMatchObject([{ body: { note: 'Too early' }, problem: { code: 'invalid' } }]);
});

test('entries wait for a start that was refused, and follow it once it goes through', async () => {
  const field = await startField();
  const other = await field.member.post('/shifts', { siteId: field.site.id });
  await field.setOffline(true);
  await answered(field.app.startShift(undefined, field.site, clock(field)));
  const [{ id, body }] = field.queued();
  await log(field, { ...body, memberId: field.member.id, end: null }, 'Gate');
  await field.setOffline(false);
  await pass(MINUTE);
  expect(field.queued().map(({ problem }) => problem?.code)).toEqual(['conflict', undefined]);
  await field.member.post(`/shifts/${other.id}/end`, {});
  await answered(field.app.retryWrite(id));
  expect([notesIn(field.standIn), field.queued()]).toEqual([['Gate'], []]);
});
