import { readdirSync } from 'node:fs';

/** Imports every module of a folder, in name order, as `[name, module]` pairs. */
export const importFolder = (folder) =>
  Promise.all(
    readdirSync(folder)
      .filter((file) => file.endsWith('.js'))
      .sort()
      .map(async (file) => [file.slice(0, -'.js'.length), await import(new URL(file, folder))])
  );
