import { ORDER_TESTS, VALUE_TESTS } from '../../conditions/shape.js';
import { formatDate } from '../../time/clock.js';
import { isDate } from '../../time/dates.js';
import { defineKind, InvalidAnswer } from './define.js';
import { boundSettings } from './settings.js';

const NOT_A_DATE = 'Give a real date as YYYY-MM-DD.';

export default defineKind({
  name: 'Date',
  icon: 'calendar-outline',
  settings: boundSettings(
    (bound) => (isDate(bound) ? undefined : NOT_A_DATE),
    (bound) => (isDate(bound) ? formatDate(bound) : bound)
  ),
  read: (value) => (typeof value === 'string' && isDate(value.trim()) ? value.trim() : new InvalidAnswer(NOT_A_DATE)),
  boundsProblem: (answer, { min, max }) => {
    if (min != null && answer < min) return `Choose ${formatDate(min)} or later.`;
    return max != null && answer > max ? `Choose ${formatDate(max)} or earlier.` : undefined;
  },
  format: (value) => (isDate(value) ? formatDate(value) : undefined),
  // A spreadsheet can sort the stored form.
  csvCell: (answer) => answer,
  tests: [...VALUE_TESTS, ...ORDER_TESTS],
  testWords: { gt: 'is after', gte: 'is on or after', lt: 'is before', lte: 'is on or before' },
  valueWords: 'a date, YYYY-MM-DD',
  orderedAs: 'string',
});
