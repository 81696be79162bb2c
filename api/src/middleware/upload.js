import { promisify } from 'node:util';
import multer from 'multer';
import { formatSize, MAX_BYTES } from '#rules/media';
import { invalid, Problem } from '#rules/problem';
import { INCOMING } from '../services/evidence.js';
import { makeFolder } from '../utils/files.js';

const FORM_BYTES = 64 * 1024;
const ONE_FILE = 'Send one photo or video, as the part "file" of a multipart form.';

const readForm = promisify(
  multer({
    storage: multer.diskStorage({ destination: (_req, _file, done) => done(null, INCOMING), flush: true }),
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
  if (req.get('Content-Length') > MAX_BYTES.video + FORM_BYTES) throw tooLarge();
  makeFolder(INCOMING);
  await readForm(req, res).catch((error) => Promise.reject(toProblem(error)));
  if (!req.file) throw invalid({ file: ONE_FILE });
  return req.file;
};
