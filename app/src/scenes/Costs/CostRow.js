import { useState } from 'react';
import { canVoid } from '#rules/access/cases';
import Button from '../../components/Button';
import Card from '../../components/Card';
import PendingTag from '../../components/PendingTag';
import ReasonSheet from '../../components/ReasonSheet';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import { voidEntry } from '../../recoil/resources';
import { useMember } from '../../recoil/session';

const STRUCK = { textDecorationLine: 'line-through' };

const CostRow = ({ caseContext, list, entry, figure, when, children }) => {
  const member = useMember();
  const nameOf = useMemberName();
  const [voiding, setVoiding] = useState(false);
  const voided = Boolean(entry.voidedAt);
  return (
    <Card testID={`${list}-entry`}>
      <Stack row>
        <Stack grow gap={2}>
          <Text bold tone={voided ? 'muted' : 'text'} style={voided && STRUCK}>{`${figure} · ${entry.category}`}</Text>
          <Text variant="caption" tone="muted">{`${nameOf(entry.memberId)} · ${when}`}</Text>
        </Stack>
        {voided && <Tag label="Voided" />}
        {!voided && !entry.refused && member && canVoid(entry, member) && (
          <Button flush kind="quiet" label="Void" aria-label={`Void ${figure}`} onPress={() => setVoiding(true)} />
        )}
      </Stack>
      {voided && <Text variant="caption">{`${nameOf(entry.voidedBy)}: ${entry.voidReason}`}</Text>}
      {entry.pending && (
        <Stack row>
          <PendingTag refused={entry.refused} />
        </Stack>
      )}
      {children}
      {voiding && (
        <ReasonSheet
          title={`Void ${figure}?`}
          message="It stays on the record with your reason, and leaves the totals."
          submitLabel="Void entry"
          danger
          onSubmit={(why) => voidEntry(caseContext, list, entry, why)}
          onClose={() => setVoiding(false)}
        />
      )}
    </Card>
  );
};

export default CostRow;
