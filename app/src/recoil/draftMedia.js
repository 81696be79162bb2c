import { useEffect } from 'react';
import { hasItem } from '#rules/drafts';
import { MAX_PAGE } from '#rules/input';
import { useAbsentFiles } from './media';
import { useServerData } from './server';
import { useUploads } from './uploads';

const ASK_EVERY = 10_000;

/** A draft's attachments. One that is on its way has its `upload`; another device's is `uploaded`, or else `absent`. */
export const useDraftMedia = ({ id, content: { media } }) => {
  const uploads = useUploads(id);
  const notHere = useAbsentFiles(media);
  const { data: stored = [], refresh } = useServerData(notHere.length > 0 ? `/incidents/${id}/media` : null, { params: { limit: MAX_PAGE } });
  const uploaded = stored.filter(({ uploadState }) => uploadState === 'uploaded');

  const items = media.map((item) => {
    if (!notHere.includes(item.id)) return { ...item, upload: uploads.find((upload) => upload.id === item.id) };
    return hasItem(uploaded, item) ? { ...item, uploadState: 'uploaded' } : { ...item, absent: true };
  });

  const isWaiting = items.some(({ absent }) => absent);
  useEffect(() => {
    const timer = isWaiting && setInterval(refresh, ASK_EVERY);
    return () => clearInterval(timer);
  }, [isWaiting, refresh]);

  return items;
};
