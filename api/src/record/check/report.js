// A check's progress and outcome, in lines for the operator.
import { describeBreak } from '#rules/proof/breaks';
import { fingerprintOf } from '#rules/proof/note';
import { countOf } from '#rules/text';
import { row, sql } from '../../db/query.js';
import { alarmOf } from '../alarm.js';
import { breaksOf } from '../breaks.js';
import { verifierKey } from '../keys.js';

const PROGRESS_MS = 2000;
const SHOWN = 10;

/** An `onProgress` that says how far the check has come, every two seconds. */
export const progressLines = (say) => {
  let saidAt = performance.now();
  return ({ stage, done, total }) => {
    if (performance.now() - saidAt < PROGRESS_MS) return;
    saidAt = performance.now();
    say(`  ${stage}: ${done}${total ? ` of ${total} (${Math.min(100, Math.floor((100 * done) / total))}%)` : ''}`);
  };
};

// Names and messages come from a database that may be hostile, and a terminal obeys control characters.
const printable = (line) => line.replace(/\p{Cc}/gu, '?');

/** "Harbour Works (its id)". */
export const titleOf = async (orgId) => {
  const first = await row(
    sql`SELECT after ->> 'name' AS name FROM audit_events WHERE "entityId" = ${orgId} AND entity = 'organization' ORDER BY seq LIMIT 1`
  );
  return printable(`${first?.name ?? 'Organization'} (${orgId})`);
};

const faultLines = (faults, count) => [
  ...faults.slice(0, SHOWN).map(({ message }) => `  WRONG: ${message}`),
  ...(count > SHOWN ? [`  and ${countOf(count - SHOWN, 'more fault')}.`] : []),
];

const linesFor = async ({ orgId, findings, size, checkpoint, files }) => {
  const alarm = alarmOf(orgId);
  return [
    await titleOf(orgId),
    `  ${countOf(size, 'event')}, ${checkpoint?.size ?? 'none'} signed; ${countOf(files, 'file')}; key ${fingerprintOf(verifierKey(orgId))}`,
    ...(await breaksOf(orgId)).map((event) => `  On the record at event ${event.seq}, ${event.at}: ${describeBreak(event)}`),
    ...(alarm?.gone ? [`  Found at ${alarm.since} and since put back, which the server will note in the log: ${alarm.faults[0].message}`] : []),
    ...faultLines(findings.faults, findings.count),
  ];
};

/** Says what a check found, and returns how many faults that is. */
export const reportOn = async ({ database, organizations }, say) => {
  const lines = [];
  for (const result of organizations) lines.push(...(await linesFor(result)));
  if (database.length > 0) lines.push('The database', ...faultLines(database, database.length));
  lines.map(printable).forEach((line) => say(line));
  return organizations.reduce((sum, { findings }) => sum + findings.count, database.length);
};
