import { z } from 'zod';
import { versionInput } from '#rules/cases/content';
import { checkType, nameTakenProblem, typeInput } from '#rules/forms/definition';
import { id, numberInQuery, paging } from '#rules/input';
import { invalid, Problem } from '#rules/problem';
import { fold } from '#rules/text';
import { ROLES } from '#rules/vocabulary';
import { checkWorkflow, workflowInput } from '#rules/workflows/definition';
import { createRouter, MAX_KEY, Page, wholeListPage, wholeListQuery } from '../middleware/router.js';
import { listInOrganization, readInOrganization } from '../models/in-organization.js';
import { Member } from '../models/member.js';
import { versionHistory } from '../models/publishes.js';
import { Type } from '../models/type.js';
import { statusesEverUsed, Workflow } from '../models/workflow.js';
import { definitionVersion, firstVersion, nextVersion } from '../settings/definitions.js';

const router = createRouter();

const typeProblems = async (type, orgId, typeId) => {
  const problems = checkType(type);
  const types = await Type.findAll({ where: { orgId }, attributes: ['id', 'name', 'archived'] });
  const others = types.filter((other) => other.id !== typeId);
  const taken = nameTakenProblem(type.name, types.find((other) => other.id === typeId)?.name, others);
  if (taken) problems.name = taken;
  if (!(await Workflow.findOne({ where: { id: type.workflowId, orgId } }))) problems.workflowId = "Choose one of your organization's workflows.";
  const members = new Set((await Member.findAll({ where: { orgId }, attributes: ['id'] })).map((member) => member.id));
  type.automations.forEach(({ assignTo }, index) => {
    if (assignTo && !members.has(assignTo)) problems[`automations.${index}.assignTo`] = 'Choose a member of your organization.';
  });
  return problems;
};

const workflowProblems = async (workflow, orgId, workflowId) => checkWorkflow(workflow, await Type.findAll({ where: { orgId, workflowId } }));

// A name is judged against every other type's, so two publishes must not be decided at once.
const AMONG_OTHERS = { locked: true };

const KINDS = [
  { entity: 'type', path: '/types', Model: Type, input: typeInput, problemsOf: typeProblems },
  { entity: 'workflow', path: '/workflows', Model: Workflow, input: workflowInput, problemsOf: workflowProblems },
];

for (const { entity, path, Model, input, problemsOf } of KINDS) {
  const publishing = { roles: ['director'], records: entity, bodyKb: 4096 };

  const find = (actor, wanted) => readInOrganization(Model, actor, wanted);

  const overtaken = async (actor, current) => {
    const [{ publishedBy }] = await versionHistory(entity, actor.orgId, current.id, current.version + 1, 1);
    const message =
      publishedBy === actor.id
        ? `You have published version ${current.version} already.`
        : `Someone else published version ${current.version} first.`;
    return new Problem('conflict', message, { current });
  };

  const assertSound = async (...args) => {
    const problems = await problemsOf(...args);
    if (Object.keys(problems).length > 0) throw invalid(problems);
  };

  router.get(path, { summary: `List every ${entity}, each in its newest version`, roles: ROLES, query: wholeListQuery }, async ({ actor, query }) =>
    wholeListPage(await listInOrganization(Model, actor, query, { by: 'name' }), query)
  );

  router.post(
    path,
    { summary: `Create a ${entity}`, ...publishing, body: input.extend({ id: id.optional() }) },
    async ({ actor, body, writeId, write }) => {
      const create = async () => {
        await assertSound(body, actor.orgId, writeId);
        return [firstVersion(entity, writeId, actor.orgId, body)];
      };
      await write(create, AMONG_OTHERS);
      return find(actor, writeId);
    }
  );

  router.put(
    `${path}/:id`,
    { summary: `Publish the next version of a ${entity}`, ...publishing, body: input.extend({ version: versionInput }) },
    async ({ actor, params, body, write }) => {
      const publish = async () => {
        const current = await find(actor, params.id);
        if (current.version !== body.version) throw await overtaken(actor, current);
        await assertSound(body, actor.orgId, params.id);
        return [nextVersion(entity, current, body)];
      };
      await write(publish, AMONG_OTHERS);
      return definitionVersion(entity, actor.orgId, params.id, body.version + 1);
    }
  );

  router.get(
    `${path}/:id`,
    { summary: `Read a ${entity}, by default its newest version`, roles: ROLES, query: z.object({ version: numberInQuery.optional() }) },
    async ({ actor, params, query }) => {
      if (query.version === undefined) return find(actor, params.id);
      const definition = await definitionVersion(entity, actor.orgId, params.id, query.version);
      if (!definition) throw new Problem('not_found');
      return definition;
    }
  );

  router.get(
    `${path}/:id/versions`,
    {
      summary: `List the versions of a ${entity}, newest first`,
      roles: ['director'],
      query: z.object({ ...paging, cursor: numberInQuery.default(MAX_KEY) }),
    },
    async ({ actor, params, query: { cursor, limit } }) => {
      await find(actor, params.id);
      return new Page(await versionHistory(entity, actor.orgId, params.id, cursor, limit + 1), limit, ({ version }) => version);
    }
  );
}

router.get(
  '/statuses',
  { summary: 'List the statuses of every workflow version, so that a filter finds cases in a renamed one', roles: ROLES },
  async ({ actor }) => {
    const names = new Map();
    for (const status of await statusesEverUsed(actor)) if (!names.has(fold(status))) names.set(fold(status), status);
    return [...names.values()];
  }
);

export default router;
