import Tag from './Tag';

/** Marks work that is still on this phone. */
const PendingTag = ({ refused }) =>
  refused ? (
    <Tag label="not sent" tone="danger" icon="alert-circle-outline" />
  ) : (
    <Tag label="pending sync" tone="warning" icon="cloud-upload-outline" />
  );

export default PendingTag;
