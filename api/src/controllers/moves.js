import { decideMove } from '#rules/cases/move';
import { moveInput } from '#rules/editing/inputs';
import { isStrandedIn, openStatusesOf, successorOf, summarizeMove } from '#rules/editing/moves';
import { quote } from '#rules/forms/values';
import { invalid, Problem } from '#rules/problem';
import { deadEndsOf } from '#rules/workflows/dead-ends';
import { findStatus } from '#rules/workflows/definition';
import { createRouter } from '../middleware/router.js';
import { loggedRow } from '../record/as-logged.js';
import { decisionChanges } from '../cases/cases.js';
import { definitionVersion } from '../settings/definitions.js';
import { countCasesToMove, countLeftBehind, findCasesToMove } from '../models/incident-lists.js';

// A request moves this many, so that filing never waits long for the organization's log.
const BATCH = 200;

const router = createRouter();

// From the log, since its version and statuses go on into the cases.
const findWorkflow = async ({ orgId }, id) => {
  const workflow = await loggedRow('workflow', orgId, id);
  if (!workflow) throw new Problem('not_found');
  return workflow;
};

const workflowOf = ({ orgId }, { workflowId, workflowVersion }) => definitionVersion('workflow', orgId, workflowId, workflowVersion);

const groupsLeftBehind = async (actor, workflow) => {
  const groups = await countLeftBehind(actor, workflow);
  for (const group of groups) {
    group.suggested = successorOf(group.status, await workflowOf(actor, group), workflow);
    group.deadEnds = deadEndsOf(workflow, await definitionVersion('type', actor.orgId, group.typeId, group.typeVersion));
  }
  return groups;
};

const selectionOf = async (actor, workflow, { statusMap, skipStranded }) => {
  const groups = skipStranded ? await groupsLeftBehind(actor, workflow) : [];
  const skippedGroups = groups.filter((group) => isStrandedIn(group, workflow, statusMap)).map(({ name }) => name);
  return { workflow, statuses: Object.keys(statusMap), skippedGroups };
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
      const selection = await selectionOf(actor, workflow, body);
      const changes = [];
      for (const incident of await findCasesToMove(actor, selection, BATCH)) {
        const caseContext = { incident, workflow: await workflowOf(actor, incident) };
        changes.push(...decisionChanges(decideMove(caseContext, actor, { workflow, statusMap }, now)).changes);
      }
      return changes;
    });
    const remaining = await selectionOf(actor, await definitionVersion('workflow', actor.orgId, params.id, version), body);
    return { moved: events.length, remaining: await countCasesToMove(actor, remaining) };
  }
);

export default router;
