// The slow part of an export, which may fail or be given up. It is done before the export is recorded.
import { once } from 'node:events';
import { Problem } from '#rules/problem';
import { countOf } from '#rules/text';
import { config } from '../../config.js';
import { hasAuditEvents } from '../../models/audit-event.js';
import { recordSealsOfCopies } from '../../evidence/seals.js';
import { createTurns } from '../../utils/queues.js';
import { gatherForPdf } from './gather.js';
import { casePdfInOwnProcess } from './pdf/pdf-process.js';

const LARGE_FROM_EVENTS = 200;

// Large cases have a line of their own, so that no ordinary export waits for one.
const [ordinaryInTurn, largeInTurn] = [createTurns(2), createTurns(2)];

const tooSlow = () =>
  new Problem(
    'unavailable',
    `This case could not be exported within ${countOf(config.EXPORT_SECONDS, 'second')}, so nothing was exported. ` +
      "Try again later, or ask the server's operator to raise EXPORT_SECONDS."
  );

const prepare = async (actor, incidentId, signal) => {
  signal.throwIfAborted();
  await recordSealsOfCopies(actor.orgId, incidentId);
  const gathered = await gatherForPdf({ orgId: actor.orgId, incidentId, actorId: actor.id, at: new Date().toISOString() });
  return { number: gathered.incident.number, pdf: await casePdfInOwnProcess(gathered, signal), shown: gathered.media.filter(({ path }) => path) };
};

/** A case's `number` and `pdf`, and the media `shown` in it. It settles within EXPORT_SECONDS, waiting included, or as soon as `hungUp` aborts. */
export const prepareExport = async (actor, incidentId, hungUp) => {
  const late = new AbortController();
  const timer = setTimeout(() => late.abort(tooSlow()), config.EXPORT_SECONDS * 1000);
  const signal = AbortSignal.any([late.signal, hungUp]);
  const stopped = once(signal, 'abort').then(() => Promise.reject(signal.reason));
  const prepared = hasAuditEvents(incidentId, LARGE_FROM_EVENTS).then((isLarge) => {
    const inTurn = isLarge ? largeInTurn : ordinaryInTurn;
    return inTurn(actor.id, () => prepare(actor, incidentId, signal));
  });
  return Promise.race([prepared, stopped]).finally(() => clearTimeout(timer));
};
