// A bad night for one phone, which files report after report.
import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { reportNetwork } from './network';
import { beginNight, FAULTS } from './night';
import { writeTemporary } from './phone';
import { photoBytes } from './photo';

const NETWORK_CHANGE = 0.15;
const BACKLOG = 10;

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
  const night = beginNight(server, officer, seed);
  const reports = [];
  try {
    while (reports.length < count || FAULTS.some((fault) => !night.faults[fault])) {
      if (night.random() < NETWORK_CHANGE) {
        night.offline = !night.offline;
        if (night.offline) night.count('time offline');
        reportNetwork(!night.offline);
      }
      reports.push(newReport(org, reports.length, night.random));
      await night.onPhone((running) => fileReport(running, org, reports.at(-1)));
      // Filing keeps pace with sending, so that faults strike both. Beyond the count, only a token's expiry is usually still to come.
      do await pause(reports.length < count ? 5 : 150);
      while (!night.offline && night.running()?.outboxState.get().length > BACKLOG);
    }
    night.offline = false;
    const unsent = async ({ syncNow, currentAccount }) => {
      syncNow();
      await pause(200);
      const { storage } = currentAccount() ?? {};
      return storage ? [...(await storage.entries('outbox/')), ...(await storage.entries('uploads/'))].map(([, item]) => item) : [{}];
    };
    for (let left = [{}]; left.some(({ problem, failure }) => !problem && !failure?.final);) left = await night.onPhone(unsent);
  } finally {
    night.end();
  }
  return { reports, faults: night.faults };
};
