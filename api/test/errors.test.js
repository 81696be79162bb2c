import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ConnectionAcquireTimeoutError, DatabaseError, HostNotFoundError, HostNotReachableError } from 'sequelize';
import { sendError } from '../src/errors.js';

const coded = (code) => Object.assign(new Error('Failing row contains (Door forced)'), { code });

const answerTo = (t, error) => {
  const log = t.mock.method(console, 'error', () => {});
  const res = { removeHeader() {}, type: () => res, status: (status) => Object.assign(res, { given: status }), json: (body) => (res.body = body) };
  sendError(error, { method: 'POST', route: { path: '/sites' } }, res);
  assert.doesNotMatch(JSON.stringify([res.body, log.mock.calls.map((call) => call.arguments)]), /Door forced/);
  log.mock.restore();
  return res.given;
};

test('a database that cannot be found, reached or written to is a 503, however the driver says so', (t) => {
  const errors = [
    new HostNotFoundError(coded('ENOTFOUND')),
    new HostNotReachableError(coded('EHOSTUNREACH')),
    new ConnectionAcquireTimeoutError(new Error('Operation timeout')),
    new DatabaseError(coded('25006')),
    new DatabaseError(coded('53100')),
    coded('ETIMEDOUT'),
  ];
  for (const error of errors) assert.equal(answerTo(t, error), 503, error.name);
});

test('any other failure is a 500, whose message reaches neither the caller nor the log', (t) => {
  assert.equal(answerTo(t, new DatabaseError(coded('23514'))), 500);
});
