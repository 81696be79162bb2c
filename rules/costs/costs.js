import { z } from 'zod';
import { occurredAtProblem } from '../cases/content.js';
import { date, id, requiredText, text, time, wholeNumber } from '../input.js';
import { announcedMedia } from '../media/media.js';
import { dateInZone, formatDate, formatDateTime, HOUR, MINUTE, minutesBetween, startOfDay, toIso } from '../time/clock.js';
import { CURRENCIES, readAmount } from './money.js';
import { refuseAny, timeMade } from '../time/judging.js';

const MAX_MINUTES = 1440;
const TIMER_MINUTES = 12 * 60;

/** What the app offers. The API takes any words. */
export const TIME_CATEGORIES = ['Response', 'Investigation', 'Interviews', 'Paperwork', 'Travel', 'Court', 'Other'];
export const EXPENSE_CATEGORIES = ['Repairs', 'Equipment', 'Medical', 'Travel', 'Outside services', 'Other'];

const category = requiredText(100);

/** A time entry. One from a timer has its `startedAt`; one that is typed in may name its `date` at the case's site. */
export const timeEntryInput = z.object({
  id: id.optional(),
  minutes: wholeNumber(1, MAX_MINUTES, `Enter whole minutes from 1 to ${MAX_MINUTES}.`),
  category,
  startedAt: time.nullish(),
  date: date.refine((day) => day > '1971', 'Check the year.').nullish(),
});

/** An expense. Its receipt is either announced, as `receipt`, or already on the case, as `receiptMediaId`. */
export const expenseInput = z
  .object({
    id: id.optional(),
    amount: z.union([z.number(), text(50)], 'Enter the amount as a number.'),
    currency: requiredText(20)
      .toUpperCase()
      .refine((code) => CURRENCIES.includes(code), 'Choose a currency by its ISO 4217 code, such as EUR.'),
    category,
    date,
    receipt: announcedMedia.refine(({ kind }) => kind === 'photo', 'A receipt is a photo.').nullish(),
    receiptMediaId: id.nullish(),
  })
  .transform((expense, context) => {
    const { amount, error } = readAmount(expense.amount, expense.currency);
    if (error) context.addIssue({ code: 'custom', path: ['amount'], message: error });
    return { ...expense, amount };
  });

// Today's date in UTC is accepted too, since many API clients send that.
const futureDateProblem = (day, { now, zone }) =>
  [zone, 'UTC'].every((place) => day > dateInZone(Date.parse(now) + 5 * MINUTE, place)) && 'This is in the future. Check the date.';

/** Throws if an expense is dated in the future. `clock` is `{ now, zone }`, in the zone of the case's site. */
export const checkExpenseDate = (expense, clock) => refuseAny({ date: futureDateProblem(expense.date, clock) });

/** The time that an entry counts under: its timer's start, noon of an earlier date, or else when it was made. Throws if that is in the future. */
export const decideWorkedAt = ({ startedAt, date: day }, clock) => {
  refuseAny({
    startedAt: startedAt && occurredAtProblem(startedAt, clock.now),
    date: day && (startedAt ? 'Give either a date or a start.' : futureDateProblem(day, clock)),
  });
  const madeAt = timeMade(clock, clock.now);
  const isOtherDay = day && day !== dateInZone(madeAt, clock.zone);
  if (startedAt) return startedAt;
  return isOtherDay ? toIso(Date.parse(startOfDay(day, clock.zone)) + 12 * HOUR) : madeAt;
};

/** When a stored entry's work was done, in words: a timer's start, or else just the day. */
export const formatWorkedAt = ({ startedAt, workedAt }, zone) =>
  startedAt ? formatDateTime(startedAt, zone) : formatDate(dateInZone(workedAt, zone));

/** The minutes on a timer: at least one, and no more than the 12 hours at which it stops itself. */
export const timerMinutes = (startedAt, now) => Math.min(TIMER_MINUTES, Math.max(1, minutesBetween(startedAt, now)));

/** A timer at some time: the milliseconds `elapsed`, and its `state`, which is running, stopped or full. */
export const readTimer = ({ startedAt, stoppedAt }, now) => {
  const elapsed = Math.max(0, new Date(stoppedAt ?? now) - new Date(startedAt));
  if (elapsed >= TIMER_MINUTES * MINUTE) return { elapsed: TIMER_MINUTES * MINUTE, state: 'full' };
  return { elapsed, state: stoppedAt ? 'stopped' : 'running' };
};
