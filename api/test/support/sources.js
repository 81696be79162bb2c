import { randomUUID } from 'node:crypto';

/** An event in the shape that needs no mapping. */
export const sampleEvent = (parts) => ({
  externalId: randomUUID(),
  eventType: 'door_forced',
  occurredAt: '2026-03-02T01:00:00Z',
  siteName: 'North gate',
  payload: { door: 'D-14' },
  ...parts,
});

/** A new source. `deliver(body, options)` posts to it with its secret, a text as it stands, and returns the reply whatever its status. */
export const createSource = async (server, director, settings) => {
  const source = await director.post('/sources', { name: 'Door controller', ...settings });
  const path = `/ingest/${source.id}`;
  const deliver = (body, options) => server.client(source.secret).send('post', path, typeof body === 'string' ? Buffer.from(body) : body, options);
  const events = async () => (await director.get('/events?limit=200')).filter(({ sourceId }) => sourceId === source.id);
  return { ...source, path, deliver, events };
};
