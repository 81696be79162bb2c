import { randomUUID } from 'node:crypto';
import { siteInput } from '#rules/accounts/inputs';
import { nameTakenProblem, typeInput } from '#rules/forms/definition';
import { parse } from '#rules/input';
import { invalid, Problem } from '#rules/problem';
import { STARTER_TYPES, STARTER_WORKFLOW } from '#rules/starters/index';
import { workflowInput } from '#rules/workflows/definition';
import { removedFrom } from '#rules/workflows/questions';

const INPUTS = { types: typeInput, workflows: workflowInput };

/** A version from a list of every version, by default the newest. */
export const versionIn = (versions, id, version) => {
  const found = versions.findLast((row) => row.id === id && (!version || row.version === Number(version)));
  if (!found) throw new Problem('not_found');
  return found;
};

const newestOf = (versions) => versions.filter((row) => row === versionIn(versions, row.id));

const assertNameFree = (db, name, id) => {
  const types = newestOf(db.types);
  const others = types.filter((type) => type.id !== id);
  const taken = nameTakenProblem(name, types.find((type) => type.id === id)?.name, others);
  if (taken) throw invalid({ name: taken });
};

const publish = (db, list, content, id = randomUUID(), version = 1) => {
  const definition = parse(INPUTS[list], content);
  if (list === 'types') assertNameFree(db, definition.name, id);
  db[list].push({ ...definition, id, orgId: db.organization.id, version });
  return db[list].at(-1);
};

const addSite = (db, content) => {
  db.sites.push({ ...parse(siteInput, content), id: randomUUID(), orgId: db.organization.id });
  return db.sites.at(-1);
};

export const addStarters = (db, { timeZone }) => {
  addSite(db, { name: 'Main site', timeZone: timeZone ?? 'UTC' });
  const { id: workflowId } = publish(db, 'workflows', STARTER_WORKFLOW);
  for (const type of STARTER_TYPES) publish(db, 'types', { ...type, workflowId });
};

const definitionRoutes = (db, list) => ({
  [`GET /${list}`]: () => newestOf(db[list]).sort((a, b) => a.name.localeCompare(b.name)),
  [`GET /${list}/:id`]: ({ id, query }) => versionIn(db[list], id, query.version),
  [`POST /${list} director`]: ({ body }) => publish(db, list, body, body.id),
  [`PUT /${list}/:id director`]: ({ id, body }) => {
    const current = versionIn(db[list], id);
    if (current.version !== body.version) throw new Problem('conflict', `Someone else published version ${current.version} first.`, { current });
    return publish(db, list, body, id, current.version + 1);
  },
});

export const settingRoutes = (db) => ({
  'GET /sites': () => db.sites,
  'POST /sites director': ({ body }) => addSite(db, body),
  'GET /statuses': () => [...new Set(db.workflows.flatMap(({ statuses }) => statuses))],
  'GET /removed-questions director': () =>
    newestOf(db.types).flatMap((type) =>
      removedFrom(
        db.types.filter(({ id }) => id === type.id),
        type
      )
    ),
  ...definitionRoutes(db, 'types'),
  ...definitionRoutes(db, 'workflows'),
});
