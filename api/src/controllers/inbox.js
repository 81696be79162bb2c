import { INBOX_ROLES } from '#rules/access/inbox';
import { createRouter } from '../middleware/router.js';
import { countNewExternalEvents } from '../models/external-event.js';

const router = createRouter();

router.get('/inbox', { summary: 'Count the new events from other platforms, up to 1,000', roles: INBOX_ROLES }, async ({ actor }) => ({
  new: await countNewExternalEvents(actor),
}));

export default router;
