// How alerts reach this device. A push vendor would replace `registerDevice` and `onAlert`, and nothing else.
import { BEAT_MS, FEED_PATH, SIGNED_OUT_CODE } from '#rules/alerts';
import { Problem } from '#rules/problem';
import { withToken } from '../session/api';
import { reachableState } from '../session/http';
import { newId } from '../device/ids';
import { createSignal, sharedAtom } from '../state';
import { onChanceToSync } from '../sync/triggers';

const FIRST_PAUSE = 500;
const LONGEST_PAUSE = 15_000;
const ANSWER_MS = 10_000;
const SILENCE_MS = 2.5 * BEAT_MS;

const arrivals = createSignal();
const acknowledgements = createSignal();
const changes = createSignal();
const beats = createSignal();
const reconnectRequests = createSignal();

/** `state` is 'connecting', 'connected' or 'offline'. `byEmail` says whether the server also e-mails alerts, once it has said. */
export const feedState = sharedAtom({ key: 'feed', default: { state: 'connecting' } });

/** Calls the listener with each list of alerts that arrives, oldest first. */
export const onAlert = arrivals.subscribe;

/** Calls the listener with an alert's id, when this member acknowledges it anywhere or a colleague does so for a report of theirs. */
export const onAcknowledged = acknowledgements.subscribe;

/** Calls the listener when something that this member may see has changed, with whether the organization's settings are among it. */
export const onChanged = changes.subscribe;

/** Calls the listener each time the server shows that the connection is alive. */
export const onBeat = beats.subscribe;

/** Gives up the present connection for dead, and makes another. */
export const reconnect = reconnectRequests.emit;

/** The local version of the feed: a test alert that needs no server. */
export const emitTestAlert = () => arrivals.emit([{ id: newId(), cause: 'test', local: true }]);

// One connection. It rejects when it ends: with a 401 if its token was refused, and so is worth a refresh.
const listenOnSocket = (serverUrl, greeting, signal, onReady) =>
  new Promise((_resolve, reject) => {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + FEED_PATH);
    let silence;
    let admitted = false;
    const end = ({ code } = {}) => {
      clearTimeout(silence);
      signal.removeEventListener('abort', end);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      reject(new Problem(code === SIGNED_OUT_CODE && !admitted ? 'signed_out' : 'offline'));
    };
    silence = setTimeout(end, ANSWER_MS);
    signal.addEventListener('abort', end);
    socket.onclose = end;
    socket.onopen = () => socket.send(JSON.stringify(greeting));
    socket.onmessage = ({ data }) => {
      clearTimeout(silence);
      silence = setTimeout(end, SILENCE_MS);
      const { type, alerts, alertId, byEmail, settings } = JSON.parse(data);
      admitted ||= type === 'ready';
      if (type === 'ready') onReady(byEmail);
      if (type === 'alerts') arrivals.emit(alerts);
      if (type === 'acknowledged') acknowledgements.emit(alertId);
      if (type === 'beat') beats.emit();
      if (type === 'changed') changes.emit(settings);
    };
  });

/** Keeps the signed-in member connected, resuming after the alert that `lastAlertId()` resolves to. Returns the way to stop. */
export const registerDevice = (lastAlertId) => {
  let attempt, timer;
  let pause = FIRST_PAUSE;
  let mayHaveMissed = true;

  const ready = (byEmail) => {
    pause = FIRST_PAUSE;
    feedState.set({ state: 'connected', byEmail });
    // Nothing says what changed while there was no connection.
    if (mayHaveMissed) changes.emit(true);
    mayHaveMissed = false;
  };

  const disconnect = () => {
    clearTimeout(timer);
    attempt?.abort();
  };

  const replace = async () => {
    disconnect();
    const { signal } = (attempt = new AbortController());
    await withToken(async (_bearer, { serverUrl, accessToken: token }) => {
      const after = await lastAlertId();
      if (!signal.aborted) await listenOnSocket(serverUrl, { token, after }, signal, ready);
    }).catch(() => {});
    if (signal.aborted) return;
    mayHaveMissed = true;
    feedState.set((feed) => ({ ...feed, state: 'offline' }));
    // Spread out, so that a server that restarts is not met by every device at once.
    timer = setTimeout(connect, pause * (0.5 + Math.random() / 2));
    pause = Math.min(pause * 2, LONGEST_PAUSE);
  };

  const connect = () => {
    mayHaveMissed = true;
    replace();
  };

  const startOver = () => {
    pause = FIRST_PAUSE;
    feedState.set({ state: 'connecting' });
    connect();
  };

  startOver();
  // A socket that slept or changed network may look open and be dead, so it is replaced. Nothing is lost by that.
  // After a failed request the screens are not loaded again for that, or one route that a proxy blocks would set off a loop.
  const stops = [reconnectRequests.subscribe(startOver), onChanceToSync(connect), reachableState.subscribe((reachable) => reachable || replace())];
  return () => {
    stops.forEach((stop) => stop());
    disconnect();
  };
};
