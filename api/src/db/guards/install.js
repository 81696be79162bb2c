import { hash } from 'node:crypto';
import { raw, row, rows, sql } from '../query.js';
import { LISTED_TABLES, TRIGGERS } from './declared.js';
import { declaredGuardFaults } from './faults.js';
import { FUNCTIONS } from './functions.js';

const DIGEST = hash('sha256', JSON.stringify([FUNCTIONS, TRIGGERS, LISTED_TABLES]));

/** Runs the statements that repair some guards' faults. Call it inside a transaction. */
export const repairGuards = async (faults) => {
  for (const statement of faults.flatMap(({ repairs }) => repairs)) await rows(statement);
};

/** Installs the guards once for each version of them. One that is taken down later stays down, so that a check finds it. */
export const installGuards = async () => {
  if (await row(sql`SELECT 1 FROM installed_guards WHERE digest = ${DIGEST}`)) return;
  await repairGuards(await declaredGuardFaults());
  await rows(sql`DELETE FROM installed_guards`);
  await rows(sql`INSERT INTO installed_guards VALUES (${DIGEST})`);
};

/** Runs an action with some of a table's triggers off. Call it inside a transaction, so that nobody else ever finds them off. */
export const withoutTriggers = async (table, triggers, action) => {
  const turn = (state) => rows(raw(`ALTER TABLE ${table} ${triggers.map((trigger) => `${state} TRIGGER ${trigger}`).join(', ')}`));
  await turn('DISABLE');
  const result = await action();
  await turn('ENABLE');
  return result;
};
