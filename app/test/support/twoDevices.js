// One officer works on the same drafts from two devices, each with a network of its own. They take turns: a change of device stops
// the running app wherever it is. Every word and photo has a mark of its own, by which it is looked for afterwards.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { contentOf, contentAt, withPart } from '#rules/drafts';
import { reportNetwork } from './network';
import { beginNight } from './night';
import { keptFiles, phone, writeTemporary } from './phone';
import { photoBytes } from './photo';

const CHANCES = { switch: 0.25, network: 0.15, sync: 0.5 };
const WEIGHTS = { type: 5, addPerson: 2, attach: 4, escalate: 1, detach: 1, deleteDraft: 1, submit: 2 };
const OPEN_DRAFTS = 2;
const LAST_TURNS = 4;
const LAST_ROUNDS = 200;
const MARKS = /word\d+x|[0-9a-f]{64}/g;

const stores = () => [global.mockPhone.disk, global.mockPhone.keychain, phone.files];
const savedIn = (folder) => [...global.mockPhone.disk].filter(([key]) => key.includes(`/${folder}/`)).map(([, json]) => JSON.parse(json));

const putOnPhone = (saved) =>
  stores().forEach((store, index) => {
    store.clear();
    for (const entry of saved[index] ?? []) Map.prototype.set.call(store, ...entry);
  });

const openDraftsOf = (app) => [...app.draftsState.get().values()].filter(({ id, content }) => content && !app.isQueued(id));

/** What the officer can do to the draft on screen. `log` notes what they have entered, and what they have seen and discarded. */
const actionsOf = (org, log, random) => {
  let made = 0;
  const enter = async (app, draft, edit) => {
    const mark = `word${++made}x`;
    await app.saveDraft(draft, { content: edit(mark) });
    log.entered.push({ id: draft.id, mark });
  };
  return {
    type: (app, draft) => {
      const path = random() < 0.5 ? 'location' : 'answers.details';
      return enter(app, draft, (mark) => withPart(draft.content, path, `${contentAt(draft.content, path) ?? ''} ${mark}`));
    },
    addPerson: (app, draft) => enter(app, draft, (name) => ({ ...draft.content, persons: [...draft.content.persons, { name, role: 'victim' }] })),
    escalate: (app, draft) => app.saveDraft(draft, { content: { ...draft.content, severity: 'critical' } }),
    attach: async (app, draft) => {
      app.markAttaching(draft.id, true);
      const item = await app.takeIn({ kind: 'photo', file: writeTemporary(photoBytes(++made), 'jpg') });
      await app.attachToDraft(draft, item);
      app.markAttaching(draft.id, false);
      log.entered.push({ id: draft.id, mark: item.sha256, file: item.id });
    },
    detach: async (app, draft) => {
      const [item] = draft.content.media;
      if (!item) return;
      log.discarded.add(item.sha256);
      await app.removeFromDraft(draft, item);
    },
    deleteDraft: (app, draft) => {
      for (const mark of JSON.stringify([draft.content, draft.clashes]).match(MARKS) ?? []) log.discarded.add(mark);
      return app.deleteDraft(draft);
    },
    submit: async (app, draft) => {
      if (draft.clashes?.length) {
        const both = (content, { path, value }) => withPart(content, path, [...new Set(`${contentAt(content, path)} ${value}`.split(' '))].join(' '));
        return app.saveDraft(draft, { content: draft.clashes.reduce(both, draft.content), clashes: [] });
      }
      if (draft.filedAs) await app.addDraftToCase(draft, org.type, { incident: await org.director.get(`/incidents/${draft.id}`) });
      else await app.submitDraft(draft, org.type);
      if (draft.content.severity === 'critical' && !draft.filedAs) log.critical.set(draft.id, log.device);
    },
  };
};

/** Takes at least `steps` seeded steps, then finishes every draft on both devices, with the faults still on. Returns its log. */
export const runTwoDevices = async (server, org, officer, { steps, seed }) => {
  putOnPhone([]);
  const night = beginNight(server, officer, `two ${seed}`);
  const { random } = night;
  const log = { device: 0, entered: [], discarded: new Set(), critical: new Map(), unwarned: [], filesLeft: [], done: {} };
  const actions = actionsOf(org, log, random);
  const choices = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));
  const pick = (list) => list[Math.floor(random() * list.length)];
  let other = { saved: [], offline: false };

  const checkWarnings = async () => {
    const warned = savedIn('outbox').filter(({ urgent }) => urgent);
    const silent = [...log.critical].filter(([id, device]) => device === log.device && !warned.some((write) => write.id === id));
    const alerts = await org.director.get('/alerts', { limit: 200 });
    log.unwarned.push(...silent.filter(([id]) => !alerts.some(({ incidentId }) => incidentId === id)));
  };

  const switchDevice = async () => {
    night.close();
    await checkWarnings();
    const leaving = { saved: stores().map((store) => [...store]), offline: night.offline };
    putOnPhone(other.saved);
    night.offline = other.offline;
    reportNetwork(!night.offline);
    other = leaving;
    log.device = 1 - log.device;
  };

  const onDrafts = (action) => night.onPhone((app) => app.openDrafts().then(() => app.draftsState.get() && action(app)));

  const sync = async (app) => {
    app.syncNow();
    await Promise.all([app.sendQueued(), app.syncDrafts(), pause(40)]);
  };

  const step = async (app) => {
    const drafts = openDraftsOf(app);
    const blank = { id: randomUUID(), content: contentOf(org.report({ typeVersion: 1, severity: 'medium' })) };
    if (drafts.length < OPEN_DRAFTS && random() < 0.5) return actions.type(app, blank);
    const name = pick(choices);
    if (drafts.length === 0) return;
    await actions[name](app, pick(drafts));
    log.done[name] = true;
  };

  // The app asks what to do with a file that the other device removed and this one submitted.
  const finish = async (app) => {
    await sync(app);
    for (const { id } of openDraftsOf(app)) if (app.findDraft(id)?.content) await actions.submit(app, app.findDraft(id));
    for (const upload of app.uploadsState.get()) {
      if (log.discarded.has(upload.sha256)) await app.dropUpload(app.currentAccount().storage, upload);
    }
    await sync(app);
  };
  const unfinished = () => ['draft', 'outbox', 'uploads'].flatMap(savedIn);

  try {
    for (let taken = 0; taken < steps || Object.keys(WEIGHTS).some((name) => !log.done[name]); taken++) {
      if (random() < CHANCES.switch) await switchDevice();
      if (random() < CHANCES.network) reportNetwork(!(night.offline = !night.offline));
      await onDrafts(step);
      if (random() < CHANCES.sync) await onDrafts(sync);
    }
    for (let turn = 0; turn < LAST_TURNS; turn++) {
      reportNetwork(!(night.offline = false));
      let rounds = 0;
      do await onDrafts(finish);
      while (unfinished().length > 0 && ++rounds < LAST_ROUNDS);
      expect(unfinished()).toEqual([]);
      const wanted = log.entered.filter(({ mark, file }) => file && !log.discarded.has(mark));
      log.filesLeft.push(...keptFiles().filter((path) => wanted.some(({ file }) => path.includes(file))));
      await switchDevice();
    }
  } finally {
    night.end();
  }
  return log;
};
