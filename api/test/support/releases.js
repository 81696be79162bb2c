import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';

const FORMATS = fileURLToPath(new URL('../formats', import.meta.url));

export const RELEASES = fs.readdirSync(FORMATS);

/** The path of a file that a released version wrote. */
export const releaseFile = (version, name) => path.join(FORMATS, version, name);

/** Turns a new embedded install's DATA_DIR into one that a released version left. */
export const unpackRelease = (version, dataDir) => {
  fs.rmSync(path.join(dataDir, 'database'), { recursive: true });
  execFileSync('tar', ['-xf', '-', '-C', dataDir], { input: brotliDecompressSync(fs.readFileSync(releaseFile(version, 'data.tar.br'))) });
};
