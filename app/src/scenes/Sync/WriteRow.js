import { showMessage } from 'react-native-flash-message';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LevelTag from '../../components/LevelTag';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { resendReport, useDraft } from '../../recoil/drafts';
import { retryWrite } from '../../recoil/outbox';
import { isStuck } from '../../services/sync/writesByCase';
import { timeOfWrite } from '../../services/sync/wording';
import { canEdit } from './EditWrite';
import { needsAttention } from './status';

const explain = (write, isHeld) => {
  if (write.problem) return [...new Set(Object.values(write.problem.fields ?? [write.problem.message]))].slice(0, 3).join(' ');
  if (isStuck(write)) return 'The server keeps failing on this one. It is still being tried, and your other work goes past it.';
  return isHeld ? 'Waits for an earlier item that needs your attention.' : '';
};

/** A queued write: what it is, why it waits, and what can be done about it. */
const WriteRow = ({ write, isHeld, onShow }) => {
  const troubled = needsAttention(write);
  const reason = explain(write, isHeld);
  const isEdited = Boolean(useDraft(write.id)?.content) && write.kind === 'submit' && Boolean(write.problem);
  const resend = isEdited ? resendReport : retryWrite;
  const retry = () => resend(write.id).catch(({ message }) => showMessage({ message, type: 'danger' }));
  return (
    <Card gap={12}>
      <Touchable onPress={() => onShow('read')}>
        <Stack row>
          <Stack grow gap={6}>
            <Text bold numberOfLines={2}>
              {write.summary}
            </Text>
            <Stack row wrap>
              <PendingTag refused={troubled} />
              {Boolean(write.urgent) && <LevelTag level="critical" />}
              <Text variant="caption" tone="muted">
                {timeOfWrite(write)}
              </Text>
            </Stack>
            {Boolean(reason) && <Text tone={troubled ? 'danger' : 'muted'}>{reason}</Text>}
            {isEdited && <Text tone="muted">You have changed it since. Retry sends it with your changes.</Text>}
          </Stack>
          <Icon name="chevron-right" />
        </Stack>
      </Touchable>
      {troubled && (
        <Stack row wrap>
          {canEdit(write) && <Button grow kind="secondary" icon="pencil-outline" label="Edit" onPress={() => onShow('edit')} />}
          <Button grow kind="secondary" icon="refresh" label="Retry" onPress={retry} />
        </Stack>
      )}
    </Card>
  );
};

export default WriteRow;
