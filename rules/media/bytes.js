// Whether a file is a photo or a video that the server will take, by its first bytes. The server's library for this does not run on a phone.

/** How many bytes `kindOfBytes` needs. */
export const HEAD_BYTES = 64;

// The first that matches decides, and those with no kind are formats that look like a video but are refused.
const SIGNATURES = [
  [/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s, 'photo'],
  [/^.{4}ftyp(avif|avis|mif1|heic|heix)/s, 'photo'],
  [/^.{4}ftyp(msf1|hevc|hevx|M4A|M4B|F4A|F4B|crx|3g2)/s, undefined],
  [/^.{4}(ftyp|free|mdat|moov|wide)/s, 'video'],
  // An MKV starts in the same way, and names itself "matroska".
  [/^.E\xdf\xa3.*B\x82.+webm/s, 'video'],
];

/** 'photo', 'video' or undefined, for the first bytes of a file as Latin-1 text. */
export const kindOfBytes = (head) => SIGNATURES.find(([signature]) => signature.test(head))?.[1];
