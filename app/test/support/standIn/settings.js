import { randomUUID } from 'node:crypto';
import { siteInput } from '#rules/accounts/inputs';
import { typeInput } from '#rules/forms/definition';
import { parse } from '#rules/input';
import { STARTER_TYPES, STARTER_WORKFLOW } from '#rules/starters/index';
import { workflowInput } from '#rules/workflows/definition';
import { found } from './found';

const INPUTS = { sites: siteInput, types: typeInput, workflows: workflowInput };

/** A version from a list of every version, by default the newest. */
export const versionIn = (versions, id, version) => found(versions.findLast((row) => row.id === id && (!version || row.version === Number(version))));

const publish = (db, list, content, id = randomUUID()) => {
  const version = db[list].filter((row) => row.id === id).length + 1;
  db[list].push({ ...parse(INPUTS[list], content), id, orgId: db.organization.id, version });
  return db[list].at(-1);
};

export const addStarters = (db, timeZone) => {
  publish(db, 'sites', { name: 'Main site', timeZone });
  const { id: workflowId } = publish(db, 'workflows', STARTER_WORKFLOW);
  for (const type of STARTER_TYPES) publish(db, 'types', { ...type, workflowId });
};

const routesOf = (db, list) => ({
  [`GET /${list}`]: () => db[list].filter((row) => row === versionIn(db[list], row.id)),
  [`GET /${list}/:id`]: ({ id, query }) => versionIn(db[list], id, query.version),
  [`POST /${list}`]: ({ body }) => publish(db, list, body),
  [`PUT /${list}/:id`]: ({ id, body }) => publish(db, list, body, id),
});

export const settingRoutes = (db) => ({ ...routesOf(db, 'sites'), ...routesOf(db, 'types'), ...routesOf(db, 'workflows') });
