import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { z } from 'zod';
import { placesIn, requestFor, ROUTES, send } from './support/examples/index.js';
import { createScene, startStage } from './support/scene.js';

const { server, close } = await startStage();
after(close);
const scene = await createScene(server);
const { body: manual } = await server.anonymous.send('get', '/openapi.json');

const resolve = (ref) =>
  ref
    .split('/')
    .slice(1)
    .reduce((part, key) => part?.[key], manual);
const operationOf = ({ method, path }) => manual.paths[path.replace(/:(\w+)/g, '{$1}')][method];
const assertFits = (schema, value) => assert.deepEqual(z.fromJSONSchema(schema).safeParse(value).error?.issues, undefined);

test('the manual needs no sign-in, and has one operation for each route, under its own id', () => {
  const operations = Object.values(manual.paths).flatMap(Object.values);
  assert.deepEqual([manual.openapi, operations.length], ['3.1.0', ROUTES.length]);
  assert.equal(new Set(ROUTES.map((route) => operationOf(route).operationId)).size, ROUTES.length);
});

test('every $ref and every kind of sign-in that it names is defined', () => {
  const refs = placesIn(manual).filter(({ at }) => at.at(-1) === '$ref');
  assert.ok(refs.length > ROUTES.length);
  for (const { value } of refs) assert.ok(value.startsWith('#/') && resolve(value), value);
  for (const route of ROUTES) {
    const wanted = route.who.source ? ['sourceSecret'] : route.who.signedOut === 200 ? [] : ['accessToken'];
    assert.deepEqual((operationOf(route).security ?? manual.security).flatMap(Object.keys), wanted, route.name);
    for (const scheme of wanted) assert.ok(manual.components.securitySchemes[scheme]);
  }
});

for (const route of ROUTES) {
  test(`${route.name} takes and gives what the manual says`, async () => {
    const { summary, parameters, requestBody, responses } = operationOf(route);
    const request = await requestFor(route, scene);
    const namesIn = (place) => parameters.filter((parameter) => parameter.in === place).map(({ name }) => name);
    assert.ok(summary);
    assert.equal(namesIn('path').length, request.path.length);
    for (const name of Object.keys(request.query ?? {})) assert.ok(namesIn('query').includes(name), name);
    assert.equal(Boolean(requestBody), Boolean(request.body));

    if (requestBody) {
      const schema = resolve(requestBody.content[request.file ? 'multipart/form-data' : 'application/json'].schema.$ref);
      const given = { ...request.body, ...(request.file && { file: 'bytes' }) };
      assertFits(schema, given);
      for (const key of Object.keys(given)) assert.ok(schema.properties[key], `${key} is not described`);
      for (const key of route.body ? schema.required : []) {
        const { error } = await send(scene, route, { ...request, body: { ...request.body, [key]: undefined } });
        assert.ok(error?.fields[key], `${key} is said to be required`);
        assertFits(resolve(responses.default.$ref).content['application/json'].schema, { ok: false, error });
      }
    }

    const { status, headers, body } = await send(scene, route, request);
    const [[type, { schema }]] = Object.entries((responses[200].$ref ? resolve(responses[200].$ref) : responses[200]).content);
    assert.equal(status, 200);
    assert.ok(type === '*/*' || headers['content-type'].startsWith(type), headers['content-type']);
    if (schema) assertFits(schema, body);
  });
}
