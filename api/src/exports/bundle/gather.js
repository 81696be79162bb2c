// Reads a case from the log alone, and holds every event against the signed tree, so that the server vouches for nothing it did not sign.
import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { Problem } from '#rules/problem';
import { applyEvent, foldRows } from '#rules/record/fold';
import { countAuditEvents, signedAuditEvents } from '../../models/audit-event.js';
import { hashOfLeaf, leafOf } from '../../record/event.js';
import { verifierKey } from '../../record/keys.js';
import { currentCheckpoint } from '../../record/signer.js';
import { inclusionHashes, merkle } from '../../record/tree.js';
import { mediaPath } from '../../evidence/storage.js';
import { withWords } from '../../history/words.js';
import { hashFile } from '../../utils/hash.js';
import { LIMITS, mediaOf, mismatchesAmong, skippedVersion } from './format.js';

// Other requests are served between two batches.
const PROOFS_AT_ONCE = 200;

const unproven = () =>
  new Problem(
    'unavailable',
    'The stored record differs from the one that was signed, so no case can be vouched for. Its operator must run "sims verify".'
  );

const tooLarge = () =>
  new Problem('too_large', `This case's events come to more than ${LIMITS.eventBytes / 2 ** 20} MB, which is more than a bundle can hold.`);

const withProofs = (orgId, checkpoint, batch) => {
  const seqs = batch.map(({ event }) => event.seq);
  const proofs = inclusionHashes(orgId, seqs, checkpoint.size);
  return batch.map(({ event, leaf }, index) => {
    if (!merkle.verifyInclusion(hashOfLeaf(leaf), event.seq, checkpoint, proofs[index])) throw unproven();
    return { event, leaf, proof: proofs[index].map((node) => node.toString('base64')) };
  });
};

// A function from some signed events to the same with their proofs, each `{ event, leaf, proof }`.
const proverFor = (orgId, checkpoint) => {
  let bytes = 0;
  return async (auditEvents) => {
    const found = [];
    for await (const event of auditEvents) {
      const leaf = leafOf(event);
      bytes += leaf.length;
      if (bytes > LIMITS.eventBytes) throw tooLarge();
      found.push({ event, leaf });
    }
    const proven = [];
    while (found.length > 0) proven.push(...(await setImmediate(withProofs(orgId, checkpoint, found.splice(0, PROOFS_AT_ONCE)))));
    return proven;
  };
};

const eventsOf = (proven) => proven.map(({ event }) => event);

// The publishes of the form and workflow versions that the case has followed: they prove what was asked, and what the rules were.
const definitionsOf = async (prove, signed, events) => {
  const wanted = new Map();
  let incident;
  for (const step of events.filter(({ entity }) => entity === 'incident')) {
    incident = applyEvent(incident, step);
    const { typeId, typeVersion, workflowId, workflowVersion } = incident;
    wanted.set('type', [typeId, typeVersion]).set(`${workflowId} ${workflowVersion}`, [workflowId, workflowVersion]);
  }
  const found = [];
  for (const [id, version] of wanted.values()) {
    const [publish] = await prove(signed.publishOf(id, version));
    if (!publish) throw unproven();
    found.push(publish);
  }
  return found;
};

// The events that give names to the organization, and to the members and sites that some events mention.
const namingEventsOf = async (prove, signed, orgId, proven) => {
  const mentioned = new Set([orgId, ...proven.flatMap(({ leaf }) => leaf.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g))]);
  return eventsOf(await prove(signed.naming([...mentioned])));
};

