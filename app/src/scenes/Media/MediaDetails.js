import { useState } from 'react';
import { canOpenMedia, permissionsFor } from '#rules/access/cases';
import { formatLength, formatSize } from '#rules/media/media';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ReasonSheet from '../../components/ReasonSheet';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { downloadMedia, sealMedia, withdrawMedia } from '../../recoil/media';
import { useMemberName } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import useForm from '../../utils/useForm';
import { tagOf } from './state';

/** What the viewer says under an item of a case: where it came from, its hash, and what can be done with it. */
const MediaDetails = ({ caseContext, item, name }) => {
  const member = useMember();
  const nameOf = useMemberName();
  const [sealing, setSealing] = useState(false);
  const download = useForm({ onSubmit: () => downloadMedia(item, `Incident ${caseContext.incident.number} ${name}`) });
  const withdrawal = useForm({ onSubmit: () => withdrawMedia(item) });
  const problem = download.error ?? withdrawal.error;
  const timeOf = (time) => time && formatDateTime(time, caseContext.site.timeZone);
  const tag = !item.sealedAt && tagOf(item);
  const facts = [timeOf(item.createdAt), item.durationSeconds && formatLength(item.durationSeconds), formatSize(item.sizeBytes)];
  const canSeal = permissionsFor(caseContext, member).seal && Boolean(item.createdAt) && !item.sealedAt;
  const canWithdraw = item.uploadState === 'pending' && item.memberId === member.id && !item.upload;

  return (
    <Stack>
      <Stack gap={2}>
        <Stack row wrap justify="space-between" gap={2}>
          <Text bold>{item.createdAt ? `Added by ${nameOf(item.memberId)}` : 'Saved on this device'}</Text>
          {tag && <Tag {...tag} />}
        </Stack>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        {Boolean(item.sealedAt) && (
          <Text variant="caption" numberOfLines={4}>{`Sealed by ${nameOf(item.sealedBy)}, ${timeOf(item.sealedAt)}: ${item.sealReason}`}</Text>
        )}
        <Text variant="caption" tone="muted" selectable>
          {`SHA-256 ${item.sha256}`}
        </Text>
      </Stack>
      {Boolean(problem) && <Notice tone="danger" message={problem} />}
      <Stack row wrap>
        {canOpenMedia(item, member) && (
          <Button grow kind="secondary" icon="download-outline" label="Download" busy={download.busy} onPress={download.submit} />
        )}
        {canWithdraw && <Button grow kind="secondary" label="I no longer have this file" busy={withdrawal.busy} onPress={withdrawal.submit} />}
        {canSeal && <Button grow kind="danger" icon="lock-outline" label="Seal" onPress={() => setSealing(true)} />}
      </Stack>
      {sealing && (
        <ReasonSheet
          danger
          title={`Seal this ${item.kind}?`}
          message="It stays stored, but only directors can open it. Everyone else, and every export, gets just its hash. This cannot be undone."
          submitLabel={`Seal ${item.kind}`}
          onSubmit={({ reason }) => sealMedia(item, reason)}
          onClose={() => setSealing(false)}
        />
      )}
    </Stack>
  );
};

export default MediaDetails;
