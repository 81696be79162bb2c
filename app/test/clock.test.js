import { HOUR, MINUTE } from '#rules/time/clock';
import { pass, startField } from './support/field';

const trueTime = ({ standIn }) => Date.now() + standIn.skew;

// Sleep moves every clock but the one that counts the app's waking time.
const sleep = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

/** Files a report that occurred "now", and returns a check that the record has the true time and the phone's. */
const fileNow = async (field, content) => {
  const [truth, shown] = [trueTime(field), Date.now()];
  await field.submit(content);
  return (occurred = truth) => {
    const { after, device } = field.standIn.audit.at(-1);
    const minutesOff = (time, expected) => Math.abs(Math.round((Date.parse(time) - expected) / MINUTE));
    expect([minutesOff(after.occurredAt, occurred), minutesOff(after.filedAt, truth), minutesOff(device.clock, shown)]).toEqual([0, 0, 0]);
  };
};

describe.each([
  ['fast', 2 * HOUR],
  ['slow', -2 * HOUR],
])('with a clock that is 2 hours %s, "now" is filed as the true time, beside the phone\'s own', (_name, error) => {
  test('when the server has been heard since, also after a restart offline', async () => {
    const field = await startField();
    field.moveClock(error);
    await field.app.api.get('/me');
    await field.setOffline(true);
    await field.restart();
    expect(Math.abs(field.app.now() - trueTime(field))).toBeLessThan(1000);
    const expectTrueTimes = await fileNow(field);
    await pass(5 * HOUR);
    await field.setOffline(false);
    expectTrueTimes();
  });

  test('when it was changed a moment ago, online', async () => {
    const field = await startField();
    field.moveClock(error);
    (await fileNow(field))();
  });

  test.each([
    ['soon after', () => pass(MINUTE), () => pass(MINUTE)],
    ['after five more hours awake', () => sleep(HOUR / 2), () => pass(5 * HOUR)],
    ['after five more hours asleep', () => pass(MINUTE), () => sleep(5 * HOUR)],
    ['after restarts', async (field) => field.restart(sleep(HOUR / 2)), async (field) => field.restart(sleep(HOUR / 2))],
    ['after the network has put the clock right', () => pass(MINUTE), (field) => field.moveClock(-error)],
  ])('when it was changed offline, and the phone reconnects %s', async (_when, before, after) => {
    const field = await startField();
    await field.setOffline(true);
    field.moveClock(error);
    await before(field);
    const expectTrueTimes = await fileNow(field);
    await after(field);
    await field.setOffline(false);
    expectTrueTimes();
  });

  test('when it was changed only after the report was made', async () => {
    const field = await startField();
    await field.setOffline(true);
    sleep(HOUR / 2);
    const expectTrueTimes = await fileNow(field);
    field.moveClock(error);
    await pass(MINUTE);
    await field.setOffline(false);
    expectTrueTimes();
  });
});

test('a time that the officer took from their own watch is left as typed', async () => {
  const field = await startField();
  await field.setOffline(true);
  field.moveClock(2 * HOUR);
  const occurred = trueTime(field) - 20 * MINUTE;
  const expectTrueTimes = await fileNow(field, { occurredAt: new Date(occurred).toISOString() });
  await field.setOffline(false);
  expectTrueTimes(occurred);
});

test('a phone that merely slept is not taken for one whose clock was changed', async () => {
  const field = await startField();
  await field.setOffline(true);
  sleep(3 * HOUR);
  const expectTrueTimes = await fileNow(field);
  sleep(4 * HOUR);
  await field.setOffline(false);
  expectTrueTimes();
  expect(Date.parse(field.standIn.audit[0].after.submittedAt)).toBe(trueTime(field));
});

test('a write that may have arrived keeps its body, whatever the clock does before the resend', async () => {
  const field = await startField();
  field.moveClock(2 * HOUR);
  field.intercept(/submit/, async (_request, proceed) => Promise.reject(await proceed()));
  await field.submit();
  field.moveClock(3 * HOUR);
  field.intercept();
  await field.restart();
  expect([field.standIn.counter, field.standIn.notes, field.queued()]).toEqual([1, [], []]);
});
