// The devices that are connected to this process. News only says where to look: what a device is sent is always read from the database.
import { SIGNED_OUT_CODE } from '#rules/alerts';
import { logError } from '../errors.js';
import { findLiveSessions } from '../models/session.js';
import { alertsAwaiting } from '../models/alert-lists.js';

const PAGE = 200;
const SERVER_FAULT = 1011;

export const tell = (socket, message) => socket.send(JSON.stringify(message));

/** Hangs up after a fault of the server's. The device comes back, and catches up. */
export const hangUpAfter = (error, sockets) => {
  logError('alerts', error);
  for (const socket of sockets) socket.close(SERVER_FAULT);
};

/** A device is `{ socket, orgId, memberId, sessionId, seq }`, where `seq` is that of the last alert that it was sent. */
export const createSubscribers = () => {
  const organizations = new Map();
  const behind = new Set();
  let sending = false;

  const devicesOf = (orgId) => [...(organizations.get(orgId) ?? [])];
  const allDevices = () => [...organizations.keys()].flatMap(devicesOf);

  const sendPage = async (devices) => {
    for (const [index, alerts] of (await alertsAwaiting(devices, PAGE)).entries()) {
      if (alerts.length === 0) continue;
      const device = devices[index];
      tell(device.socket, { type: 'alerts', alerts });
      device.seq = alerts.at(-1).seq;
      if (alerts.length === PAGE) behind.add(device);
    }
  };

  // One round at a time, so that nothing is sent twice and a burst of news becomes one more query.
  const catchUp = async (devices) => {
    for (const device of devices) behind.add(device);
    if (sending) return;
    sending = true;
    while (behind.size > 0) {
      const round = [...behind];
      behind.clear();
      const sockets = round.map(({ socket }) => socket);
      await sendPage(round).catch((error) => hangUpAfter(error, sockets));
    }
    sending = false;
  };

  const dismiss = (devices) => devices.forEach(({ socket }) => socket.close(SIGNED_OUT_CODE));

  return {
    devicesOf,

    countOf: ({ orgId, id }) => devicesOf(orgId).filter(({ memberId }) => memberId === id).length,

    add(device) {
      const { orgId, socket } = device;
      organizations.set(orgId, (organizations.get(orgId) ?? new Set()).add(device));
      socket.once('close', () => organizations.get(orgId).delete(device));
      catchUp([device]);
    },

    hear({ orgId, endedSessionId, acknowledged }) {
      const devices = devicesOf(orgId);
      if (endedSessionId) return dismiss(devices.filter(({ sessionId }) => sessionId === endedSessionId));
      if (!acknowledged) return catchUp(devices);
      const { alertId, memberIds } = acknowledged;
      for (const { socket, memberId } of devices) if (memberIds.includes(memberId)) tell(socket, { type: 'acknowledged', alertId });
    },

    beat: () => allDevices().forEach(({ socket }) => tell(socket, { type: 'beat' })),

    /** Makes up for any news that was missed. */
    async review() {
      const devices = allDevices();
      if (devices.length === 0) return;
      catchUp(devices);
      const found = await findLiveSessions(devices.map(({ sessionId }) => sessionId));
      const live = new Set(found.map(({ id }) => id));
      dismiss(devices.filter(({ sessionId }) => !live.has(sessionId)));
    },
  };
};
