import { useEffect, useState } from 'react';
import { findFile } from '../services/media/files';
import { openMedia } from '../services/media/viewing';
import { memberStorage } from '../services/storage';
import { onChanceToSync } from '../services/triggers';

/** An attachment, or null, for an Image or a Video: `{ source, loading, progress, error, refresh }`. No `source` means no file. */
export const useMediaSource = (item, size) => {
  const { id, kind, uploadState } = item ?? {};
  const [state, setState] = useState({ loading: true });
  const [tries, setTries] = useState(0);
  const refresh = () => setTries((count) => count + 1);

  useEffect(() => {
    if (!id) return;
    const control = new AbortController();
    const show = (next) => control.signal.aborted || setState({ id, ...next });
    const onProgress = (progress) => show({ loading: true, progress });
    const opening = openMedia({ id, kind, uploadState }, { size, signal: control.signal, onProgress });
    opening.then(
      (opened) => show({ source: opened?.source }),
      (error) => show({ error })
    );
    return () => {
      control.abort();
      opening.then((opened) => opened?.release?.()).catch(() => {});
    };
  }, [id, kind, uploadState, size, tries]);

  const offline = state.error?.code === 'offline';
  useEffect(() => (offline ? onChanceToSync(() => setTries((count) => count + 1)) : undefined), [offline]);

  return state.id === id ? { ...state, refresh } : { loading: true };
};

/** The ids of those attachments whose files are not on this device, as in a draft that was begun on another. */
export const useAbsentFiles = (list) => {
  const [absent, setAbsent] = useState([]);
  const items = JSON.stringify(list.map(({ id, kind }) => ({ id, kind })));
  useEffect(() => {
    let wanted = true;
    const { scope } = memberStorage();
    Promise.all(JSON.parse(items).map(async (item) => ((await findFile(scope, item)) ? [] : [item.id]))).then(
      (ids) => wanted && setAbsent((before) => (String(before) === String(ids.flat()) ? before : ids.flat()))
    );
    return () => (wanted = false);
  }, [items]);
  return absent.filter((id) => list.some((item) => item.id === id));
};
