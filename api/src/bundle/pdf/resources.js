import { capitalize } from '#rules/text';
import { formatDate, formatDuration } from '#rules/time/clock';
import { foldRows } from '../format.js';
import { entry, section, small, strong, table, warning } from './blocks.js';
import { mediaNames } from './evidence.js';

const COLUMNS = [
  ['When', 0.28],
  ['Who', 0.24],
  ['For', 0.3],
];

const standing = (entries) => entries.filter(({ voidedAt }) => !voidedAt);

const voidMark = ({ voidedAt, voidedBy, voidReason }, { nameOf, when }) =>
  voidedAt ? [warning('Voided, and not counted'), small(`${nameOf(voidedBy)}, ${when(voidedAt)}: ${voidReason}`)] : [];

// Amounts are decimal strings, and are added as whole numbers so that no cent is lost.
const sumOf = (amounts) => {
  const parts = amounts.map((amount) => String(amount).split('.'));
  const places = Math.max(...parts.map(([, fraction = '']) => fraction.length));
  const total = parts.reduce((sum, [whole, fraction = '']) => sum + BigInt(whole + fraction.padEnd(places, '0')), 0n);
  const digits = String(total).padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

export const time = (file) => {
  const entries = foldRows(file.history, 'time');
  const rows = entries.map((spent) => [
    file.when(spent.startedAt ?? spent.recordedAt),
    file.nameOf(spent.memberId),
    [capitalize(spent.category), ...voidMark(spent, file)],
    formatDuration(spent.minutes),
  ]);
  const total = standing(entries).reduce((sum, { minutes }) => sum + minutes, 0);
  if (rows.length > 0) rows.push([strong('Total'), '', '', strong(formatDuration(total))]);
  return section('Time', table([...COLUMNS, ['Time', 0.18, 'right']], rows), 'No time was recorded.');
};

export const expenses = (file) => {
  const entries = foldRows(file.history, 'expense');
  const names = mediaNames(file.media);
  const rows = entries.map((expense) => [
    formatDate(expense.date),
    file.nameOf(expense.memberId),
    [capitalize(expense.category), expense.receiptMediaId && small(`Receipt: ${names.get(expense.receiptMediaId)}`), ...voidMark(expense, file)],
    `${expense.amount} ${expense.currency}`,
  ]);
  for (const currency of new Set(standing(entries).map((expense) => expense.currency))) {
    const amounts = standing(entries).flatMap((expense) => (expense.currency === currency ? [expense.amount] : []));
    rows.push([strong(`Total in ${currency}`), '', '', strong(`${sumOf(amounts)} ${currency}`)]);
  }
  return section('Expenses', table([...COLUMNS, ['Amount', 0.18, 'right']], rows), 'No expense was recorded.');
};

export const risk = ({ history, nameOf, when }) => {
  const assessments = foldRows(history, 'risk');
  const rows = assessments.map(({ likelihood, impact, score, level, mitigation, assessedBy, assessedAt }, index) =>
    entry(
      [strong(nameOf(assessedBy)), small(when(assessedAt))],
      strong(`${capitalize(level)} risk: likelihood ${likelihood} × impact ${impact} = ${score}`),
      mitigation,
      index < assessments.length - 1 && small('Replaced by a later assessment')
    )
  );
  return section('Risk', rows, 'The risk was not assessed.');
};
