// Hashes each uploaded file and holds it against the hash that the log gave it.
import path from 'node:path';
import { dataPath } from '../../config.js';
import { row, sql } from '../../db/query.js';
import { tableOfEntity } from '../../db/tables.js';
import { hashFile } from '../../utils/hash.js';
import { replayTable } from '../replay.js';

const FOLDER = dataPath('media');

const hashOfStored = async (storageKey, onChunk) => {
  const file = path.join(FOLDER, storageKey);
  if (!file.startsWith(FOLDER + path.sep)) return null;
  try {
    return await hashFile(file, { onChunk });
  } catch (error) {
    if (['ENOENT', 'ENOTDIR', 'EISDIR', 'ENAMETOOLONG'].includes(error.code)) return null;
    throw error;
  }
};

const isOnRecord = (orgId, id, found) =>
  row(sql`SELECT 1 FROM audit_events WHERE "entityId" = ${id} AND "orgId" = ${orgId} AND entity = 'record' AND action = 'damage'
          AND after ->> 'found' IS NOT DISTINCT FROM ${found}`);

/** Adds to `findings` each file that is missing or changed, unless `resume` has recorded just that. Returns how many were hashed. */
export const checkMedia = async (orgId, findings, advance) => {
  let files = 0;
  for await (const replayed of replayTable(tableOfEntity('media'), orgId)) {
    for (const { id, folded } of replayed) {
      const { uploadState, storageKey, sha256, incidentId } = folded;
      if (uploadState !== 'uploaded') continue;
      const found = await hashOfStored(String(storageKey), () => advance(0));
      if (found !== sha256 && !(await isOnRecord(orgId, id, found))) {
        const message = `The file media/${storageKey} (media item ${id}) ${found ? 'is not the one that was uploaded' : 'is missing'}.`;
        findings.add({ kind: 'file', id, incidentId, sha256, found, message });
      }
      files += 1;
      await advance(1);
    }
  }
  return files;
};
