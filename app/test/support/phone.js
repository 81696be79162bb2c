// The phone behind the mocks of test/mocks/media.js. It lives on `global`, so its disk outlasts a restart of the app.
const fresh = () => ({
  /** Path to bytes; a folder has null. */
  files: new Map(),
  home: '/app-1',
  /** Whose native code blob-util acts out. */
  system: 'ios',
  freeBytes: Infinity,
  permissions: { camera: 'not-determined', microphone: 'not-determined' },
  /** What the member answers when asked for each permission. */
  answers: { camera: 'authorized', microphone: 'authorized' },
  cameras: ['back', 'front'],
  /** How large the camera's next photo is, and how many bytes a pixel takes in a JPEG of quality 100. */
  photoBytes: 2000,
  bytesPerPixel: 0.1,
  /** What the picker answers next, and the options that it was last opened with. */
  library: { didCancel: true },
  libraryOptions: null,
  recorder: null,
  /** Answers blob-util's requests: `({ method, url, headers, form, onProgress })` to `{ status, headers, body }`. */
  network: () => Promise.reject(new Error('The Internet connection appears to be offline.')),
});

global.phone ??= fresh();

export const { phone } = global;

/** Empties the phone, leaving its network as it is. */
export const resetPhone = () => Object.assign(phone, fresh(), { network: phone.network });

let made = 0;

/** Bytes that begin as a JPEG or an MP4 does, and differ on every call. */
export const mediaBytes = (kind, size = 2000) => {
  const bytes = Buffer.alloc(size);
  bytes.write(kind === 'photo' ? 'ffd8ffe0' : '000000106674797069736f6d00000200', 'hex');
  bytes.writeUInt32BE(++made, size - 4);
  return bytes;
};

export const writeFile = (path, bytes) => {
  if (bytes.length > phone.freeBytes) throw new Error(`${path}: write failed: ENOSPC (No space left on device)`);
  phone.files.set(path, bytes);
  return path;
};

export const writeTemporary = (bytes, extension) => writeFile(`${phone.home}/tmp/file ${++made}.${extension}`, bytes);

/** Has the picker answer with these files next. Each is `{ kind, size?, seconds?, bytes? }`. */
export const chooseFromLibrary = (...chosen) => {
  const assets = chosen.map(({ kind, size, seconds = 10, bytes = mediaBytes(kind, size) }) => ({
    fileName: 'chosen',
    width: 3200,
    uri: encodeURI(`file://${writeTemporary(bytes, kind === 'photo' ? 'jpg' : 'mov')}`),
    ...(kind === 'photo' ? { type: 'image/jpg' } : { type: 'video/quicktime', duration: seconds }),
  }));
  phone.library = { assets };
};

/** The paths of the attachments that the app keeps. */
export const keptFiles = () => [...phone.files].filter(([path, bytes]) => bytes && path.includes('/Documents/evidence/')).map(([path]) => path);
