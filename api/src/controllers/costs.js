import { reasonInput } from '#rules/input';
import { invalid, Problem } from '#rules/problem';
import { decideVoid, NOT_VOIDED } from '#rules/record/amend';
import { checkExpenseDate, decideWorkedAt, expenseInput, timeEntryInput } from '#rules/costs/costs';
import { canVoid } from '#rules/access/cases';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { storedEntry } from '../models/case-entries.js';
import { Expense } from '../models/expense.js';
import { TimeEntry } from '../models/time-entry.js';
import { created, updated } from '../record/changes.js';
import { announce } from '../evidence/attachments.js';
import { readIncident } from '../models/incident.js';
import { clockAt } from '../settings/clock.js';
import { entriesQuery, listEntries } from '../cases/entries.js';
import { incidentToAddTo } from '../cases/late-work.js';
import { findMedia } from '../models/media.js';

const router = createRouter();

const bookTime = ({ body }, clock) => {
  const { minutes, category, startedAt = null } = body;
  return { columns: { minutes, category, startedAt, workedAt: decideWorkedAt(body, clock) }, more: [] };
};

const bookExpense = async ({ actor, params, body: { amount, currency, category, date, receipt, receiptMediaId = null }, now }, clock) => {
  checkExpenseDate({ date }, clock);
  if (!receipt && receiptMediaId && (await findMedia(receiptMediaId))?.incidentId !== params.id) {
    throw invalid({ receiptMediaId: 'This case has no such photo. Upload it first, or announce it as "receipt".' });
  }
  const more = await announce(actor, params.id, receipt ? [receipt] : [], now, 'receipt');
  return { columns: { amount, currency, category, date, receiptMediaId: receipt?.id ?? receiptMediaId }, more };
};

const KINDS = [
  { Model: TimeEntry, path: '/incidents/:id/time', noun: 'a time entry', input: timeEntryInput, book: bookTime },
  { Model: Expense, path: '/incidents/:id/expenses', noun: 'an expense', input: expenseInput, book: bookExpense },
];

for (const { Model, path, noun, input, book } of KINDS) {
  const { entity, tableName } = Model.options;

  router.get(
    path,
    { summary: `List a case's ${tableName.replace('_', ' ')}, voided ones included`, roles: ROLES, query: entriesQuery },
    listEntries(Model)
  );

  router.post(path, { summary: `Add ${noun} to a case`, roles: ROLES, body: input, records: entity }, async (request) => {
    const { actor, params, body, now, writeId, write } = request;
    const decide = async () => {
      const incident = await incidentToAddTo(actor, params.id, { startedAt: body.startedAt });
      const { columns, more } = await book(request, await clockAt(incident, request));
      const common = { id: writeId, orgId: actor.orgId, incidentId: params.id, memberId: actor.id, createdAt: now };
      return [created(entity, { ...common, ...columns, ...NOT_VOIDED }), ...more];
    };
    await write(decide, { locked: Boolean(body.receipt) });
    return storedEntry(actor, Model, params.id, writeId);
  });

  router.post(
    `${path}/:entryId/void`,
    { summary: `Void ${noun}: it stays visible and leaves the totals`, roles: ROLES, body: reasonInput, records: entity },
    async ({ actor, params, body: { reason }, now, write }) => {
      await write(async () => {
        const entry = await storedEntry(actor, Model, params.id, params.entryId);
        if (entry?.memberId === actor.id) await incidentToAddTo(actor, params.id);
        else await readIncident(actor, params.id);
        if (!entry) throw new Problem('not_found');
        if (!canVoid(entry, actor)) throw new Problem('refused', 'Only its author, an investigator or a director can void this.');
        return [updated(entity, entry, decideVoid(entry, actor, { reason }, now), { action: 'void', reason })];
      });
      return storedEntry(actor, Model, params.id, params.entryId);
    }
  );
}

export default router;
