// Clears what a crash left of an upload or of a deleted draft.
import { MINUTE } from '#rules/time/clock';
import { isEmbedded } from '../db/sequelize.js';
import { sweepDraftMedia, sweepIncoming } from '../evidence/storage.js';
import { repeat } from '../utils/repeat.js';

// The server drops a silent connection well before this, so no process can still be receiving such a file.
const ABANDONED_MS = 10 * MINUTE;
const READINGS_KEPT = 3;

const sweep = async (silentSince) => {
  await sweepIncoming(silentSince);
  await sweepDraftMedia();
};

export const start = async () => {
  // No other process shares an embedded install, so whatever is older than this one is abandoned.
  await sweep(isEmbedded ? performance.timeOrigin : Date.now() - ABANDONED_MS);

  // Files bear the clock's time. Going by its lowest reading of the last few sweeps, a step forward makes no upload look abandoned.
  let readings = [Date.now()];
  return repeat('evidence', MINUTE, () => {
    readings = [...readings.slice(-READINGS_KEPT), Date.now()];
    return sweep(Math.min(...readings) - ABANDONED_MS);
  });
};
