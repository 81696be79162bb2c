// Each mock has the shape of the installed library, and fails where its native code does.
jest.mock('react-native-blob-util', () => {
  const { createHash } = require('node:crypto');
  const { phone, writeFile } = require('../support/phone');
  const WRAPPED = 'ReactNativeBlobUtil-file://';
  const read = (path) => {
    if (!phone.files.get(path)) throw new Error(`No such file '${path}'`);
    return phone.files.get(path);
  };
  const fs = {
    get dirs() {
      return { DocumentDir: `${phone.home}/Documents`, CacheDir: `${phone.home}/Caches` };
    },
    exists: async (path) => phone.files.has(path),
    ls: async (folder) => [...phone.files.keys()].filter((path) => path.startsWith(`${folder}/`)).map((path) => path.slice(folder.length + 1)),
    stat: async (path) => ({ path, type: 'file', size: read(path).length }),
    hash: async (path, algorithm) => createHash(algorithm).update(read(path)).digest('hex'),
    readFile: async (path, encoding) => read(path).toString(encoding),
    writeFile: async (path, data, encoding) => void writeFile(path, Buffer.from(data, encoding)),
    slice: async (path, destination, start, end) => writeFile(destination, read(path).subarray(start, end)),
    df: async () => (phone.system === 'android' ? { internal_free: String(phone.freeBytes) } : { free: phone.freeBytes }),
    unlink: async (path) => {
      if (!phone.files.delete(path)) throw new Error(`Failed to delete '${path}'`);
    },
    mkdir: async (path) => {
      if (phone.files.has(path)) throw Object.assign(new Error(`Folder '${path}' already exists`), { code: 'EEXIST' });
      phone.files.set(path, null);
    },
    mv: async (path, destination) => {
      const folder = destination.slice(0, destination.lastIndexOf('/'));
      if (!phone.files.has(folder) && !Object.values(fs.dirs).includes(folder))
        throw new Error("mv failed because the destination directory doesn't exist");
      if (phone.files.has(destination)) throw new Error('An item with the same name already exists.');
      phone.files.set(destination, read(path));
      phone.files.delete(path);
    },
  };
  // Android copies a form into the cache first. If that does not fit, the body is empty and the part that fitted stays.
  let copies = 0;
  const formOf = (parts) => {
    const form = Object.fromEntries(parts.map(({ name, filename, data }) => [name, filename ? read(data.slice(WRAPPED.length)) : data]));
    if (phone.system !== 'android') return { form };
    const copy = writeFile(`${fs.dirs.CacheDir}/rnfb-form-tmp${++copies}`, form.file.subarray(0, phone.freeBytes));
    return form.file.length > phone.freeBytes ? { form: {} } : { form, copy };
  };
  const fetchWith = (options) => (method, url, headers, parts) => {
    let cancel;
    let reportProgress;
    const exchange = async () => {
      await null;
      const { form, copy } = parts ? formOf(parts) : {};
      const reply = await phone.network({ method, url, headers, form, onProgress: (sent, total) => reportProgress?.(sent, total) });
      phone.files.delete(copy);
      const body = Buffer.from(typeof reply.body === 'string' || Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body));
      if (options.path) writeFile(options.path, body);
      const info = () => ({ status: reply.status, headers: { ...reply.headers } });
      return { info, path: () => options.path ?? null, text: () => body.toString(), json: () => JSON.parse(body) };
    };
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      exchange().then(resolve, reject);
    });
    const uploadProgress = (_pace, listener) => {
      reportProgress = listener;
      return task;
    };
    return Object.assign(task, { cancel, uploadProgress });
  };
  const blobUtil = {
    fs,
    wrap: (path) => WRAPPED + path,
    fetch: fetchWith({}),
    config: (options) => ({ fetch: fetchWith(options) }),
    ios: { excludeFromBackupKey: jest.fn(async () => {}), presentOptionsMenu: jest.fn(async () => {}), openDocument: jest.fn(async () => {}) },
    android: { actionViewIntent: jest.fn(async () => true) },
    MediaCollection: { copyToMediaStore: jest.fn(async () => 'content://media/external/downloads/1') },
  };
  return { __esModule: true, default: blobUtil };
});

