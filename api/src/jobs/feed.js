// Delivers alerts and news of changes over a WebSocket.
// The token comes in the first message, since a URL ends up in logs and a browser cannot set headers.
import { WebSocket, WebSocketServer } from 'ws';
import { BEAT_MS, FEED_PATH, feedGreeting, SIGNED_OUT_CODE } from '#rules/alerts';
import { check } from '#rules/input';
import { listen } from '../db/listen.js';
import { logError } from '../errors.js';
import { createChangeNotices } from '../alerts/changes.js';
import { CHANNEL } from '../models/alert.js';
import { seqOfAlert } from '../models/alert-lists.js';
import { createSubscribers, hangUpAfter, tell } from '../alerts/subscribers.js';
import { canMail } from '../mail/send.js';
import { memberOfToken } from '../accounts/sessions.js';
import { repeat } from '../utils/repeat.js';

const GREETING_MS = 10_000;
const CHANGES_MS = 500;
const MAX_GREETING_BYTES = 4096;
const DEVICES_A_MEMBER = 50;
const UNREADABLE = 4400;
const TOO_MANY = 4429;

const jsonOf = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const admit = async ({ subscribers, changes }, socket, message) => {
  const { data: greeting } = check(feedGreeting, jsonOf(message));
  if (!greeting) return socket.close(UNREADABLE, 'Send { "token": "…" } as JSON.');
  const member = await memberOfToken(greeting.token);
  if (!member) return socket.close(SIGNED_OUT_CODE);
  const seq = await seqOfAlert(member.id, greeting.after);
  await changes.follow(member.orgId);
  if (subscribers.countOf(member) >= DEVICES_A_MEMBER) return socket.close(TOO_MANY, `A member may connect ${DEVICES_A_MEMBER} devices.`);
  if (socket.readyState !== WebSocket.OPEN) return;
  tell(socket, { type: 'ready', byEmail: canMail });
  subscribers.add({ socket, orgId: member.orgId, memberId: member.id, sessionId: member.sessionId, seq });
};

export const start = async (server) => {
  const subscribers = createSubscribers();
  const changes = createChangeNotices(subscribers);
  const hear = (news) => (news.change ? changes.add(news.orgId, news.change) : subscribers.hear(news));
  const stopListening = await listen(CHANNEL, {
    onNews: (payload) => hear(jsonOf(payload) ?? {}),
    onResume: () => subscribers.review().catch((error) => logError('alerts', error)),
  });

  const feed = new WebSocketServer({ server, path: FEED_PATH, maxPayload: MAX_GREETING_BYTES });
  const silent = new WeakSet();
  feed.on('connection', (socket) => {
    const deadline = setTimeout(() => socket.terminate(), GREETING_MS).unref();
    // After an error, such as a message that is too long, ws closes the socket itself.
    socket.on('error', () => {});
    socket.on('pong', () => silent.delete(socket));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      admit({ subscribers, changes }, socket, message).catch((error) => hangUpAfter(error, [socket]));
    });
  });

  // The ping finds a dead device. An app cannot see pings, so it finds a dead server by the beat.
  const stopBeating = repeat('alerts', BEAT_MS, () => {
    for (const socket of feed.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
    subscribers.beat();
    return subscribers.review();
  });

  const stopTelling = repeat('changes', CHANGES_MS, changes.tellAll);

  server.once('stopping', () => {
    feed.close();
    for (const socket of feed.clients) socket.terminate();
  });
  return () => Promise.all([stopBeating(), stopTelling(), stopListening?.()]);
};
