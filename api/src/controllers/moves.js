import { decideMove } from '#rules/cases/move';
import { moveInput } from '#rules/editing/inputs';
import { isStrandedIn, openStatusesOf, successorOf, summarizeMove } from '#rules/editing/moves';
import { quote } from '#rules/forms/values';
import { invalid, Problem } from '#rules/problem';
import { deadEndsOf } from '#rules/workflows/dead-ends';
import { findStatus } from '#rules/workflows/definition';
import { row, rows, sql } from '../db/query.js';
import { createRouter } from '../middleware/router.js';
import { loggedRow } from '../record/as-logged.js';
import { decisionChanges } from '../cases/cases.js';
import { definitionVersion } from '../settings/definitions.js';
import { visibleTo } from '../cases/visibility.js';

// A request moves this many, so that filing never waits long for the organization's log.
const BATCH = 200;

const router = createRouter();

// From the log, since its version and statuses go on into the cases.
const findWorkflow = async ({ orgId }, id) => {
  const workflow = await loggedRow('workflow', orgId, id);
  if (!workflow) throw new Problem('not_found');
  return workflow;
};

// Open cases on an older version of the workflow, and those of a type that has since switched to it.
const leftBehind = (actor, { id, version }) => sql`
  FROM incidents i WHERE ${visibleTo(actor)} AND i."closedAt" IS NULL AND CASE WHEN i."workflowId" = ${id} THEN i."workflowVersion" < ${version}
  ELSE i."typeId" IN (SELECT id FROM types WHERE "orgId" = ${actor.orgId} AND "workflowId" = ${id}) END`;

const workflowOf = ({ orgId }, { workflowId, workflowVersion }) => definitionVersion('workflow', orgId, workflowId, workflowVersion);

// The cases of a group have one status, one form and one workflow, so a move does the same to them all.
const GROUP = sql`concat_ws(' ', i."typeId", i."typeVersion", i.status)`;

const groupsLeftBehind = async (actor, workflow) => {
  const groups = await rows(
    sql`SELECT status, "typeId", "typeVersion", "workflowId", "workflowVersion", ${GROUP} AS name, count(*)::int AS count
        ${leftBehind(actor, workflow)} GROUP BY 1, 2, 3, 4, 5 ORDER BY "workflowVersion" DESC, status`
  );
  for (const group of groups) {
    group.suggested = successorOf(group.status, await workflowOf(actor, group), workflow);
    group.deadEnds = deadEndsOf(workflow, await definitionVersion('type', actor.orgId, group.typeId, group.typeVersion));
  }
  return groups;
};

const casesToMove = async (actor, workflow, { statusMap, skipStranded }) => {
  const groups = skipStranded ? await groupsLeftBehind(actor, workflow) : [];
  const skipped = groups.filter((group) => isStrandedIn(group, workflow, statusMap)).map(({ name }) => name);
  return sql`${leftBehind(actor, workflow)} AND i.status = ANY (${Object.keys(statusMap)}) AND ${GROUP} <> ALL (${skipped}::text[])`;
};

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
    return { version: workflow.version, statuses: summarizeMove(await groupsLeftBehind(actor, workflow)) };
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
  async ({ actor, params, body, now, write }) => {
    const { version, statusMap } = body;
    const { events } = await write(async () => {
      const workflow = await findWorkflow(actor, params.id);
      if (workflow.version !== version) throw new Problem('conflict', `The newest version is now ${workflow.version}.`, { current: workflow });
      assertMappable(workflow, statusMap);
      const chosen = await casesToMove(actor, workflow, body);
      const changes = [];
      for (const incident of await rows(sql`SELECT i.* ${chosen} ORDER BY i.number LIMIT ${BATCH}`)) {
        const caseContext = { incident, workflow: await workflowOf(actor, incident) };
        changes.push(...decisionChanges(decideMove(caseContext, actor, { workflow, statusMap }, now)).changes);
      }
      return changes;
    });
    const remaining = await casesToMove(actor, await definitionVersion('workflow', actor.orgId, params.id, version), body);
    return { moved: events.length, ...(await row(sql`SELECT count(*)::int AS remaining ${remaining}`)) };
  }
);

export default router;