/** A case's `events` under the present `checkpoint`, the publishes that it rests on among them, with their `leaves` and `proofs`. */
const proveCase = async (orgId, id) => {
  const checkpoint = await currentCheckpoint(orgId);
  // A proof shows that an event is there, and cannot show that none has been taken away.
  const count = await countAuditEvents(orgId, checkpoint.size);
  if (checkpoint.stopped || count !== checkpoint.size) throw unproven();

  const signed = signedAuditEvents(orgId, checkpoint.size);
  const prove = proverFor(orgId, checkpoint);
  const ofCase = await prove(signed.ofCase(id));
  const own = eventsOf(ofCase);
  const entries = eventsOf(await prove(signed.ofTheRecord()));
  const breaks = entries.filter(({ action }) => action !== 'mismatch').map(({ seq, at, action, after }) => ({ seq, at, action, kept: after.kept }));
  if (!own.some(({ entity }) => entity === 'incident') || skippedVersion(own, breaks)) throw unproven();

  const naming = await namingEventsOf(prove, signed, orgId, ofCase);
  const mismatches = mismatchesAmong([...own, ...naming, ...entries], breaks);
  if (mismatches.some(({ isAccountedFor }) => !isAccountedFor)) throw unproven();

  const enclosed = [...(await definitionsOf(prove, signed, own)), ...ofCase].sort((a, b) => a.event.seq - b.event.seq);
  const proofs = enclosed.map(({ event, proof }) => ({ seq: event.seq, proof }));
  const leaves = enclosed.map(({ leaf }) => leaf);
  return { checkpoint, breaks, events: eventsOf(enclosed), leaves, proofs, naming, altered: mismatches.map(({ event }) => event.seq) };
};

const directoryFrom = (naming, events) => ({
  members: foldRows(naming, 'member').map(({ id, displayName }) => ({ id, displayName })),
  sites: foldRows(naming, 'site').map(({ id, name, timeZone }) => ({ id, name, timeZone })),
  workflows: events.filter(({ entity }) => entity === 'workflow').map(({ entityId, after }) => ({ id: entityId, name: after.name })),
  renames: naming.filter(({ before }) => before?.displayName).map(({ seq, entityId, before }) => ({ seq, id: entityId, name: before.displayName })),
});

const holdsItsHash = async (file, sha256) => fs.existsSync(file) && (await hashFile(file)) === sha256;

const storedMedia = async (events) => {
  const items = [];
  for (const { path, ...item } of mediaOf(events)) {
    const file = path && mediaPath(item.storageKey);
    items.push(path && (await holdsItsHash(file, item.sha256)) ? { ...item, path, file } : { withheld: 'damaged', ...item });
  }
  return items;
};

/** All that the bundle is made from. `exported` is the event that recorded this export. */
export const gatherCase = async (exported) => {
  const { orgId, incidentId } = exported;
  const { naming, ...proven } = await proveCase(orgId, incidentId);
  const own = proven.events.filter((event) => event.incidentId === incidentId);
  const [incident] = foldRows(own, 'incident');
  const directory = directoryFrom(naming, proven.events);
  const published = (id, version) => proven.events.find(({ entityId, after }) => entityId === id && after.version === version).after;
  return {
    ...proven,
    ...directory,
    exported,
    incident,
    key: verifierKey(orgId),
    organization: { id: orgId, name: foldRows(naming, 'organization')[0]?.name ?? 'An unknown organization' },
    type: published(incident.typeId, incident.typeVersion),
    workflow: published(incident.workflowId, incident.workflowVersion),
    zone: directory.sites.find(({ id }) => id === incident.siteId).timeZone,
    media: await storedMedia(own),
  };
};

/** All that the PDF is made from: the same, with the case's `history` in words in place of the leaves and proofs. */
export const gatherForPdf = async (exported) => {
  const { leaves: _leaves, proofs: _proofs, ...gathered } = await gatherCase(exported);
  const { incident, type, events, members, sites, workflows, renames } = gathered;
  const own = events.filter(({ incidentId }) => incidentId === incident.id);
  const known = { directory: { members, sites, workflows, renames }, cases: new Map([[incident.id, { ...incident, type }]]) };
  return { ...gathered, history: await withWords({ orgId: exported.orgId }, own, known) };
};
