import { showMessage } from 'react-native-flash-message';
import { MINUTE } from '#rules/time/clock';
import { download, safeFileName } from '../session/download';

const handOver = (fileName, blob) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: safeFileName(fileName) }).click();
  // The browser reads the blob some time after the click, and does not say when.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
};

export const saveFromServer = async (path, params, fileName) => {
  const reply = await download(path, params, async ({ url, headers }) => {
    const response = await fetch(url, { headers });
    const blob = await response.blob();
    return { status: response.status, headers: Object.fromEntries(response.headers), readText: () => blob.text(), blob };
  });
  handOver(fileName, reply.blob);
};

export const saveText = async (fileName, text, mimeType) => handOver(fileName, new Blob([text], { type: mimeType }));

// Many desktop browsers have no share sheet, and all have a clipboard.
export const shareText = async (text) => {
  await navigator.clipboard.writeText(text);
  showMessage({ message: 'Copied. Paste it into a message.', type: 'success' });
};
