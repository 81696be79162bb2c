/** A Tag's props for an attachment, or undefined once it is uploaded and not sealed. `upload` is its entry in this device's queue. */
export const tagOf = ({ upload, uploadState, sealedAt, absent }) => {
  if (absent) return { label: 'elsewhere', tone: 'warning' };
  if (upload?.progress !== undefined) return { label: `uploading ${Math.floor(upload.progress * 100)}%`, tone: 'info' };
  if (upload?.failure || uploadState === 'failed') return { label: 'failed', tone: 'danger' };
  if (upload) return { label: 'pending sync', tone: 'warning' };
  if (uploadState === 'pending') return { label: 'pending', tone: 'warning' };
  if (sealedAt) return { label: 'sealed', tone: 'info' };
};
