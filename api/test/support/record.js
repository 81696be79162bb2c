import { decodeProof, openCheckpoint } from '#rules/proof/checkpoint';
import { merkle } from '#rules/proof/merkle';
import { makePhoto, upload } from './media.js';
import { createOrganization } from './organization.js';

/** The server's checkpoint, opened with its key: `{ size, root, note, key, stopped }`. */
export const checkpointOf = async (member) => {
  const [{ key }, { checkpoint, stopped }] = await Promise.all([member.get('/record/key'), member.get('/record/checkpoint')]);
  return { ...openCheckpoint(checkpoint, key), key, stopped };
};

/** Whether the server proves that one checkpoint only adds to another. */
export const follows = async (member, older, newer) =>
  merkle.verifyConsistency(older, newer, decodeProof((await member.get(`/record/consistency?from=${older.size}&to=${newer.size}`)).proof));

/** The log's leaves, as text. The download is itself recorded. */
export const leavesOf = async (director, query = '') =>
  (await director.send('get', `/record/entries${query}`, undefined, { responseType: 'text' })).body.split('\n').slice(0, -1);

/** The log's events from a `seq` on. It reads the audit trail, since a download would add to the log. */
export const eventsOf = async (director, from = 0) => {
  const events = [];
  let cursor = '';
  do {
    const { data, next } = (await director.send('get', `/audit?limit=200&cursor=${cursor}`)).body;
    events.push(...data.filter(({ seq }) => seq >= from));
    cursor = next;
  } while (cursor && Number(cursor) > from);
  return events.reverse();
};

/** An organization with a signed `incident`, `note` and `photo`, its `checkpoint` and `size`, and the `seq` of the first two. */
export const createFiledOrganization = async (server) => {
  const org = await createOrganization(server);
  const incident = await org.file(org.director);
  const note = await org.director.post(`/incidents/${incident.id}/notes`, { text: 'Lock replaced' });
  const { data: photo } = await upload(org.director, incident.id, await makePhoto());
  const checkpoint = await checkpointOf(org.director);
  const events = await eventsOf(org.director);
  const seqOf = ({ id }) => events.find(({ entityId }) => entityId === id).seq;
  return { ...org, incident, note, photo, checkpoint, size: checkpoint.size, seq: { incident: seqOf(incident), note: seqOf(note) } };
};

/** Runs statements as the database's superuser, with triggers off. */
export const tamper = (install, ...statements) =>
  install.asSuperuser(async (query) => {
    for (const statement of ['SET session_replication_role = replica', ...statements]) await query(statement);
  });

/** Asks until the answer is truthy, and returns it. */
export const eventually = async (ask) => {
  const deadline = AbortSignal.timeout(60_000);
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    deadline.throwIfAborted();
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
};
