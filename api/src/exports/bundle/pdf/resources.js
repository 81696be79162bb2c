import { standing } from '#rules/record/amend';
import { formatWorkedAt } from '#rules/costs/costs';
import { formatMoney, totalsByCurrency } from '#rules/costs/money';
import { governingAssessment } from '#rules/risk/risk';
import { capitalize } from '#rules/text';
import { formatDate, formatDuration } from '#rules/time/clock';
import { foldRows } from '#rules/record/fold';
import { entry, section, small, strong, table, warning } from './blocks.js';
import { mediaNames } from './evidence.js';

const COLUMNS = [
  ['When', 0.28],
  ['Who', 0.24],
  ['For', 0.3],
];

const voidMark = ({ voidedAt, voidedBy, voidReason }, { nameOf, when }) =>
  voidedAt ? [warning('Voided, and not counted'), small(`${nameOf(voidedBy)}, ${when(voidedAt)}: ${voidReason}`)] : [];

export const time = (gathered) => {
  const entries = foldRows(gathered.history, 'time');
  const rows = entries.map((spent) => [
    formatWorkedAt(spent, gathered.zone),
    gathered.nameOf(spent.memberId),
    [capitalize(spent.category), ...voidMark(spent, gathered)],
    formatDuration(spent.minutes),
  ]);
  const total = standing(entries).reduce((sum, { minutes }) => sum + minutes, 0);
  if (rows.length > 0) rows.push([strong('Total'), '', '', strong(formatDuration(total))]);
  return section('Time', table([...COLUMNS, ['Time', 0.18, 'right']], rows), 'No time was recorded.');
};

export const expenses = (gathered) => {
  const entries = foldRows(gathered.history, 'expense');
  const names = mediaNames(gathered.media);
  const rows = entries.map((expense) => [
    formatDate(expense.date),
    gathered.nameOf(expense.memberId),
    [capitalize(expense.category), expense.receiptMediaId && small(`Receipt: ${names.get(expense.receiptMediaId)}`), ...voidMark(expense, gathered)],
    formatMoney(expense),
  ]);
  for (const total of totalsByCurrency(standing(entries))) rows.push([strong(`Total in ${total.currency}`), '', '', strong(formatMoney(total))]);
  return section('Expenses', table([...COLUMNS, ['Amount', 0.18, 'right']], rows), 'No expense was recorded.');
};

export const risk = ({ history, nameOf, when }) => {
  const assessments = foldRows(history, 'risk');
  const governing = governingAssessment(assessments);
  const inOrderMade = assessments.toSorted((a, b) => a.assessedAt.localeCompare(b.assessedAt));
  const rows = inOrderMade.map(({ id, likelihood, impact, score, level, mitigation, assessedBy, assessedAt }) =>
    entry(
      [strong(nameOf(assessedBy)), small(when(assessedAt))],
      strong(`${capitalize(level)} risk: likelihood ${likelihood} × impact ${impact} = ${score}`),
      mitigation,
      id !== governing.id && small('Replaced by a later assessment')
    )
  );
  return section('Risk', rows, 'The risk was not assessed.');
};
