import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '#rules/problem';
import { pingDatabase } from '../db/catalog.js';
import { createRouter, PUBLIC } from '../middleware/router.js';

const PATIENCE_MS = 5000;

const router = createRouter();

// A frozen database keeps its connections open and says nothing, so only waiting tells it from a sound one.
router.get('/healthz', { summary: 'Say whether the database answers within five seconds', roles: PUBLIC }, async () => {
  const answered = await Promise.race([pingDatabase(), sleep(PATIENCE_MS, null, { ref: false })]);
  if (!answered) throw new Problem('unavailable', 'The database does not answer.');
  return { name: 'sims' };
});

export default router;
