import { fileTypeFromBlob } from 'file-type';
import { BlobSource } from 'mediabunny';
import { MEDIA_FORMATS } from '#rules/media/media';
import { measureVideo } from '#rules/media/video';

const askForFiles = ({ kinds, limit }) =>
  new Promise((resolve) => {
    const accept = [...MEDIA_FORMATS].filter(([, { kind }]) => kinds.includes(kind)).flatMap(([type, { extension }]) => [type, `.${extension}`]);
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: accept.join(), multiple: limit > 1, hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files]);
    };
    document.body.append(input);
    input.click();
  });

// A file's name proves nothing, so its kind is read from its bytes, as the server will read it.
const describe = async (file) => {
  const kind = MEDIA_FORMATS.get((await fileTypeFromBlob(file).catch(() => undefined))?.mime)?.kind;
  return { kind, file, seconds: kind === 'video' ? await measureVideo(new BlobSource(file)) : undefined };
};

export const pickFromLibrary = async (options) => Promise.all((await askForFiles(options)).map(describe));
