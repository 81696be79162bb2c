// What a case bundle holds, for the writer and the verifier alike. docs/case-bundle.md describes it.
import { hash } from 'node:crypto';
import { z } from 'zod';
import { MAX_MEDIA, mediaFileName } from '#rules/media/media';
import { applyEvent, foldRows, isAccountedFor, mismatchOf } from '#rules/record/fold';

const MB = 1024 * 1024;

export const FORMAT = 'sims case bundle 2';

// Format 1 differs only in what it lacks: parts of fields in its events, and `kept` in its breaks.
const READABLE = ['sims case bundle 1', FORMAT];

export const FILES = {
  manifest: 'manifest.json',
  signature: 'manifest.sig',
  checkpoint: 'checkpoint.txt',
  events: 'events.jsonl',
  proofs: 'proofs.json',
  pdf: 'case.pdf',
  readme: 'README.txt',
};

export const LIMITS = {
  entries: 10 * MAX_MEDIA,
  manifestBytes: 4 * MB,
  fileBytes: 400 * MB,
  eventBytes: 100 * MB,
  unpackedBytes: 64 * MB,
  ratio: 100,
};

/** What can have happened to a log that whoever relies on it should know. */
export const BREAKS = { resume: 'was resumed after a break in its history', restore: 'was restored from a backup' };

export const sha256Of = (bytes) => hash('sha256', bytes, 'hex');

/** The text that is signed. Its first line is no log's name, so it cannot pass for a checkpoint. */
export const signedTextOf = (manifestBytes, format = FORMAT) => `${format}\n${sha256Of(manifestBytes)}\n`;

export const manifestShape = z.object({
  format: z.enum(READABLE),
  key: z.string(),
  organization: z.object({ id: z.guid(), name: z.string() }),
  incident: z.object({ id: z.guid(), number: z.int() }),
  exportedAt: z.iso.datetime(),
  breaks: z.array(z.object({ seq: z.int(), at: z.iso.datetime(), action: z.enum(Object.keys(BREAKS)), kept: z.int().default(0) })),
  files: z
    .array(z.object({ path: z.string(), size: z.int().min(0).max(LIMITS.fileBytes), sha256: z.string().regex(/^[0-9a-f]{64}$/) }))
    .max(LIMITS.entries),
});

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

/** Each of some events that does not follow from the earlier ones, as `{ event, isAccountedFor }`. */
export const mismatchesAmong = (events, breaks) => {
  const entries = [...events.filter(({ entity }) => entity === 'record'), ...breaks.map((entry) => ({ ...entry, after: entry }))];
  // A bundle has only some of a definition's versions, and only some events of a row that has moved between cases.
  const isPartial = ({ action, before }) => action === 'publish' || before?.incidentId !== undefined;
  const partial = new Set(events.filter(isPartial).map(({ entityId }) => entityId));
  const rows = new Map();
  const found = [];
  for (const event of events.filter(({ entity, entityId }) => entity !== 'record' && !partial.has(entityId))) {
    const key = `${event.entity} ${event.entityId}`;
    if (mismatchOf(rows.get(key), event)) found.push({ event, isAccountedFor: isAccountedFor(event, entries) });
    rows.set(key, applyEvent(rows.get(key), event));
  }
  return found;
};
