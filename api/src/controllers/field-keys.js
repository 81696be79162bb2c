import { Problem } from '#rules/problem';
import { rows, sql } from '../db/query.js';
import { createRouter } from '../middleware/router.js';
import { Type } from '../models/type.js';
import { removedQuestionsOf } from '../settings/definitions.js';

const router = createRouter();

router.get(
  '/types/:id/keys',
  { summary: 'List the field keys of every version of a type, so that none is reused for another question', roles: ['director'] },
  async ({ actor: { orgId }, params: { id } }) => {
    if (!(await Type.findOne({ where: { id, orgId }, attributes: ['id'] }))) throw new Problem('not_found');
    const found = await rows(
      sql`SELECT DISTINCT jsonb_path_query(after, 'strict $.fields.** ? (@.options.type() == "array").key') AS key
          FROM audit_events WHERE "entityId" = ${id} AND entity = 'type' AND "orgId" = ${orgId} ORDER BY 1`
    );
    return found.map(({ key }) => key);
  }
);

router.get(
  '/removed-questions',
  { summary: 'List the questions that earlier versions of each type asked, so that a rule which names one can be read', roles: ['director'] },
  ({ actor }) => removedQuestionsOf(actor.orgId)
);

export default router;
