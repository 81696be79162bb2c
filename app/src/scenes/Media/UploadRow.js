import { ProgressBar } from 'react-native-paper';
import styled from 'styled-components/native';
import { formatSize } from '#rules/media';
import { capitalize } from '#rules/text';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { discardAttachments, isStaged, retryUpload } from '../../recoil/uploads';
import RemoveButton from './RemoveButton';
import { tagOf } from './state';
import Thumbnail from './Thumbnail';

const explain = (upload) => {
  const { failure, unclaimed } = upload;
  if (isStaged(upload)) return 'Open the case to add it, or to remove it.';
  if (failure) return `${failure.message} ${failure.final ? 'The file is still on this device.' : 'It is tried again by itself.'}`;
  return unclaimed ? 'It goes once its report or expense has arrived.' : 'Saved on this device. It uploads by itself.';
};

/** A file on its way: how far it is, or why it waits and what can be done. */
const UploadRow = ({ upload, onOpenCase }) => {
  const sending = upload.progress !== undefined;
  const failed = Boolean(upload.failure) && !sending;
  return (
    <Card>
      <Stack row gap={12} align="flex-start">
        <Picture>
          <Thumbnail item={upload} small />
        </Picture>
        <Stack grow gap={4}>
          <Stack row wrap justify="space-between">
            <Text bold>{`${capitalize(upload.kind)}, ${formatSize(upload.sizeBytes)}`}</Text>
            <Tag {...(isStaged(upload) ? { label: 'not added yet', tone: 'warning' } : tagOf({ upload }))} />
          </Stack>
          {sending ? (
            <Track>
              <ProgressBar progress={upload.progress} aria-label="Upload progress" />
            </Track>
          ) : (
            <Text variant="caption" tone="muted">
              {explain(upload)}
            </Text>
          )}
        </Stack>
      </Stack>
      {(failed || isStaged(upload)) && (
        <Stack row wrap>
          {failed && <Button grow kind="secondary" icon="refresh" label="Retry" onPress={() => retryUpload(upload.id)} />}
          {onOpenCase && <Button grow kind="secondary" label="Open the case" onPress={onOpenCase} />}
        </Stack>
      )}
      {!sending && (upload.failure?.final || upload.unclaimed) && (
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
