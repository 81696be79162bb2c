import { unacknowledgedAlerts } from '../models/alert-lists.js';
import { broadcast, markAcknowledged } from '../models/alert.js';
import { noted } from '../record/changes.js';

/** The decision by which a member acknowledges some of their own alerts about a case. Their other devices and the reporter hear of it. */
export const acknowledging = (actor, { id: incidentId, reporterId }, alerts, now) => ({
  changes: alerts.map(({ id, cause, createdAt }) => noted('alert', 'acknowledge', { cause, alertedAt: createdAt }, { entityId: id, incidentId })),
  alongside: async () => {
    for (const { id } of alerts) {
      await markAcknowledged(id, now);
      await broadcast({ orgId: actor.orgId, acknowledged: { alertId: id, memberIds: [actor.id, reporterId] } });
    }
  },
});

/**
 * Adds to a decision that closes a case the acknowledgement of the closer's own alerts about it. Their colleagues' stay open, and so
 * does one raised while the closing waited on a phone. An overdue alert lapses by itself.
 */
export const acknowledgingToo = async (closing, actor, incident, now) => {
  const alerts = await unacknowledgedAlerts(actor, incident.id, actor.device?.madeAt);
  if (alerts.length === 0) return closing;
  const { changes, alongside } = acknowledging(actor, incident, alerts, now);
  return {
    changes: [...closing.changes, ...changes],
    alongside: async (events) => {
      await closing.alongside?.(events);
      await alongside();
    },
  };
};
