import { rows, sql } from '../db/query.js';
import { createRouter, PUBLIC } from '../middleware/router.js';

const router = createRouter();

router.get('/healthz', { summary: 'Answer once the database does', roles: PUBLIC }, async () => {
  await rows(sql`SELECT 1`);
  return { name: 'sims' };
});

export default router;
