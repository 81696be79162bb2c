import { CASE_ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { countNewEvents } from '../inbox/count.js';

const router = createRouter();

router.get('/inbox', { summary: 'Count the new events from other platforms, up to 1,000', roles: CASE_ROLES }, async ({ actor }) => ({
  new: await countNewEvents(actor),
}));

export default router;
