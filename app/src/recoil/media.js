import { useEffect, useState } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';
import { MEDIA_FORMATS } from '#rules/media/media';
import { saveFromServer } from '../services/device/files';
import { newId } from '../services/device/ids';
import { findFile } from '../services/media/files';
import { startUploader } from '../services/media/uploader';
import { forgetViewed, openMedia } from '../services/media/viewing';
import { memberStorage } from '../services/session/storage';
import { onChanceToSync } from '../services/sync/triggers';
import { useEntries } from './entries';
import { reloadShown, send } from './server';
import { isStaged, useUploads } from './uploads';

// An upload leaves the queue before its case has been loaded again. This keeps it on screen in between.
const confirmedState = atom({ key: 'confirmed uploads', default: [] });

/** Sends the member's uploads for as long as it is mounted. */
export const useUploader = () => {
  const setConfirmed = useSetRecoilState(confirmedState);
  useEffect(() => {
    const stop = startUploader((item) => {
      setConfirmed((items) => [...items, item]);
      reloadShown();
    });
    return () => {
      stop();
      setConfirmed([]);
    };
  }, [setConfirmed]);
};

/** The media of a case that the server has, as a source. */
export const useStoredMedia = (incidentId) => useEntries(`/incidents/${incidentId}/media`, incidentId);

/** A case's media as a source, with those still on this device. These carry their `upload`; `staged` ones are not yet confirmed. */
export const useCaseMedia = ({ id: incidentId }) => {
  const source = useStoredMedia(incidentId);
  const uploads = useUploads(incidentId);
  const confirmed = useRecoilValue(confirmedState).filter((item) => item.incidentId === incidentId);

  useEffect(() => {
    for (const { id, sealedAt } of source.items) if (sealedAt) forgetViewed(id).catch(() => {});
  }, [source.items]);

  const items = new Map(source.items.map((item) => [item.id, item]));
  for (const item of confirmed) if (items.get(item.id)?.uploadState !== 'uploaded' && !items.get(item.id)?.sealedAt) items.set(item.id, item);
  for (const upload of uploads) if (!isStaged(upload)) items.set(upload.id, { ...(items.get(upload.id) ?? upload), upload });
  return { ...source, items: [...items.values()], staged: uploads.filter(isStaged) };
};

export const sealMedia = (item, reason) => send('post', `/media/${item.id}/seal`, { id: newId(), reason });

export const withdrawMedia = (item) => send('post', `/incidents/${item.incidentId}/media/${item.id}/withdraw`, {});

export const downloadMedia = (item, name) => saveFromServer(`/media/${item.id}`, {}, `${name}.${MEDIA_FORMATS.get(item.mimeType).extension}`);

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
