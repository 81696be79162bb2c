// A bad night for one phone: its real outbox and uploader, against the real server, through seeded faults.
import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { kill, launch } from './launch';
import { PASSWORD, reportNetwork } from './network';
import { phone, writeTemporary } from './phone';
import { photoBytes } from './photo';

// The chance of each fault: per request, per write to disk, and per report.
const REQUEST_FAULTS = { 'dropped request': 0.06, 'lost reply': 0.06, '5xx': 0.04, '5xx after the commit': 0.03, 'login page': 0.02, kill: 0.01 };
const KILL_ON_DISK = 0.004;
const NETWORK_CHANGE = 0.15;
const BACKLOG = 10;

const FAULTS = [...Object.keys(REQUEST_FAULTS), 'expired token', 'time offline'];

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

const keepPhotos = async (app, scope, photos) => {
  for (const { bytes, ...item } of photos) await app.keepFile(scope, item, writeTemporary(bytes, 'jpg'));
};

// As the report form does: the files first, then the report. Whatever a kill interrupts is done again with the same ids.
const fileReport = async (app, org, report) => {
  if (!report.hasFiles) {
    await (report.keeping ??= keepPhotos(app, app.currentAccount().storage.scope, report.photos));
    await app.addUploads(report.id, report.content.media, app.JOINS.announced);
    report.hasFiles = true;
  }
  await app.submitReport(report.id, report.content, org.type);
};

const newReport = (org, index, random) => {
  const photos = Array.from({ length: Math.floor(random() * 3) }, (_, place) => {
    const bytes = photoBytes(index * 3 + place);
    return { bytes, id: randomUUID(), kind: 'photo', sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
  });
  return { id: randomUUID(), photos, content: org.report({ title: `Report ${index + 1}`, media: photos.map(({ bytes, ...item }) => item) }) };
};

/**
 * Files at least `count` reports, and goes on until every kind of fault has struck. Then it waits, with the faults still on, until the
 * phone holds nothing. Returns the `reports`, and the `faults` by kind.
 */
export const runNight = async (server, org, officer, { count, seed }) => {
  const faults = {};
  const night = { random: seeded(seed), offline: false, count: (fault) => (faults[fault] = (faults[fault] ?? 0) + 1) };
  let app, died, stopUploader;

  const start = async () => {
    died = new Promise((resolve) => {
      night.kill = () => {
        night.count('kill');
        kill();
        stopUploader?.();
        [app, stopUploader] = [];
        resolve();
      };
    });
    app = await Promise.race([launch(), died]);
  };

  const signIn = async () => {
    if (!app.currentAccount()) {
      stopUploader = stopUploader?.();
      night.offline = false;
      const { setServerUrl, enter } = app;
      await setServerUrl(server.url);
      await enter('/auth/sign-in', { email: officer.email, password: PASSWORD });
    }
    stopUploader ??= app?.startUploader();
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
  const reports = [];
  try {
    while (reports.length < count || FAULTS.some((fault) => !faults[fault])) {
      if (night.random() < NETWORK_CHANGE) {
        night.offline = !night.offline;
        if (night.offline) night.count('time offline');
        reportNetwork(!night.offline);
      }
      reports.push(newReport(org, reports.length, night.random));
      await onPhone((running) => fileReport(running, org, reports.at(-1)));
      // Filing keeps pace with sending, so that faults strike both. Beyond the count, only a token's expiry is usually still to come.
      do await pause(reports.length < count ? 5 : 150);
      while (!night.offline && app?.outboxStore.get().length > BACKLOG);
    }
    night.offline = false;
    const unsent = async ({ syncNow, currentAccount }) => {
      syncNow();
      await pause(200);
      const { storage } = currentAccount() ?? {};
      return storage ? [...(await storage.entries('outbox/')), ...(await storage.entries('uploads/'))].map(([, item]) => item) : [{}];
    };
    for (let left = [{}]; left.some(({ problem, failure }) => !problem && !failure?.final);) left = await onPhone(unsent);
  } finally {
    clearInterval(hurrying);
    spies.forEach((spy) => spy.mockRestore());
    stopUploader?.();
    app?.showSession(null);
    kill();
  }
  return { reports, faults };
};
