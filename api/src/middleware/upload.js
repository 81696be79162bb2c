import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import multer from 'multer';
import { formatSize, MAX_BYTES } from '#rules/media/media';
import { invalid, Problem } from '#rules/problem';
import { INCOMING } from '../evidence/storage.js';
import { withRoom } from '../evidence/upload-room.js';

const FORM_BYTES = 64 * 1024;
const ONE_FILE = 'Send one photo or video, as the part "file" of a multipart form.';

const readForm = promisify(
  multer({
    storage: multer.diskStorage({
      destination: (_req, _file, done) => done(null, INCOMING),
      filename: (req, _file, done) => done(null, req.incomingName),
      flush: true,
    }),
    limits: { fileSize: MAX_BYTES.video, files: 1, fields: 16, fieldSize: 1024, fieldNestingDepth: 0 },
  }).single('file')
);

const tooLarge = () => new Problem('too_large', `This file is larger than ${formatSize(MAX_BYTES.video)}.`);

const toProblem = (error) => {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  if (error instanceof multer.MulterError) return invalid({ file: ONE_FILE });
  return error.syscall && error.code !== 'ECONNRESET' ? error : new Problem('unreadable', 'The upload was cut off, or is not a multipart form.');
};

/** Streams a form's `file` into incoming/ and syncs it, leaving the other fields in `req.body`. If it fails, no file is left. */
export const receiveFile = async (req, res) => {
  const declared = Number(req.get('Content-Length') ?? MAX_BYTES.video);
  if (declared > MAX_BYTES.video + FORM_BYTES) throw tooLarge();
  req.incomingName = randomBytes(16).toString('hex');
  const upload = { memberId: req.member.id, file: path.join(INCOMING, req.incomingName), bytes: declared };
  await withRoom(upload, () =>
    readForm(req, res).catch(async (error) => {
      // Multer leaves the file behind when it is the writing that failed.
      await fs.promises.rm(upload.file, { force: true });
      throw toProblem(error);
    })
  );
  if (!req.file) throw invalid({ file: ONE_FILE });
  return req.file;
};
