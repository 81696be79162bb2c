// Loaded into a server with --import. While DATA_DIR holds a file named "full", no file can grow and no folder can be made, as on a
// disk without a free block. Filling a real one takes root.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

const inData = (name) => path.join(process.env.DATA_DIR, name);
const isFull = () => fs.existsSync(inData('full'));
const noSpace = (syscall) => Object.assign(new Error(`ENOSPC: no space left on device, ${syscall}`), { code: 'ENOSPC', errno: -28, syscall });

const grows = (descriptor, length, position) => {
  if (!isFull()) return false;
  const stats = fs.fstatSync(descriptor);
  return stats.isFile() && (typeof position !== 'number' || position + length > stats.size);
};

const guard = (owner, name, fails, refuse) => {
  const real = owner[name];
  owner[name] = function (...args) {
    return fails.apply(this, args) ? refuse(noSpace(name), args.at(-1)) : real.apply(this, args);
  };
};
const throwing = (error) => {
  throw error;
};
const callingBack = (error, done) => process.nextTick(done, error);

const handle = await fs.promises.open(new URL(import.meta.url));
await handle.close();

guard(fs, 'writeSync', (descriptor, _bytes, _offset, length, position) => grows(descriptor, length, position), throwing);
guard(fs, 'mkdirSync', (folder) => isFull() && !fs.existsSync(folder), throwing);
guard(fs, 'writeFileSync', isFull, throwing);
guard(fs, 'write', (descriptor) => grows(descriptor), callingBack);
guard(fs, 'writev', (descriptor) => grows(descriptor), callingBack);
guard(Object.getPrototypeOf(handle), 'write', isFull, (error) => Promise.reject(error));
// A file named "free" holds what the disk says it has left, whether that is true or not.
const statfs = fs.statfsSync;
fs.statfsSync = (folder) => {
  if (fs.existsSync(inData('free'))) return { bsize: 1, bavail: Number(fs.readFileSync(inData('free'))) };
  return isFull() ? { bsize: 1, bavail: 0 } : statfs(folder);
};
syncBuiltinESMExports();
