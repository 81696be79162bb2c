import { createRequire } from 'node:module';
import { z } from 'zod';
import { check } from '#rules/input';
import { listOf } from '#rules/text';
import { PUBLIC } from './middleware/router.js';

const { version } = createRequire(import.meta.url)('../../package.json');

const DESCRIPTION = 'Times are ISO 8601 in UTC, dates YYYY-MM-DD, money a decimal string. docs/api.md has the conventions and the shapes of replies.';

const json = (schema) => ({ 'application/json': { schema } });

// A shared or recursive part refers to "#…", which here must point at where the schema sits in the whole document.
const describe = (schema, place) => {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return JSON.parse(JSON.stringify(described).replaceAll('"$ref":"#', `"$ref":"${place}`));
};

// zod's own list of required keys leaves out one that must be given but may be null.
const describeRequest = (schema, place) => {
  const described = describe(schema, place);
  const lacking = check(schema, {}).fields ?? {};
  return { ...described, required: Object.keys(described.properties).filter((key) => Object.hasOwn(lacking, key)) };
};

const success = z.object({ ok: z.literal(true), data: z.unknown(), next: z.string().nullish() });
const problem = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
});
const RESPONSES = {
  Success: { description: 'The result. A list adds the cursor of its next page, or null.', content: json(describe(success)) },
  Failure: {
    description: 'A refusal. `fields` has a message for each path.',
    content: json(describe(z.object({ ok: z.literal(false), error: problem }))),
  },
};

const parametersOf = ({ path, query }) => {
  const { properties = {}, required = [] } = query ? describeRequest(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({ name, in: 'path', required: true, schema: { type: 'string', format: 'uuid' } })),
    ...Object.entries(properties).map(([name, schema]) => ({ name, in: 'query', required: required.includes(name), schema })),
  ];
};

const accessOf = ({ roles, security }) => {
  if (roles === PUBLIC) return { security: security ? [{ [security]: [] }] : [] };
  return { description: `For ${listOf(roles.map((role) => `${role}s`))}.` };
};

const BEARER = { type: 'http', scheme: 'bearer' };

/**
 * The OpenAPI 3.1 document of a route table, from the very schemas that check its requests. A route that judges its body itself
 * says what it `reads`, or for a form what it takes as an `upload`. `media` names a reply that is not JSON.
 */
export const describeApi = (routes) => {
  const [paths, schemas] = [{}, {}];
  for (const route of routes) {
    const { method, path, resource, summary, body, reads, upload, media } = route;
    const operationId = `${method}${path}`.replace(/\W+(\w)/g, (_, letter) => letter.toUpperCase());
    const $ref = `#/components/schemas/${operationId}`;
    const input = reads ?? upload ?? body;
    if (input) schemas[operationId] = describeRequest(input, $ref);
    const content = upload ? { 'multipart/form-data': { schema: { $ref } } } : json({ $ref });
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method] = {
      operationId,
      tags: [resource],
      summary,
      ...accessOf(route),
      parameters: parametersOf(route),
      ...(input && { requestBody: { required: !(body ?? input).safeParse({}).success, content } }),
      responses: {
        200: media ? { description: 'The file.', content: { [media]: {} } } : { $ref: '#/components/responses/Success' },
        default: { $ref: '#/components/responses/Failure' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'SIMS', version, description: DESCRIPTION },
    servers: [{ url: '/' }],
    security: [{ accessToken: [] }],
    paths,
    components: { schemas, responses: RESPONSES, securitySchemes: { accessToken: BEARER, sourceSecret: BEARER } },
  };
};
