import { createRouter } from '../middleware/router.js';
import { readInOrganization } from '../models/in-organization.js';
import { fieldKeysEverUsed, Type } from '../models/type.js';
import { removedQuestionsOf } from '../settings/definitions.js';

const router = createRouter();

router.get(
  '/types/:id/keys',
  { summary: 'List the field keys of every version of a type, so that none is reused for another question', roles: ['director'] },
  async ({ actor, params }) => fieldKeysEverUsed(await readInOrganization(Type, actor, params.id))
);

router.get(
  '/removed-questions',
  { summary: 'List the questions that earlier versions of each type asked, so that a rule which names one can be read', roles: ['director'] },
  ({ actor }) => removedQuestionsOf(actor.orgId)
);

export default router;