jest.mock('react-native-nitro-image', () => {
  const { mediaBytes, phone, writeTemporary } = require('../support/phone');
  const imageOf = (width, height) => ({
    width,
    height,
    resizeAsync: async (newWidth, newHeight) => imageOf(newWidth, newHeight),
    saveToTemporaryFileAsync: async (format, quality) =>
      writeTemporary(mediaBytes('photo', Math.round((width * height * phone.bytesPerPixel * quality) / 100)), format),
  });
  const loadFromFileAsync = async (path) => {
    if (!phone.files.get(path)) throw new Error(`Failed to load Image from file! (Path: ${path})`);
    return imageOf(3024, 4032);
  };
  return { Images: { loadFromFileAsync } };
});

jest.mock('react-native-image-picker', () => {
  const { phone, writeFile } = require('../support/phone');
  const launchImageLibrary = async (options) => {
    // As on Android, where a spare copy of each video is left behind.
    for (const [index, { duration }] of (phone.library.assets ?? []).entries()) {
      if (duration) writeFile(`${phone.home}/Caches/rn_image_picker_lib_temp_${index}.mp4`, Buffer.alloc(1));
    }
    phone.libraryOptions = options;
    return phone.library;
  };
  return { launchImageLibrary };
});

jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: () => {} }));

jest.mock('react-native-video', () => ({ __esModule: true, default: 'Video' }));

jest.mock('react-native-vision-camera', () => {
  const { createElement, useCallback, useEffect, useState } = require('react');
  const { Images } = require('react-native-nitro-image');
  const { mediaBytes, phone, writeFile, writeTemporary } = require('../support/phone');
  let attached = [];
  let recordings = 0;
  const assertAttached = (output) => {
    if (!attached.includes(output)) throw new Error('The output is not yet attached to a Camera Session!');
  };

  const permissionHook = (name) => () => {
    const [status, setStatus] = useState(phone.permissions[name]);
    const requestPermission = useCallback(async () => {
      if (phone.permissions[name] === 'not-determined') phone.permissions[name] = phone.answers[name];
      setStatus(phone.permissions[name]);
      return phone.permissions[name] === 'authorized';
    }, []);
    return { status, requestPermission, hasPermission: status === 'authorized', canRequestPermission: status === 'not-determined' };
  };

  const photoOutput = {
    capturePhoto: async () => {
      assertAttached(photoOutput);
      let file;
      return {
        saveToTemporaryFileAsync: async () => (file = writeTemporary(mediaBytes('photo', phone.photoBytes), 'jpg')),
        toImageAsync: () => Images.loadFromFileAsync(file),
        dispose: () => (file = undefined),
      };
    },
  };

  const createRecorder = async (settings) => {
    assertAttached(videoOutput);
    const recorder = {
      settings,
      filePath: `${phone.home}/tmp/recording ${++recordings}.mp4`,
      isRecording: false,
      startRecording: async (onFinished, onError) => {
        recorder.isRecording = true;
        // iOS reports a lock or an app switch as an error, and leaves the file whole.
        recorder.finish = (reason, bytes = mediaBytes('video')) => {
          recorder.isRecording = false;
          writeFile(recorder.filePath, bytes);
          if (reason instanceof Error) onError(reason);
          else onFinished(recorder.filePath, reason);
        };
      },
      stopRecording: async () => recorder.finish('stopped'),
    };
    return (phone.recorder = recorder);
  };
  const videoOutput = { createRecorder, getSupportedVideoCodecs: () => ['h265', 'h264'], setOutputSettings: jest.fn(async () => {}) };

  const Camera = ({ outputs, isActive, onStarted, ...props }) => {
    attached = outputs;
    useEffect(() => {
      if (isActive) onStarted();
    }, [isActive, onStarted]);
    return createElement('Camera', { testID: 'camera', ...props });
  };

  const useVideoOutput = ({ enableAudio }) => {
    if (enableAudio && phone.permissions.microphone !== 'authorized') throw new Error('Audio Permission not yet granted!');
    return videoOutput;
  };

  return {
    Camera,
    useCameraPermission: permissionHook('camera'),
    useMicrophonePermission: permissionHook('microphone'),
    useCameraDevice: (position) => (phone.cameras.includes(position) ? { id: position, position, hasTorch: position === 'back' } : undefined),
    usePhotoOutput: () => photoOutput,
    useVideoOutput,
  };
});
