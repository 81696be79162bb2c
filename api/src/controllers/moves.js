import { decideMove } from '#rules/cases/move';
import { moveInput } from '#rules/editing/inputs';
import { openStatusesOf, successorOf } from '#rules/editing/moves';
import { quote } from '#rules/forms/values';
import { invalid, Problem } from '#rules/problem';
import { findStatus } from '#rules/workflows/definition';
import { row, rows, sql } from '../db/query.js';
import { createRouter } from '../middleware/router.js';
import { Workflow } from '../models/workflow.js';
import { decisionChanges } from '../services/cases.js';
import { definitionVersion } from '../services/definitions.js';
import { visibleTo } from '../services/visibility.js';

// A request moves this many, so that filing never waits long for the organization's log.
const BATCH = 200;

const router = createRouter();

const findWorkflow = async ({ orgId }, id) => {
  const workflow = await Workflow.findOne({ where: { id, orgId } });
  if (!workflow) throw new Problem('not_found');
  return workflow;
};

// Open cases on an older version of the workflow, and those of a type that has since switched to it.
const leftBehind = (actor, { id, version }) => sql`
  FROM incidents i WHERE ${visibleTo(actor)} AND i."closedAt" IS NULL AND CASE WHEN i."workflowId" = ${id} THEN i."workflowVersion" < ${version}
  ELSE i."typeId" IN (SELECT id FROM types WHERE "orgId" = ${actor.orgId} AND "workflowId" = ${id}) END`;

const workflowOf = ({ orgId }, { workflowId, workflowVersion }) => definitionVersion('workflow', orgId, workflowId, workflowVersion);

const assertMappable = (workflow, statusMap) => {
  const unusable = Object.entries(statusMap).filter(([, status]) => !openStatusesOf(workflow).includes(findStatus(workflow, status)));
  if (unusable.length === 0) return;
  throw invalid(
    Object.fromEntries(unusable.map(([old, status]) => [`statusMap.${old}`, `${quote(status)} is not an open status of this workflow.`]))
  );
};

router.get(
  '/workflows/:id/moves',
  { summary: 'Count, by status, the open cases that could be moved to the newest version of a workflow', roles: ['director'] },
  async ({ actor, params }) => {
    const workflow = await findWorkflow(actor, params.id);
    const groups = await rows(
      sql`SELECT status, "workflowId", "workflowVersion", count(*)::int AS count ${leftBehind(actor, workflow)}
          GROUP BY 1, 2, 3 ORDER BY "workflowVersion" DESC, status`
    );
    const byStatus = new Map();
    for (const group of groups) {
      const { status, count } = group;
      if (byStatus.has(status)) byStatus.get(status).count += count;
      else byStatus.set(status, { status, count, suggested: successorOf(status, await workflowOf(actor, group), workflow) });
    }
    return { version: workflow.version, statuses: [...byStatus.values()] };
  }
);

router.post(
  '/workflows/:id/moves',
  {
    summary: `Move up to ${BATCH} open cases to the newest version of a workflow. Repeat, with a new id, while any are remaining`,
    roles: ['director'],
    records: 'incident',
    body: moveInput,
  },
  async ({ actor, params, body: { version, statusMap }, now, write }) => {
    const chosen = sql`${leftBehind(actor, { id: params.id, version })} AND i.status = ANY (${Object.keys(statusMap)})`;
    const { events } = await write(async () => {
      const workflow = await findWorkflow(actor, params.id);
      if (workflow.version !== version) throw new Problem('conflict', `The newest version is now ${workflow.version}.`, { current: workflow });
      assertMappable(workflow, statusMap);
      const changes = [];
      for (const incident of await rows(sql`SELECT i.* ${chosen} ORDER BY i.number LIMIT ${BATCH}`)) {
        const file = { incident, workflow: await workflowOf(actor, incident) };
        changes.push(...decisionChanges(decideMove(file, actor, { workflow, statusMap }, now)).changes);
      }
      return changes;
    });
    return { moved: events.length, ...(await row(sql`SELECT count(*)::int AS remaining ${chosen}`)) };
  }
);

export default router;
