// Checks a case bundle by itself: it reads no setting, database or DATA_DIR.
import { hash } from 'node:crypto';
import { decodeProof, openCheckpoint, originOf } from '#rules/proof/checkpoint';
import { merkle, sameBytes } from '#rules/proof/merkle';
import { fingerprintOf, ProofError } from '#rules/proof/note';
import { foldRows } from '#rules/record/fold';
import { countOf } from '#rules/text';
import { printable, withArchive } from './archive.js';
import { BREAKS, FILES, mediaOf, mismatchesAmong, skippedVersion } from './format.js';
import { about, checkSignedFiles } from './signed-files.js';

const WITHHELD = { sealed: 'is sealed', absent: 'had not reached the server', lost: 'is recorded as lost' };

const provenEvents = (texts, checkpoint, { organization, incident }) => {
  const leaves = about(FILES.events, () => texts.get(FILES.events).replace(/\n$/, '').split('\n'));
  const proofs = about(FILES.proofs, () => new Map(JSON.parse(texts.get(FILES.proofs)).map(({ seq, proof }) => [seq, decodeProof(proof)])));
  let last = -1;
  return leaves.map((leaf, index) =>
    about(`${FILES.events}, line ${index + 1}`, () => {
      const event = JSON.parse(leaf);
      if (!merkle.verifyInclusion(hash('sha256', `\0${leaf}`, 'buffer'), event.seq, checkpoint, proofs.get(event.seq))) {
        throw new ProofError('This event is not in the signed log.');
      }
      const belongs = event.incidentId === incident.id || (event.incidentId === null && event.action === 'publish');
      if (event.orgId !== organization.id || !belongs) throw new ProofError('This event is not of this case.');
      if (event.seq <= last) throw new ProofError('This event is out of order.');
      last = event.seq;
      return event;
    })
  );
};

// The manifest is signed at export, and the events were signed as they happened. Each must bear the other out.
const disagreements = (manifest, events, media) => {
  const [incident] = foldRows(events, 'incident');
  const listed = new Map(manifest.files.map(({ path, sha256 }) => [path, sha256]));
  const enclosed = media.filter(({ path }) => path);
  const expected = new Set([...Object.values(FILES), ...enclosed.map(({ path }) => path)]);
  const skipped = skippedVersion(events, manifest.breaks);
  return [
    incident?.number !== manifest.incident.number && `The events are not those of case #${manifest.incident.number}.`,
    skipped && `The event that made version ${skipped} of the case is missing.`,
    !listed.has(FILES.pdf) && `${FILES.pdf} is missing.`,
    ...enclosed.filter(({ path, sha256 }) => listed.get(path) !== sha256).map(({ path }) => `${printable(path)} is not here as it was recorded.`),
    ...[...listed.keys()].filter((path) => !expected.has(path)).map((path) => `${printable(path)} is not part of the record.`),
  ].filter(Boolean);
};

const mismatchFaults = (events, breaks, say) =>
  mismatchesAmong(events, breaks).flatMap(({ event, isAccountedFor }) => {
    const complaint = printable(
      `Event ${event.seq} does not follow from the events before it: it rests on values that were changed outside the log.`
    );
    if (!isAccountedFor) return complaint;
    say(`Take note: ${complaint} The record says so itself.`);
    return [];
  });

// Logs of two sizes can be compared only with a proof from the server. That is no fault of the bundle.
const compareSaved = (note, key, own, say) => {
  const saved = about('Your checkpoint', () => openCheckpoint(note, key));
  if (saved.size !== own.size) {
    say(`Your checkpoint covers ${saved.size} events and the bundle's ${own.size}, so the bundle alone cannot compare them.`);
    say(`Give each to "sims verify --checkpoint" on the server, or ask it for a consistency proof.`);
    return { faults: [], isUncompared: true };
  }
  if (!sameBytes(saved.root, own.root)) return { faults: [`Your checkpoint and the bundle's tell different histories of ${own.size} events.`] };
  say("Your checkpoint is the bundle's own.");
  return { faults: [] };
};

const outcomeOf = async (archive, given, say) => {
  const { manifest, faults, texts } = await checkSignedFiles(archive, given.key);
  const { key, organization, incident, exportedAt, breaks, files } = manifest;
  say(`Case #${incident.number} of "${printable(organization.name)}", exported at ${exportedAt}.`);
  if (given.key) say(`It is signed with the key you gave (${fingerprintOf(key)}).`);
  else {
    say(`No --key was given, so the key inside the bundle was trusted. It claims to be that of "${printable(organization.name)}":`);
    say(`  ${printable(key)}\n  Fingerprint ${fingerprintOf(key)}`);
    say('Anyone can sign a forgery with a key of their own. Compare this one with the key that the organization gives you.');
  }
  if (faults.length > 0) return { faults };
  say(`All ${files.length} files are as they were signed, and there is no other.`);

  const checkpoint = about(FILES.checkpoint, () => openCheckpoint(texts.get(FILES.checkpoint), given.key ?? key));
  if (checkpoint.origin !== originOf(organization.id)) return { faults: [`${FILES.checkpoint} is that of another organization.`] };
  const events = provenEvents(texts, checkpoint, manifest);
  say(`All ${events.length} events are in the signed log of ${checkpoint.size} events.`);
  const media = about(FILES.events, () => mediaOf(events));
  for (const { withheld, sha256 } of media) {
    if (withheld) say(`The file with the SHA-256 ${printable(String(sha256))} ${WITHHELD[withheld]}, so only its hash is here.`);
  }
  for (const { seq, at, action } of breaks) say(`Take note: the log ${BREAKS[action]} at ${at} (event ${seq}).`);
  const own = about(FILES.events, () => [...disagreements(manifest, events, media), ...mismatchFaults(events, breaks, say)]);
  const saved = given.checkpoint ? compareSaved(given.checkpoint, key, checkpoint, say) : { faults: [] };
  return { ...saved, faults: [...own, ...saved.faults] };
};

/** Whether a bundle passed all that was asked. `given` may hold a verifier `key` and a saved `checkpoint`, as text; `say` gets each line. */
export const verifyBundle = async (file, given, say) => {
  const { faults, isUncompared } = await withArchive(file, (archive) => outcomeOf(archive, given, say)).catch((error) => {
    if (!(error instanceof ProofError)) throw error;
    return { faults: [error.message] };
  });
  for (const fault of faults) say(`WRONG: ${fault}`);
  if (faults.length > 0) say(`The bundle does NOT verify: ${countOf(faults.length, 'fault')}.`);
  else say(isUncompared ? 'The bundle verifies by itself, but was not compared with your checkpoint.' : 'The bundle verifies.');
  return faults.length === 0 && !isUncompared;
};
