// Tells connected devices that what they show may be out of date. It reads the log after the fact, so a write does nothing for it.
import { maySee, SETTINGS } from '#rules/access/audience';
import { rows, sql } from '../db/query.js';
import { Member } from '../models/member.js';
import { logSize } from '../record/log.js';
import { tell } from './subscribers.js';

const REST_A_DEVICE_MS = 100;
const BUSY_REST_MS = 3000;
const LONGEST_REST_MS = 10_000;

/** Each device that is told loads its screen again. So the more were told, and the longer changes keep coming, the longer the next rest. */
export const restAfter = (lastRestMs, told) =>
  told === 0 ? 0 : Math.min(told * REST_A_DEVICE_MS + Math.min(2 * lastRestMs, BUSY_REST_MS), LONGEST_REST_MS);

// One row for each kind of change and set of people concerned, however many events there were.
const changesSince = (logs) =>
  rows(
    sql`SELECT log."orgId", max(e.seq) AS seq, e.entity, i."reporterId", i."assigneeId",
          CASE WHEN e.entity = 'incident' THEN e.before ->> 'assigneeId' END AS "formerAssigneeId",
          CASE e.entity
            WHEN 'shift' THEN (SELECT "memberId" FROM shifts WHERE id = e."entityId")
            WHEN 'activity' THEN (SELECT s."memberId" FROM activity_entries a JOIN shifts s ON s.id = a."shiftId" WHERE a.id = e."entityId")
            WHEN 'reset' THEN (SELECT "memberId" FROM resets WHERE id = e."entityId")
            WHEN 'password' THEN e."actorId"
          END AS "ownerId"
        FROM unnest(${logs.map(({ orgId }) => orgId)}::uuid[], ${logs.map(({ next }) => next)}::bigint[]) log("orgId", next)
          JOIN LATERAL (SELECT * FROM audit_events WHERE "orgId" = log."orgId" AND seq >= log.next OFFSET 0) e ON true
          LEFT JOIN LATERAL (SELECT "reporterId", "assigneeId" FROM incidents WHERE id = e."incidentId" OFFSET 0) i ON true
        GROUP BY 1, 3, 4, 5, 6, 7`
  );

const changeOf = ({ orgId, reporterId, assigneeId, ...change }) => ({ ...change, incident: reporterId && { orgId, reporterId, assigneeId } });

/** Follows the logs of the organizations that have a device on the switchboard. */
export const createChangeNotices = (switchboard) => {
  const logs = new Map();

  const tellOf = async (log, changes) => {
    const devices = switchboard.devicesOf(log.orgId);
    // Read now, since a role may have changed while its device stayed connected.
    const members = await Member.findAll({ where: { id: devices.map(({ memberId }) => memberId), active: true } });
    const seenBy = new Map(members.map((member) => [member.id, changes.filter((change) => maySee(change, member))]));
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
    add: (orgId, change) => logs.get(orgId)?.unrecorded.push(change),

    async tellAll() {
      for (const orgId of logs.keys()) if (switchboard.devicesOf(orgId).length === 0) logs.delete(orgId);
      const rested = [...logs.values()].filter(({ restsUntil }) => restsUntil <= performance.now());
      if (rested.length === 0) return;
      const found = await changesSince(rested);
      for (const log of rested) {
        const recorded = found.filter(({ orgId }) => orgId === log.orgId).map(changeOf);
        const changes = [...recorded, ...log.unrecorded.splice(0)];
        log.restMs = restAfter(log.restMs, changes.length > 0 ? await tellOf(log, changes) : 0);
        log.restsUntil = performance.now() + log.restMs;
        log.next = recorded.reduce((next, { seq }) => Math.max(next, seq + 1), log.next);
      }
    },
  };
};
