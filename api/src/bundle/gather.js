// Reads a case from the log alone, and holds every event against the signed tree, so that the server vouches for nothing it did not sign.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { Problem } from '#rules/problem';
import { decodeProof } from '#rules/proof/checkpoint';
import { row, rows, sql } from '../db/query.js';
import { EVENT_COLUMNS } from '../record/event.js';
import { verifierKey } from '../record/keys.js';
import { hashOfEvent } from '../record/log.js';
import { currentCheckpoint } from '../record/signer.js';
import { inclusionProof, merkle } from '../record/tree.js';
import { mediaPath } from '../services/evidence.js';
import { directoryOf, withWords } from '../services/history.js';
import { foldRows, mediaOf, skippedVersion } from './format.js';

const unproven = () =>
  new Problem(
    'unavailable',
    'The stored record differs from the one that was signed, so no case can be vouched for. Its operator must run "sims verify".'
  );

const eventsWhere = (orgId, size, condition) =>
  rows(sql`SELECT ${EVENT_COLUMNS} FROM audit_events WHERE "orgId" = ${orgId} AND seq < ${size} AND ${condition} ORDER BY seq`);

// The publishes of the form and workflow versions that the case has followed: they prove what was asked, and what the rules were.
const definitionsOf = async (orgId, size, events) => {
  const wanted = new Map();
  const state = {};
  for (const { after } of events.filter(({ entity }) => entity === 'incident')) {
    const { typeId, typeVersion, workflowId, workflowVersion } = Object.assign(state, after);
    wanted.set('type', [typeId, typeVersion]).set(`${workflowId} ${workflowVersion}`, [workflowId, workflowVersion]);
  }
  const found = [];
  for (const [id, version] of wanted.values()) {
    const [publish] = await eventsWhere(orgId, size, sql`"entityId" = ${id} AND action = 'publish' AND after ->> 'version' = ${String(version)}`);
    if (!publish) throw unproven();
    found.push(publish);
  }
  return found;
};

/** A case's `events` under the present `checkpoint`, the publishes that it rests on among them, with their `proofs`. */
export const proveCase = async (orgId, id) => {
  const checkpoint = await currentCheckpoint(orgId);
  const { size } = checkpoint;
  // A proof shows that an event is there, and cannot show that none has been taken away.
  const { count } = await row(sql`SELECT count(*) FROM audit_events WHERE "orgId" = ${orgId} AND seq < ${size}`);
  if (checkpoint.stopped || count !== size) throw unproven();

  const own = await eventsWhere(orgId, size, sql`"incidentId" = ${id}`);
  const prove = (event) => {
    const proof = inclusionProof(orgId, event.seq, size);
    if (!merkle.verifyInclusion(hashOfEvent(event), event.seq, checkpoint, decodeProof(proof))) throw unproven();
    return { seq: event.seq, proof };
  };
  const proofs = own.map(prove);
  const resumptions = await eventsWhere(orgId, size, sql`entity = 'record' AND action IN ('resume', 'restore')`);
  const breaks = resumptions.map(({ seq, at, action }) => ({ seq, at, action }));
  if (!own.some(({ entity }) => entity === 'incident') || skippedVersion(own, breaks)) throw unproven();

  const definitions = await definitionsOf(orgId, size, own);
  const bySeq = (a, b) => a.seq - b.seq;
  return { checkpoint, breaks, events: [...definitions, ...own].sort(bySeq), proofs: [...definitions.map(prove), ...proofs].sort(bySeq) };
};

const holdsItsHash = async (file, sha256) => {
  if (!fs.existsSync(file)) return false;
  const digest = createHash('sha256');
  for await (const chunk of fs.createReadStream(file)) digest.update(chunk);
  return digest.digest('hex') === sha256;
};

const storedMedia = async (events) => {
  const items = [];
  for (const { path, ...item } of mediaOf(events)) {
    const file = path && mediaPath(item.storageKey);
    items.push(path && (await holdsItsHash(file, item.sha256)) ? { ...item, path, file } : { withheld: 'damaged', ...item });
  }
  return items;
};

/** All that the bundle and its PDF are made from. `exported` is the event that recorded this export. */
export const gatherCase = async (exported) => {
  const { orgId, incidentId } = exported;
  const proven = await proveCase(orgId, incidentId);
  const own = proven.events.filter((event) => event.incidentId === incidentId);
  const [incident] = foldRows(own, 'incident');
  const { members, sites } = await directoryOf(orgId);
  const published = (id, version) => proven.events.find(({ entityId, after }) => entityId === id && after.version === version).after;
  const type = published(incident.typeId, incident.typeVersion);
  const mentioned = new Set(JSON.stringify(own).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g));
  return {
    ...proven,
    exported,
    incident,
    key: verifierKey(orgId),
    organization: await row(sql`SELECT id, name FROM organizations WHERE id = ${orgId}`),
    type,
    workflow: published(incident.workflowId, incident.workflowVersion),
    members: members.filter(({ id }) => mentioned.has(id)),
    sites: sites.filter(({ id }) => mentioned.has(id)),
    zone: sites.find(({ id }) => id === incident.siteId).timeZone,
    history: await withWords(orgId, own, new Map([[incidentId, { ...incident, type }]])),
    media: await storedMedia(own),
  };
};
