import { once } from 'node:events';
import { WebSocket } from 'ws';
import { FEED_PATH } from '#rules/alerts';

/**
 * A device on the alert feed, which has sent `greeting`. `alerts` and `messages` hold all that it has received, `until(test)` waits for
 * a test of them to hold, and `closed` resolves to the closing code.
 */
export const openFeed = async (server, greeting) => {
  const socket = new WebSocket(server.url + FEED_PATH, { ca: server.authority });
  const [messages, alerts] = [[], []];
  socket.on('message', (text) => {
    messages.push(JSON.parse(text));
    alerts.push(...(messages.at(-1).alerts ?? []));
  });
  const closed = once(socket, 'close').then(([code]) => code);
  const until = async (holds) => {
    const lost = closed.then((code) => `The feed closed with ${code}.`);
    while (!holds()) {
      const outcome = await Promise.race([once(socket, 'message'), lost]);
      if (typeof outcome === 'string') throw new Error(outcome);
    }
  };
  await once(socket, 'open');
  socket.send(typeof greeting === 'string' ? greeting : JSON.stringify(greeting));
  return { messages, alerts, closed, until, close: () => socket.close() };
};

/** A member's device that the server has let in. `receive(count)` waits until it has that many alerts, and returns all that it has. */
export const connectDevice = async (server, member, after) => {
  const device = await openFeed(server, { token: member.accessToken, after });
  await device.until(() => device.messages.length > 0);
  return { ...device, receive: (count) => device.until(() => device.alerts.length >= count).then(() => [...device.alerts]) };
};
