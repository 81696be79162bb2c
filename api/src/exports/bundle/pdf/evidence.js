import { threadsOf } from '#rules/cases/threads';
import { formatLength, formatSize, mediaTitle } from '#rules/media/media';
import { foldRows } from '#rules/record/fold';
import { reducePhoto } from '../../../evidence/images.js';
import { entry, label, picture, remark, section, small, strong, warning } from './blocks.js';

const LONGEST_SIDE = 1400;

const WITHHELD = {
  sealed: () => warning('Sealed by a director. Only its hash is given.'),
  absent: ({ uploadState }) =>
    warning(
      `${uploadState === 'failed' ? 'This file was refused by the server, or withdrawn before its upload' : 'This file had not reached the server'}. Only its hash is given.`
    ),
  lost: () => warning('The record notes this file as lost or damaged. Only its hash is given.'),
  damaged: () => warning('The stored file no longer matches its hash. It is left out, and so this bundle will not verify.'),
};

// The original is in the bundle all the same.
const UNSHOWN = {
  format: 'This format cannot be shown here. Open the original file.',
  size: 'This picture has too many pixels to be shown here. Open the original file.',
};

/** "Photo 2": what each of a case's media is called, by id. */
export const mediaNames = (media) => new Map(media.map((item, index) => [item.id, mediaTitle(item, index)]));

export const photosAndVideos = async ({ media, nameOf, when }) => {
  const names = mediaNames(media);
  const rows = [];
  for (const item of media) {
    const isPhoto = item.file && item.kind === 'photo';
    const { obstacle, ...preview } = isPhoto ? await reducePhoto(item.file, { side: LONGEST_SIDE, fit: 'inside' }) : {};
    const size = [formatSize(item.sizeBytes), item.durationSeconds != null && formatLength(item.durationSeconds)].filter(Boolean).join(', ');
    if (preview.data) rows.push(picture(preview));
    rows.push(
      entry(
        [label(names.get(item.id)), small(size)],
        `Attached by ${nameOf(item.memberId)} on ${when(item.createdAt)}`,
        item.withheld ? WITHHELD[item.withheld](item) : small(item.path),
        remark(UNSHOWN[obstacle]),
        small(`SHA-256 ${item.sha256}`)
      )
    );
  }
  return section('Photos and videos', rows, 'None were attached.');
};

export const notes = ({ history, nameOf, when }) => {
  const row = ({ authorId, createdAt, text }, mark) => entry([strong(nameOf(authorId)), small(when(createdAt))], mark, text);
  const rows = threadsOf(foldRows(history, 'note'))
    .reverse()
    .flatMap(({ amendments, ...note }) => [
      { ...row(note, amendments.length > 0 && remark('Amended below')), leads: amendments.length > 0 },
      ...amendments.map((amendment) => row(amendment, remark('Amendment to the note above'))),
    ]);
  return section('Notes', rows, 'No note was added.');
};
