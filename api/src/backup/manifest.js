import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { time } from '#rules/input';
import { MIGRATIONS } from '../db/migrate.js';
import { OperatorError } from '../errors.js';

export const FORMAT = 'sims-backup/1';

const manifestShape = z.object({ format: z.string(), madeAt: time, migrations: z.array(z.string()) });

const parseManifest = (folder) => {
  try {
    return manifestShape.parse(JSON.parse(fs.readFileSync(path.join(folder, 'manifest.json'), 'utf8')));
  } catch {
    throw new OperatorError('The backup has no manifest that can be read.');
  }
};

/** The manifest of an unpacked backup, if this version of sims can restore it. */
export const readManifest = (folder) => {
  const manifest = parseManifest(folder);
  if (manifest.format !== FORMAT || manifest.migrations.some((name) => !MIGRATIONS.includes(name))) {
    throw new OperatorError('The backup was made by a newer version of sims. Upgrade sims, then restore it.');
  }
  return manifest;
};
