// What a broken program, or a person with an odd keyboard, might send.
import fc from 'fast-check';

export const oddKey = fc.constantFrom(
  '__proto__',
  'constructor',
  'prototype',
  'toString',
  'length',
  'toJSON',
  '',
  '$severity',
  'a.b',
  '\0',
  'id',
  '0'
);

const CHARACTERS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '\udc00x',
  '\u202eabc',
  '\ufeff',
  '\uffff',
  'İßǆ',
  '👨‍👩‍👧',
  'e\u0301'.repeat(40),
  'a\r\nb\tc',
  '٣',
  'ﷺ',
];
const SYNTAX = ["'; --", '"', '\\', '%_', '$1', '$&', ':a', '?', '{a,b}', '&|!(:*', '=1+1', '<b>', '../..', '#', '#99999999999', 'null', 'NaN', '_'];
const NUMBERS = ['0', '-1', '1.5', '1e3', '1e999', '0x10', '2147483647', '2147483648', '9007199254740991', '99999999999999999999', '0.001'];
const TIMES = ['0000-01-01', '1000-01-01', '1970-01-01', '9999-12-31', '2026-02-30', '1970-01-01T00:00:00Z', '0000-01-01T00:00:00+23:59'].concat([
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '2026-12-31T23:59:60Z',
  '2026-01-01T00:00:00.123456789012Z',
]);

export const oddText = fc.oneof(
  ...[CHARACTERS, SYNTAX, NUMBERS, TIMES].map((texts) => fc.constantFrom(...texts)),
  oddKey,
  fc.uuid(),
  fc.string({ unit: 'binary', maxLength: 30 }),
  fc.tuple(fc.constantFrom('x', '語', '😀', 'a ', '1', '@'), fc.constantFrom(99, 199, 3000, 9999)).map(([unit, count]) => unit.repeat(count))
);

const scalar = fc.oneof(oddText, fc.constantFrom(null, true, false, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308, 5e-324));

const nested = (depth) => Array.from({ length: depth }).reduce((inner, _, level) => (level % 2 ? { not: inner } : [inner]), 1);

export const oddValue = fc.oneof(
  { weight: 3, arbitrary: scalar },
  fc.array(scalar, { maxLength: 3 }),
  fc.tuple(oddKey, scalar).map(([key, value]) => ({ [key]: value })),
  fc.tuple(oddKey, scalar).map(([key, value]) => [{ [key]: value }]),
  fc.constantFrom(12, 55, 63, 500).map(nested),
  fc.jsonValue({ maxDepth: 3 })
);

const device = fc.tuple(fc.constantFrom('id', 'model', 'clock', 'madeAt'), scalar).map(([key, value]) => JSON.stringify({ [key]: value }));

export const oddHeaders = fc.oneof(
  { weight: 3, arbitrary: device.map((json) => ({ 'Sims-Device': encodeURIComponent(json).slice(0, 4000) })) },
  fc.constantFrom(
    ...['%', 'null', '[]'].map((value) => ({ 'Sims-Device': value })),
    ...['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic ====', 'é'].map((value) => ({ Authorization: value })),
    ...['application/json; charset=latin1', ';', 'multipart/form-data'].map((value) => ({ 'Content-Type': value })),
    ...['bytes=-', 'bytes=9999999-', 'bytes=0-1,5-6', 'pages=1'].map((value) => ({ Range: value })),
    { 'If-Match': '"other"' },
    { 'Content-Encoding': 'rot13' },
    { 'X-Forwarded-For': 'nobody, ::zz' }
  )
);
