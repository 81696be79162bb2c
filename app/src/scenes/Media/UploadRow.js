import { showMessage } from 'react-native-flash-message';
import { ProgressBar } from 'react-native-paper';
import styled from 'styled-components/native';
import { formatSize } from '#rules/media/media';
import { capitalize } from '#rules/text';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { addToCase, discardAttachments, isStaged, retryUpload } from '../../recoil/uploads';
import RemoveButton from './RemoveButton';
import { tagOf } from './state';
import Thumbnail from './Thumbnail';

const explain = (upload, isOfDraft) => {
  const { failure, unclaimed } = upload;
  if (isStaged(upload)) return 'Open the case to add it, or to remove it.';
  if (failure) return `${failure.message} ${failure.final ? 'The file is still on this device.' : 'It is tried again by itself.'}`;
  if (!unclaimed) return 'Saved on this device. It uploads by itself.';
  return isOfDraft
    ? 'Its report was not submitted. Open the draft to finish it.'
    : 'Its report or expense did not bring it to the case. This is the only copy.';
};

/** A file on its way: how far it is, or why it waits and what can be done. A draft's file is removed in its draft. */
const UploadRow = ({ upload, isOfDraft, onOpen }) => {
  const sending = upload.progress !== undefined;
  const failed = Boolean(upload.failure) && !sending;
  const isLeftOut = Boolean(upload.unclaimed) && !sending;
  const isUndecided = isStaged(upload) || isLeftOut;
  const add = () => addToCase(upload.incidentId, [upload]).catch(({ message }) => showMessage({ message, type: 'danger' }));
  return (
    <Card>
      <Stack row gap={12} align="flex-start">
        <Picture>
          <Thumbnail item={upload} small />
        </Picture>
        <Stack grow gap={4}>
          <Stack row wrap justify="space-between">
            <Text bold>{`${capitalize(upload.kind)}, ${formatSize(upload.sizeBytes)}`}</Text>
            <Tag {...(isUndecided ? { label: 'not added yet', tone: 'warning' } : tagOf({ upload }))} />
          </Stack>
          {sending ? (
            <Track>
              <ProgressBar progress={upload.progress} aria-label="Upload progress" />
            </Track>
          ) : (
            <Text variant="caption" tone="muted">
              {explain(upload, isOfDraft)}
            </Text>
          )}
        </Stack>
      </Stack>
      {(failed || isUndecided) && (
        <Stack row wrap>
          {failed && <Button grow kind="secondary" icon="refresh" label="Retry" onPress={() => retryUpload(upload.id)} />}
          {isLeftOut && !isOfDraft && <Button grow kind="secondary" label="Add to the case" onPress={add} />}
          {onOpen && <Button grow kind="secondary" label={isOfDraft ? 'Open the draft' : 'Open the case'} onPress={onOpen} />}
        </Stack>
      )}
      {!sending && !isOfDraft && (upload.failure?.final || upload.unclaimed) && (
        <RemoveButton kind="quiet" item={upload} onRemove={() => discardAttachments([upload])} />
      )}
    </Card>
  );
};

const Picture = styled.View`
  width: 56px;
`;

const Track = styled.View`
  height: 4px;
  margin-top: 12px;
`;

export default UploadRow;
