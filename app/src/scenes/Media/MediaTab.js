import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { MAX_MEDIA, TOO_MUCH_MEDIA } from '#rules/media/media';
import { countOf } from '#rules/text';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import LoadState from '../../components/LoadState';
import ScrollBody from '../../components/ScrollBody';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useCaseMedia } from '../../recoil/media';
import { addToCase, stageUploads } from '../../recoil/uploads';
import AttachmentsField from './AttachmentsField';
import Gallery from './Gallery';
import MediaDetails from './MediaDetails';
import UploadRow from './UploadRow';

const AddMedia = ({ incidentId, staged, max }) => {
  const [busy, setBusy] = useState(false);
  const stage = (list) =>
    stageUploads(
      incidentId,
      list.filter(({ id }) => !staged.some((item) => item.id === id))
    );
  const confirm = async () => {
    setBusy(true);
    await addToCase(incidentId, staged).catch(({ message }) => showMessage({ message, type: 'danger' }));
    setBusy(false);
  };
  return (
    <Stack gap={12}>
      <AttachmentsField label={staged.length > 0 ? 'Not added yet' : 'Add to this case'} value={staged} onChange={stage} max={max} />
      {staged.length > 0 && (
        <Stack>
          <Button label={`Add ${countOf(staged.length, 'file')} to the case`} busy={busy} onPress={confirm} />
          <Text variant="caption" tone="muted" center>
            What is added stays on the record, and cannot be deleted.
          </Text>
        </Stack>
      )}
    </Stack>
  );
};

const MediaTab = ({ caseContext }) => {
  const { items, staged, loading, error, refresh } = useCaseMedia(caseContext.incident);
  const failed = items.filter(({ upload }) => upload?.failure);
  const room = MAX_MEDIA - items.filter(({ uploadState }) => uploadState !== 'failed').length;
  return (
    <ScrollBody onRefresh={refresh} gap={20}>
      {failed.map(({ upload }) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {room + staged.length > 0 ? (
        <AddMedia incidentId={caseContext.incident.id} staged={staged} max={room} />
      ) : (
        <Text tone="muted">{TOO_MUCH_MEDIA}</Text>
      )}
      {items.length > 0 && (
        <Field label={`On this case (${items.length})`}>
          <Gallery items={items} details={(item, name) => <MediaDetails caseContext={caseContext} item={item} name={name} />} />
        </Field>
      )}
      {error || (loading && items.length === 0) ? (
        <LoadState source={{ error, refresh }} compact />
      ) : (
        items.length + staged.length === 0 && <EmptyState icon="image-multiple-outline" title="No photos or videos yet" />
      )}
    </ScrollBody>
  );
};

export default MediaTab;
