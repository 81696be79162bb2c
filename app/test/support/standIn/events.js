import { randomBytes, randomUUID } from 'node:crypto';
import { asFiring, readDelivery } from '#rules/events/delivery';
import { canReturn, reportFrom } from '#rules/events/inbox';
import { convertInput, sourceChangeInput, sourceInput } from '#rules/events/inputs';
import { findAt } from '#rules/events/paths';
import { SECRET_BYTES, SECRET_PREFIX } from '#rules/events/payload';
import { parse, reasonInput } from '#rules/input';
import { Problem } from '#rules/problem';
import { CASE_ROLES } from '#rules/vocabulary';
import { found, pageOf } from './lists';
import { versionIn } from './settings';

export const UNHANDLED = { state: 'new', handledBy: null, dismissReason: null, draftId: null };

/** Sources, what they deliver, and the inbox. */
export const eventRoutes = (db) => {
  const secrets = new Map();
  const delivered = new Map();
  const sourceFor = ({ id }) => found(db.sources.find((source) => source.id === id));

  const withNewSecret = (source) => {
    secrets.set(source.id, SECRET_PREFIX + randomBytes(SECRET_BYTES).toString('base64url'));
    return { ...source, secret: secrets.get(source.id) };
  };

  const inboxOf = ({ actor }) => {
    if (!CASE_ROLES.includes(actor.role)) throw new Problem('refused');
    return db.events;
  };
  const eventFor = (request) => found(inboxOf(request).find(({ id }) => id === request.id));
  const handle = (request, changes) => {
    const event = eventFor(request);
    if (event.state !== 'new') throw new Problem('conflict', `This event was already ${event.state}.`, { current: event });
    return Object.assign(event, changes, { handledBy: request.actor.id });
  };

  return {
    'GET /sources director': () => db.sources,
    'GET /sources/:id director': sourceFor,
    'POST /sources director': ({ body }) => {
      const { id = randomUUID(), name, mapping } = parse(sourceInput, body);
      db.sources.push({ id, name, mapping: mapping ?? {}, active: true });
      return withNewSecret(db.sources.at(-1));
    },
    'PATCH /sources/:id director': (request) => Object.assign(sourceFor(request), parse(sourceChangeInput, request.body)),
    'POST /sources/:id/rotate director': (request) => withNewSecret(sourceFor(request)),
    'POST /ingest/:id public': ({ id: sourceId, headers, body, now }) => {
      if (!secrets.has(sourceId) || headers.Authorization !== `Bearer ${secrets.get(sourceId)}`) throw new Problem('signed_out');
      const { name: sourceName, mapping, active } = sourceFor({ id: sourceId });
      if (!active) throw new Problem('refused', 'This source is switched off.');
      const { found: read, problem } = readDelivery(body, { mapping, sites: db.sites, now, hidden: [] });
      const before = db.events.length;
      for (const one of read) {
        const first = delivered.get(sourceId + one.identity);
        const { event, identity } = asFiring(one, first && { ...first, sentTime: findAt(first.payload, mapping.occurredAt ?? '') });
        if (delivered.has(sourceId + identity)) continue;
        delivered.set(sourceId + identity, event);
        db.events.unshift({ ...event, ...UNHANDLED, id: randomUUID(), sourceId, sourceName, receivedAt: now, incidentId: null });
      }
      if (problem) throw problem;
      const stored = db.events.length - before;
      return { stored, duplicates: read.length - stored };
    },
    'GET /inbox': (request) => ({ new: inboxOf(request).filter(({ state }) => state === 'new').length }),
    'GET /events': (request) =>
      pageOf(
        inboxOf(request).filter(({ state }) => state === (request.query.state ?? state)),
        request.query
      ),
    'GET /events/:id': eventFor,
    'POST /events/:id/convert': (request) => {
      const { actor, body, now } = request;
      const { id = randomUUID(), typeId } = parse(convertInput, body);
      const type = versionIn(db.types, typeId);
      const event = handle(request, { state: 'converted', draftId: id });
      const kept = { id, reporterId: actor.id, sourceEventId: event.id, draft: true, number: null, createdAt: now, updatedAt: now };
      return db.drafts.set(id, { ...reportFrom(event, type, db.sites), ...kept }).get(id);
    },
    'POST /events/:id/dismiss': (request) => handle(request, { state: 'dismissed', dismissReason: parse(reasonInput, request.body).reason }),
    'POST /events/:id/return': (request) => {
      const event = eventFor(request);
      if (event.incidentId) throw new Problem('conflict', 'This event has become an incident.', { current: event });
      if (event.state !== 'new' && !canReturn(event, request.actor)) throw new Problem('refused');
      Object.assign(db.drafts.get(event.draftId) ?? {}, { sourceEventId: null });
      return Object.assign(event, UNHANDLED);
    },
  };
};
