// What a case bundle holds, for the writer and the verifier alike. docs/case-bundle.md describes it.
import { hash } from 'node:crypto';
import { z } from 'zod';
import { MAX_MEDIA, mediaFileName } from '#rules/media';

const MB = 1024 * 1024;

export const FORMAT = 'sims case bundle 1';

export const FILES = {
  manifest: 'manifest.json',
  signature: 'manifest.sig',
  checkpoint: 'checkpoint.txt',
  events: 'events.jsonl',
  proofs: 'proofs.json',
  pdf: 'case.pdf',
  readme: 'README.txt',
};

export const LIMITS = { entries: 10 * MAX_MEDIA, manifestBytes: 4 * MB, fileBytes: 400 * MB, unpackedBytes: 64 * MB, ratio: 100 };

/** What can have happened to a log that whoever relies on it should know. */
export const BREAKS = { resume: 'was resumed after a break in its history', restore: 'was restored from a backup' };

export const sha256Of = (bytes) => hash('sha256', bytes, 'hex');

/** The text that is signed. Its first line is no log's name, so it cannot pass for a checkpoint. */
export const signedTextOf = (manifestBytes) => `${FORMAT}\n${sha256Of(manifestBytes)}\n`;

export const manifestShape = z.object({
  format: z.literal(FORMAT),
  key: z.string(),
  organization: z.object({ id: z.guid(), name: z.string() }),
  incident: z.object({ id: z.guid(), number: z.int() }),
  exportedAt: z.iso.datetime(),
  breaks: z.array(z.object({ seq: z.int(), at: z.iso.datetime(), action: z.enum(Object.keys(BREAKS)) })),
  files: z
    .array(z.object({ path: z.string(), size: z.int().min(0).max(LIMITS.fileBytes), sha256: z.string().regex(/^[0-9a-f]{64}$/) }))
    .max(LIMITS.entries),
});

/** The rows of an entity as some events leave them, in the order in which they joined the record, each with that time as `recordedAt`. */
export const foldRows = (events, entity) => {
  const rows = new Map();
  for (const event of events)
    if (event.entity === entity) rows.set(event.entityId, { recordedAt: event.at, ...rows.get(event.entityId), ...event.after });
  return [...rows.values()];
};

/** A case's media, each with either its `path` in the bundle or the reason for which it is `withheld`: sealed, absent or lost. */
export const mediaOf = (events) => {
  const items = foldRows(events, 'media');
  // A second copy of a sealed photo is the same photo.
  const sealed = new Set(items.filter(({ sealedAt }) => sealedAt).map(({ sha256 }) => sha256));
  const lost = new Set(events.filter(({ entity, action }) => entity === 'record' && action === 'damage').map(({ after }) => after.sha256));
  return items.map((item) => {
    const withheld = (sealed.has(item.sha256) && 'sealed') || (item.uploadState !== 'uploaded' && 'absent') || (lost.has(item.sha256) && 'lost');
    return withheld ? { ...item, withheld } : { ...item, path: `media/${mediaFileName(item)}` };
  });
};

/** The first version of a case that some events pass over, or undefined. Each step of a case raises its version by one. */
export const skippedVersion = (events, breaks) => {
  // A log that was resumed may have lost steps, and says so.
  if (breaks.some(({ action }) => action === 'resume')) return undefined;
  const steps = events.filter(({ entity }) => entity === 'incident');
  const index = steps.findIndex(({ after }, place) => after.version !== place + 1);
  return index < 0 ? undefined : index + 1;
};
