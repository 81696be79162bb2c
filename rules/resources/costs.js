import { z } from 'zod';
import { date, id, requiredText, text, time, wholeNumber } from '../input.js';
import { announcedMedia } from '../media.js';
import { minutesBetween } from '../time/clock.js';
import { CASE_ROLES } from '../vocabulary.js';
import { CURRENCIES, readAmount } from './money.js';

const MAX_MINUTES = 1440;
export const TIMER_MINUTES = 12 * 60;

/** What the app offers. The API takes any words. */
export const TIME_CATEGORIES = ['Response', 'Investigation', 'Interviews', 'Paperwork', 'Travel', 'Court', 'Other'];
export const EXPENSE_CATEGORIES = ['Repairs', 'Equipment', 'Medical', 'Travel', 'Outside services', 'Other'];

const category = requiredText(100);

export const timeEntryInput = z.object({
  id: id.optional(),
  minutes: wholeNumber(1, MAX_MINUTES, `Enter whole minutes from 1 to ${MAX_MINUTES}.`),
  category,
  startedAt: time.nullish(),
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

/** The minutes on a timer: at least one, and no more than the 12 hours at which it stops itself. */
export const timerMinutes = (startedAt, now) => Math.min(TIMER_MINUTES, Math.max(1, minutesBetween(startedAt, now)));

/** Whether a member may void a time entry or an expense. */
export const canVoid = (entry, member) => entry.memberId === member.id || CASE_ROLES.includes(member.role);

/** The entries that count towards totals. */
export const standing = (entries) => entries.filter(({ voidedAt }) => !voidedAt);
