// A phone with its real services, against the real server, through seeded faults.
import { createHash } from 'node:crypto';
import { kill, launch } from './launch';
import { PASSWORD } from './network';
import { phone } from './phone';

// The chance of each fault: per request, and per write to disk.
const REQUEST_FAULTS = { 'dropped request': 0.06, 'lost reply': 0.06, '5xx': 0.04, '5xx after the commit': 0.03, 'login page': 0.02, kill: 0.01 };
const KILL_ON_DISK = 0.004;

export const FAULTS = [...Object.keys(REQUEST_FAULTS), 'expired token', 'time offline'];

const isPassing = ({ code }) => ['offline', 'signed_out', 'failed'].includes(code);

const seeded = (seed) => {
  let drawn = 0;
  return () => createHash('sha256').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
};

const faultyNetwork = (server, night) => async (request) => {
  if (night.offline) throw new Error('offline');
  let chance = night.random();
  const fault = Object.keys(REQUEST_FAULTS).find((name) => (chance -= REQUEST_FAULTS[name]) < 0);
  if (fault && fault !== 'kill') night.count(fault);
  if (fault === 'dropped request') throw new Error(fault);
  if (fault === 'login page') return { status: 200, headers: {}, body: '<html>Welcome</html>' };
  const failed = { status: 500, headers: { 'sims-time': new Date().toISOString() }, body: '{"ok":false,"error":{"code":"failed"}}' };
  if (fault === '5xx') return failed;
  const { run } = global.mockPhone;
  const reply = await server.handle(request);
  if (reply.status === 401) night.count('expired token');
  if (fault === 'kill' && run === global.mockPhone.run) night.kill();
  if (fault === 'lost reply') throw new Error(fault);
  return fault === '5xx after the commit' ? failed : reply;
};

const killSomeWrites = (night) =>
  ['set', 'delete'].map((method) =>
    jest.spyOn(global.mockPhone.disk, method).mockImplementation(function (...given) {
      const result = Map.prototype[method].apply(this, given);
      if (night.random() < KILL_ON_DISK) night.kill();
      return result;
    })
  );

const watch = (app) => {
  const stops = [app.startUploader(), app.watchDrafts()];
  return () => stops.forEach((stop) => stop());
};

/** Turns the faults on until `end` is called. `close` ends the running app, as a swipe would, and `running` gives it, if there is one. */
export const beginNight = (server, officer, seed) => {
  const faults = {};
  const night = { faults, random: seeded(seed), offline: false, count: (fault) => (faults[fault] = (faults[fault] ?? 0) + 1) };
  let app, died, stopWatching;

  const close = () => {
    kill();
    stopWatching?.();
    [app, stopWatching] = [];
  };

  const start = async () => {
    died = new Promise((resolve) => {
      night.kill = () => {
        night.count('kill');
        close();
        resolve();
      };
    });
    app = await Promise.race([launch(), died]);
  };

  const signIn = async () => {
    if (!app.currentAccount()) {
      stopWatching = stopWatching?.();
      night.offline = false;
      const { setServerUrl, enter } = app;
      await setServerUrl(server.url);
      await enter('/auth/sign-in', { email: officer.email, password: PASSWORD });
    }
    stopWatching ??= app && watch(app);
  };

  /** Does something on the phone, starting the app and signing in again as often as it takes. */
  const onPhone = async (action) => {
    for (;;) {
      while (!app) await start();
      const attempt = signIn().then(async () => app && { result: await action(app) });
      const done = await Promise.race([attempt, died]).catch((error) => (isPassing(error) ? null : Promise.reject(error)));
      if (done) return done.result;
    }
  };

  phone.network = faultyNetwork(server, night);
  const spies = killSomeWrites(night);
  // Stands in for the backoff's timers, which would otherwise take up most of the night.
  const hurrying = setInterval(() => night.offline || app?.sendQueued(), 20);

  const end = () => {
    clearInterval(hurrying);
    spies.forEach((spy) => spy.mockRestore());
    stopWatching?.();
    app?.showSession(null);
    kill();
  };
  return Object.assign(night, { onPhone, close, end, running: () => app });
};
