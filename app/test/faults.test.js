// bench/sync-faults.js runs this same test with 1,000 reports, and reads its tally from FAULT_TALLY.
import fs from 'node:fs';
import { runNight } from './support/faults';
import { createOrganization } from './support/network';
import { keptFiles } from './support/phone';
import { startRealServer } from './support/realServer';
import { runTwoDevices } from './support/twoDevices';

const count = Number(process.env.FAULT_REPORTS ?? 150);
const steps = Number(process.env.FAULT_STEPS ?? 250);
const seed = process.env.FAULT_SEED ?? '1';

let server;

beforeAll(async () => {
  server = await startRealServer({ ACCESS_TOKEN_SECONDS: '3' });
}, 180_000);

afterAll(() => server.stop());

const everyIncident = async (director, cursor) => {
  const { data, next } = await director.page('/incidents', { limit: 200, ...(cursor && { cursor }) });
  return [...(next ? await everyIncident(director, next) : []), ...data.reverse()];
};

test(
  'through dropped requests, lost replies, 5xx, expired tokens and kills, each report is stored once, in order, with its photos',
  async () => {
    const org = await createOrganization(server);
    const { reports, faults } = await runNight(server, org, await org.invite('officer'), { count, seed });

    const stored = await everyIncident(org.director);
    const tally = { lost: 0, repeated: Math.max(stored.length - reports.length, 0), outOfOrder: 0, photosMissing: 0, filesLeft: keptFiles().length };
    for (const [index, { id, photos }] of reports.entries()) {
      const incident = stored.find((row) => row.id === id);
      tally.lost += !incident;
      tally.outOfOrder += incident?.number !== index + 1;
      const [events, media] = incident
        ? [await org.director.get(`/incidents/${id}/audit`), await org.director.get(`/incidents/${id}/media`)]
        : [[], []];
      tally.repeated += events.filter(({ entity }) => entity !== 'media').length > 1 || media.length > photos.length;
      tally.photosMissing += photos.filter(({ sha256 }) => !media.some((item) => item.sha256 === sha256 && item.uploadState === 'uploaded')).length;
    }

    const photos = reports.flatMap((report) => report.photos).length;
    if (process.env.FAULT_TALLY) fs.writeFileSync(process.env.FAULT_TALLY, JSON.stringify({ reports: reports.length, photos, faults, ...tally }));
    expect(tally).toEqual({ lost: 0, repeated: 0, outOfOrder: 0, photosMissing: 0, filesLeft: 0 });
  },
  180_000 + count * 2000
);

test(
  'whatever one officer enters on two devices reaches its case unless they discard it, and a critical report alerts or says that it has not',
  async () => {
    const org = await createOrganization(server);
    const { entered, discarded, critical, unwarned, filesLeft, done } = await runTwoDevices(server, org, await org.invite('officer'), {
      steps,
      seed,
    });

    const cases = new Map();
    for (const { id } of await everyIncident(org.director)) {
      const [incident, notes, media] = await Promise.all(['', '/notes', '/media'].map((part) => org.director.get(`/incidents/${id}${part}`)));
      cases.set(id, { incident, media, held: JSON.stringify([incident, notes, media.filter(({ uploadState }) => uploadState === 'uploaded')]) });
    }
    const awaited = [...cases.values()].flatMap(({ media }) => media).filter(({ uploadState }) => uploadState !== 'uploaded');
    expect({
      lost: entered.filter(({ id, mark }) => !discarded.has(mark) && !cases.get(id)?.held.includes(mark)),
      neverUploaded: awaited.filter(({ sha256 }) => !discarded.has(sha256)),
      notCritical: [...critical.keys()].filter((id) => cases.get(id)?.incident.severity !== 'critical'),
      unwarned,
      filesLeft,
    }).toEqual({ lost: [], neverUploaded: [], notCritical: [], unwarned: [], filesLeft: [] });
    expect(Object.keys(done).sort()).toEqual(['addPerson', 'attach', 'deleteDraft', 'detach', 'escalate', 'submit', 'type']);
  },
  300_000 + steps * 2000
);
