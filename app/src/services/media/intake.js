import { lengthProblem, MAX_BYTES, NOT_MEDIA, scaledTo, SHRINK_STEPS, sizeProblem } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { newId } from '../device/ids';
import { memberStorage } from '../session/storage';
import { dropFile, hashOf, keepFile, sizeOf } from './files';
import { decodePicture, encodePicture } from './pictures';

const DISK_FULL = /ENOSPC|no space|enough space|out of space|quota|disk full|insufficient.storage/i;

/** What to tell the member when taking or storing a file failed. */
export const whyNotAttached = (error) => {
  if (error instanceof Problem) return error.message;
  if (DISK_FULL.test(`${error.name} ${error.message}`)) return 'This device is full, so that was not saved. Free some space and try again.';
  return 'That could not be saved. Check that this device has free space, and try again.';
};

const refuse = (message) => {
  if (message) throw invalid({ media: message });
};

// A photo that already fits keeps its own bytes, and with them what the camera noted about it.
const fitPhoto = async ({ file, decode = () => decodePicture(file) }) => {
  const sizeBytes = await sizeOf(file);
  if (sizeBytes <= MAX_BYTES.photo) return file;
  const picture = await decode().catch(() => refuse(`${sizeProblem('photo', sizeBytes)} This device cannot compress its format; save it as a JPEG.`));
  for (const { side, quality } of SHRINK_STEPS) {
    const smaller = await encodePicture(picture, scaledTo(picture, side), quality);
    if ((await sizeOf(smaller)) <= MAX_BYTES.photo) return smaller;
    await dropFile(smaller);
  }
  return file;
};

/** Checks what the camera or the library gave, `{ kind, file, seconds?, decode? }`, and keeps it. Returns it as a report announces it. */
export const takeIn = async (capture) => {
  const { scope } = memberStorage();
  const { kind, seconds, error } = capture;
  if (error) throw error;
  try {
    refuse(kind ? lengthProblem(seconds) : NOT_MEDIA);
    const file = kind === 'photo' ? await fitPhoto(capture) : capture.file;
    const sizeBytes = await sizeOf(file);
    refuse(sizeProblem(kind, sizeBytes));
    const item = { id: newId(), kind, sizeBytes, sha256: await hashOf(file) };
    await keepFile(scope, item, file);
    return item;
  } finally {
    await dropFile(capture.file);
  }
};
