// Time, expenses and risk on a case. Every write goes through the outbox.
import { checkExpenseDate, decideWorkedAt, formatWorkedAt } from '#rules/costs/costs';
import { formatMoney } from '#rules/costs/money';
import { rateRisk } from '#rules/risk/risk';
import { formatDate, formatDuration, toIso } from '#rules/time/clock';
import { now } from '../services/session/clock';
import { newId } from '../services/device/ids';
import { onDelivered } from '../services/sync/outbox';
import { sessionState } from '../services/session/session';
import { caseOf } from '../services/sync/rewrites';
import { useEntries } from './entries';
import { queueAndWait } from './outbox';
import { keepRow, listKey, withCase } from './server';
import { useKept } from './source';
import { queueUploads } from './uploads';

const pathOf = (caseContext, list) => `/incidents/${caseContext.incident.id}/${list}`;
const myId = () => sessionState.get().member.id;
const clockOf = (caseContext) => ({ now: toIso(now()), zone: caseContext.site.timeZone });

const queueOn = (caseContext, list, kind, entry, { summary, text = summary, shown }) => {
  const body = { ...entry, id: newId() };
  const preview = shown && { ...body, ...shown, memberId: myId(), createdAt: toIso(now()) };
  const words = { summary: `${summary} on "${caseContext.incident.title}"`, text, zone: caseContext.site?.timeZone };
  return queueAndWait({ id: body.id, kind, subjectIds: [caseContext.incident.id], path: pathOf(caseContext, list), body, preview, ...words });
};

// The voided entry takes the place of the queued void at once, so it never comes back into the total meanwhile.
onDelivered((write, voided) => {
  if (write.kind === 'void') keepRow(listKey(write.path.replace(`/${voided.id}/void`, '')), withCase(caseOf(write)), voided);
});

/** A case's 'time', 'expenses' or 'risk' as a source, newest first, with this member's queued entries and voids. Unless it `isWhole`, some may be missing. */
export const useCaseEntries = (caseContext, list) => {
  const source = useEntries(pathOf(caseContext, list), caseContext.incident.id);
  const isKept = useKept(listKey(pathOf(caseContext, list))) !== undefined;
  return { ...source, items: [...source.items].reverse(), isWhole: isKept || !(source.loading || source.error) };
};

export const bookTime = async (caseContext, entry) => {
  const workedAt = decideWorkedAt(entry, clockOf(caseContext));
  const summary = `${formatDuration(entry.minutes)} (${entry.category})`;
  const text = `${summary}, ${formatWorkedAt({ ...entry, workedAt }, caseContext.site.timeZone)}`;
  return queueOn(caseContext, 'time', 'time', entry, { summary, text, shown: { workedAt } });
};

export const bookExpense = async (caseContext, expense) => {
  checkExpenseDate(expense, clockOf(caseContext));
  const summary = `${formatMoney(expense)} (${expense.category})`;
  await queueUploads(caseContext.incident.id, expense.receipt ? [expense.receipt] : []);
  const details = { summary, text: `${summary}, ${formatDate(expense.date)}`, shown: { receiptMediaId: expense.receipt?.id } };
  return queueOn(caseContext, 'expenses', 'expense', expense, details);
};

export const voidEntry = (caseContext, list, entry, { reason }) =>
  queueOn(
    caseContext,
    `${list}/${entry.id}/void`,
    'void',
    { reason },
    { summary: `Void an entry (${entry.category})`, text: `Void an entry (${entry.category}): ${reason}` }
  );

export const assessRisk = (caseContext, assessment) => {
  const { likelihood, impact, mitigation } = assessment;
  const text = `Likelihood ${likelihood}, impact ${impact}\n${mitigation}`;
  return queueOn(caseContext, 'risk', 'risk', assessment, {
    summary: 'Risk assessment',
    text,
    shown: { ...rateRisk(assessment), assessedBy: myId(), assessedAt: toIso(now()) },
  });
};
