import fs from 'node:fs';
import { ZipFile } from 'yazl';
import { fingerprintOf } from '#rules/proof/note';
import { signFor } from '../../record/keys.js';
import { FILES, FORMAT, sha256Of, signedTextOf } from './format.js';

const json = (value) => `${JSON.stringify(value, null, 2)}\n`;

const readme = ({ incident, key }) => `Case #${incident.number}

${FILES.pdf}        the case, for reading
media/          the original photos and videos
${FILES.events}    every recorded event of the case, one a line
${FILES.proofs}     for each event, the proof that it is in the organization's signed log
${FILES.checkpoint}  the signed state of that log
${FILES.manifest}   the size and SHA-256 of each file
${FILES.signature}    the organization's signature of the manifest

To check that nothing here was changed, added or removed, run:

  sims verify case-${incident.number}.zip --key KEY

It needs no server. Get KEY from the organization itself, and not from this bundle:
anyone can sign a forgery with a key of their own. Its fingerprint should be
${fingerprintOf(key)}.
`;

/** The bundle of a gathered case and its PDF, as a stream. Media are read from disk one at a time, as the stream is taken. */
export const bundleStream = (gathered, pdf) => {
  const { organization, incident, exported, key, leaves, proofs, checkpoint, breaks, members, sites, media } = gathered;
  const contents = [
    [FILES.pdf, pdf],
    [FILES.readme, readme(gathered)],
    [FILES.checkpoint, checkpoint.note],
    [FILES.events, leaves.map((leaf) => `${leaf}\n`).join('')],
    [FILES.proofs, json(proofs)],
  ].map(([path, content]) => ({ path, bytes: Buffer.from(content) }));
  const listed = ({ path, bytes }) => ({ path, size: bytes.length, sha256: sha256Of(bytes) });

  const enclosed = media.filter(({ path }) => path);
  const manifest = Buffer.from(
    json({
      format: FORMAT,
      key,
      organization,
      incident: { id: incident.id, number: incident.number },
      exportedAt: exported.at,
      exportedBy: exported.actorId,
      breaks,
      members,
      sites,
      files: [...contents.map(listed), ...enclosed.map(({ path, sizeBytes, sha256 }) => ({ path, size: sizeBytes, sha256 }))],
    })
  );
  const signature = Buffer.from(signFor(organization.id, signedTextOf(manifest)));

  const zip = new ZipFile();
  const options = { mtime: new Date(exported.at), mode: 0o100644 };
  const stopped = new AbortController();
  zip.outputStream.once('close', () => stopped.abort());
  zip.on('error', (error) => zip.outputStream.destroy(error));
  for (const { path, bytes } of [...contents, { path: FILES.manifest, bytes: manifest }, { path: FILES.signature, bytes: signature }]) {
    zip.addBuffer(bytes, path, options);
  }
  for (const { path, file, sizeBytes } of enclosed) {
    // The signal closes the open file if the reader hangs up.
    const open = (done) =>
      done(
        null,
        fs.createReadStream(file, { signal: stopped.signal }).on('error', (error) => zip.emit('error', error))
      );
    zip.addReadStreamLazy(path, { ...options, size: sizeBytes, compress: false }, open);
  }
  zip.end();
  return zip.outputStream;
};
