import { z } from 'zod';
import { id, oneOf, text } from '../input.js';
import { capitalize } from '../text.js';

const MB = 1024 * 1024;

export const MEDIA_KINDS = ['photo', 'video'];
export const MAX_MEDIA = 50;
export const MAX_BYTES = { photo: 4 * MB, video: 200 * MB };
export const MAX_VIDEO_SECONDS = 120;
export const TOO_MUCH_MEDIA = `An incident holds at most ${MAX_MEDIA} photos and videos.`;
export const NOT_MEDIA = 'This file is not a photo (JPEG, PNG, WebP, GIF, HEIC, AVIF) or a video (MP4, QuickTime, WebM, 3GP).';

/** The formats that are stored, by media type. None of them can carry a script. */
export const MEDIA_FORMATS = new Map([
  ['image/jpeg', { kind: 'photo', extension: 'jpg' }],
  ['image/png', { kind: 'photo', extension: 'png' }],
  ['image/webp', { kind: 'photo', extension: 'webp' }],
  ['image/gif', { kind: 'photo', extension: 'gif' }],
  ['image/heic', { kind: 'photo', extension: 'heic' }],
  ['image/heif', { kind: 'photo', extension: 'heif' }],
  ['image/avif', { kind: 'photo', extension: 'avif' }],
  ['video/mp4', { kind: 'video', extension: 'mp4' }],
  ['video/x-m4v', { kind: 'video', extension: 'm4v' }],
  ['video/quicktime', { kind: 'video', extension: 'mov' }],
  ['video/webm', { kind: 'video', extension: 'webm' }],
  ['video/3gpp', { kind: 'video', extension: '3gp' }],
]);

/** How a photo that is too large is tried again as a JPEG, by longest side and quality. Even pure noise fits at the last step. */
export const SHRINK_STEPS = [
  { side: 4096, quality: 85 },
  { side: 3200, quality: 80 },
  { side: 2400, quality: 75 },
  { side: 1600, quality: 70 },
];

/** The size of a picture scaled down, if need be, so that its longest side is `side`. */
export const scaledTo = ({ width, height }, side) => {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
};

/** "820 KB", "3.2 MB". It rounds up, so that a file over a limit never reads as within it. */
export const formatSize = (bytes) => (bytes < MB ? `${Math.ceil(bytes / 1024)} KB` : `${Math.ceil((bytes / MB) * 10) / 10} MB`);

/** "1:05". */
export const formatLength = (seconds) => `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** Why a file of this size cannot be attached, or undefined. */
export const sizeProblem = (kind, sizeBytes) => {
  if (sizeBytes < 1) return 'This file is empty.';
  if (sizeBytes > MAX_BYTES[kind]) return `This ${kind} is ${formatSize(sizeBytes)}. The limit is ${formatSize(MAX_BYTES[kind])}.`;
};

/** Why a video of this length cannot be attached, or undefined. Whole seconds count, since a recorder stops a few frames late. */
export const lengthProblem = (seconds) =>
  Math.floor(seconds) > MAX_VIDEO_SECONDS
    ? `This video is ${formatLength(seconds)} long. Trim it to ${MAX_VIDEO_SECONDS / 60} minutes or less.`
    : undefined;

/** A file that is still on the phone, as a report or an expense announces it. */
export const announcedMedia = z
  .object({
    id,
    kind: oneOf(MEDIA_KINDS),
    sizeBytes: z.int('Give the size in bytes.'),
    sha256: text(64)
      .toLowerCase()
      .regex(/^[0-9a-f]{64}$/, 'Give the SHA-256 as 64 hexadecimal digits.'),
  })
  .superRefine(({ kind, sizeBytes }, context) => {
    const message = sizeProblem(kind, sizeBytes);
    if (message) context.addIssue({ code: 'custom', path: ['sizeBytes'], message });
  });

/** "Photo 2": what people call an item, by its place in the list. */
export const mediaTitle = (item, index) => `${capitalize(item.kind)} ${index + 1}`;

/** The name under which a stored item is saved or exported. */
export const mediaFileName = (item) => `${item.id}.${MEDIA_FORMATS.get(item.mimeType).extension}`;
