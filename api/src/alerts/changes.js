// Tells connected devices that what they show may be out of date. It reads the log after the fact, so a write does nothing for it.
import { isToldOf, SETTINGS } from '#rules/access/audience';
import { changesSince } from '../models/audit-event.js';
import { Member } from '../models/member.js';
import { logSize } from '../record/log.js';
import { tell } from './subscribers.js';

const REST_A_DEVICE_MS = 100;
const BUSY_REST_MS = 3000;
const LONGEST_REST_MS = 10_000;

/** Each device that is told loads its screen again. So the more were told, and the longer changes keep coming, the longer the next rest. */
export const restAfter = (lastRestMs, told) =>
  told === 0 ? 0 : Math.min(told * REST_A_DEVICE_MS + Math.min(2 * lastRestMs, BUSY_REST_MS), LONGEST_REST_MS);

/** Follows the logs of the organizations that have a device among the subscribers. */
export const createChangeNotices = (subscribers) => {
  const logs = new Map();

  const tellOf = async (log, changes) => {
    const devices = subscribers.devicesOf(log.orgId);
    // Read now, since a role may have changed while its device stayed connected.
    const members = await Member.findAll({ where: { id: devices.map(({ memberId }) => memberId), active: true } });
    const seenBy = new Map(members.map((member) => [member.id, changes.filter((change) => isToldOf(change, member))]));
    const concerned = devices.filter(({ memberId }) => seenBy.get(memberId)?.length > 0);
    for (const { socket, memberId } of concerned) {
      tell(socket, { type: 'changed', settings: seenBy.get(memberId).some(({ entity }) => SETTINGS.includes(entity)) });
    }
    return concerned.length;
  };

  return {
    /** Call before a device is told that it is connected, and add it at once: it hears of every change from then on. */
    async follow(orgId) {
      const next = await logSize(orgId);
      if (!logs.has(orgId)) logs.set(orgId, { orgId, next, restMs: 0, restsUntil: 0, unrecorded: [] });
    },

    /** Passes on a change that is not in the log. */
    add: (orgId, change) => logs.get(orgId)?.unrecorded.push({ ...change, orgId }),

    async tellAll() {
      for (const orgId of logs.keys()) if (subscribers.devicesOf(orgId).length === 0) logs.delete(orgId);
      const rested = [...logs.values()].filter(({ restsUntil }) => restsUntil <= performance.now());
      if (rested.length === 0) return;
      const found = await changesSince(rested);
      for (const log of rested) {
        const recorded = found.filter(({ orgId }) => orgId === log.orgId);
        const changes = [...recorded, ...log.unrecorded.splice(0)];
        log.restMs = restAfter(log.restMs, changes.length > 0 ? await tellOf(log, changes) : 0);
        log.restsUntil = performance.now() + log.restMs;
        log.next = recorded.reduce((next, { seq }) => Math.max(next, seq + 1), log.next);
      }
    },
  };
};
