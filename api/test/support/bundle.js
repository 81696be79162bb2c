import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { extractText } from 'unpdf';
import yauzl from 'yauzl';
import { ZipFile } from 'yazl';
import { fetchFile } from './media.js';

/** A zip's files, as a Map from name to bytes. */
export const unzip = async (bytes) => {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve) => zip.on('entry', (entry) => entries.push(entry)).on('end', resolve));
  const read = async (entry) => [entry.fileName, await buffer(await promisify(zip.openReadStream).call(zip, entry))];
  return new Map(await Promise.all(entries.map(read)));
};

/** A zip of `[name, bytes, options?]` entries, where no bytes mean a folder. */
export const zipOf = (entries, options) => {
  const zip = new ZipFile();
  for (const [name, bytes, own] of entries) {
    if (bytes) zip.addBuffer(Buffer.from(bytes), name, { ...options, ...own });
    else zip.addEmptyDirectory(name);
  }
  zip.end({ forceZip64Format: Boolean(options?.forceZip64Format) });
  return buffer(zip.outputStream);
};

/** A PDF's text, with each run of white space as one space. */
export const textOfPdf = async (bytes) => (await extractText(new Uint8Array(bytes), { mergePages: true })).text.replace(/\s+/g, ' ');

/** A case's bundle as a member exports it: its `zip`, its `files` and the `text` of its PDF. */
export const exportCase = async (member, id) => {
  const { status, body: zip } = await fetchFile(member, `/incidents/${id}/export`);
  if (status !== 200) throw new Error(`The export answered ${status}: ${zip}`);
  const files = await unzip(zip);
  return { zip, files, text: await textOfPdf(files.get('case.pdf')) };
};
