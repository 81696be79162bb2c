// Words for an event that has none of its own, made from its keys.
import { isMap, isSame, own } from '../forms/values.js';
import { capitalize } from '../text.js';
import { formatDateTime } from '../time/clock.js';

const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const BOOKKEEPING = new Set(['id', 'orgId', 'incidentId', 'createdAt', 'version', 'revisions']);

const spaced = (key) =>
  key
    .replace(/Id$/, '')
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replace(/[_-]+/g, ' ')
    .toLowerCase();

const pastTense = (action) => spaced(action).replace(/^(\w+?)(e|ed)?\b/, '$1ed');

const plain = (value, context) => {
  if (value == null || value === '') return 'nothing';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return value.map((item) => plain(item, context)).join('; ') || 'nothing';
  if (isMap(value)) {
    const parts = Object.entries(value).map(([key, item]) => `${spaced(key)} ${plain(item, context)}`);
    return parts.join(', ') || 'nothing';
  }
  if (ISO_TIME.test(value) && Date.parse(value)) return formatDateTime(value, context.zone);
  const named = [...context.members, ...context.sites].find(({ id }) => id === value);
  return named?.displayName ?? named?.name ?? String(value);
};

/** Any event as `{ sentence, details }`: "Shift ended", and a line for each value that it sets. Ids that name nothing known are left out. */
export const describeAnyEvent = ({ entity, action, before, after }, context, noun = capitalize(spaced(entity))) => ({
  // Resuming after a break in the log may adopt a row of any entity.
  sentence: `${noun} ${action === 'adopt' ? 'taken as found in the database, after a break in the log' : pastTense(action)}`,
  details: Object.entries(isMap(after) ? after : {})
    .filter(([key, value]) => !BOOKKEEPING.has(key) && !isSame(own(before, key), value) && !UUID.test(plain(value, context)))
    .map(([key, value]) => {
      const label = capitalize(spaced(key));
      const was = own(before, key);
      const is = plain(value, context);
      return was == null ? `${label}: ${is}` : `${label} changed from ${plain(was, context)} to ${is}`;
    }),
});
