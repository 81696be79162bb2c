import { useState } from 'react';
import { isOverlong, touchesDay } from '#rules/shifts/shifts';
import { countOf } from '#rules/text';
import { formatDateTime, formatDuration, minutesBetween } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import LoadState from '../../components/LoadState';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { useActivity } from '../../recoil/shifts';
import Amendments, { STRUCK } from './Amendments';
import EntryRow from './EntryRow';
import EntrySheet from './EntrySheet';
import ShiftActions from './ShiftActions';

const Heading = ({ shift, site, now, isOwn, onChange }) => {
  const nameOf = useMemberName();
  const [start, end] = [shift.start, shift.end].map((time) => time && formatDateTime(time, site.timeZone));
  const length = formatDuration(Math.max(0, minutesBetween(shift.start, shift.end ?? now)));
  return (
    <>
      <Stack row align="flex-start">
        <Stack grow gap={4} align="flex-start">
          <Text bold style={shift.voidedAt && STRUCK}>
            {[!isOwn && nameOf(shift.memberId), site.name, length].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" tone="muted">
            {end ? `${start} to ${end}` : `Since ${start}`}
          </Text>
          {shift.pending ? <PendingTag refused={shift.refused} /> : !shift.end && <Tag label="On shift" tone="primary" />}
        </Stack>
        {onChange && <IconButton icon="dots-horizontal" label="Correct or void this shift" onPress={onChange} />}
      </Stack>
      {!shift.voidedAt && isOverlong(shift.start, shift.end ?? now) && (
        <Text variant="caption" tone="warning" bold>
          Longer than a day. If a time is wrong, correct the shift.
        </Text>
      )}
      {Boolean(shift.endReason) && <Text variant="caption">{`Ended by ${nameOf(shift.endedBy)}: ${shift.endReason}`}</Text>}
      <Amendments row={shift} />
    </>
  );
};

/** A shift with its entries of one `day`. Those of its other days are a tap away, or with `startsWhole` there from the start. */
const ShiftCard = ({ shift, site, day, now, startsWhole }) => {
  const entries = useActivity(shift);
  const [isWhole, setWhole] = useState(startsWhole);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const isOwn = shift.memberId === useMember()?.id;
  const stands = !shift.voidedAt && !shift.refused;
  const shown = entries.items.filter(({ start, end }) => isWhole || touchesDay({ start, end: end ?? start }, day, site.timeZone));
  const elsewhere = entries.items.length - shown.length;
  const unknown = !shift.pending && (entries.loading || (entries.error && entries.items.length === 0));
  // An open shift's entries are added from the foot of the Activity tab.
  const takesMissed = isOwn && stands && (Boolean(shift.end) || !startsWhole);
  return (
    <Card testID="shift">
      <Heading {...{ shift, site, now, isOwn }} onChange={stands && (() => setSheet('change'))} />
      {shown.map((entry) => (
        <EntryRow key={entry.id} {...{ shift, site, entry, day }} mayChange={stands} />
      ))}
      {unknown ? <LoadState source={entries} compact /> : entries.items.length === 0 && <Text tone="muted">No entries yet.</Text>}
      {elsewhere > 0 && <Button kind="quiet" label={`Show ${countOf(elsewhere, 'entry', 'entries')} of other days`} onPress={() => setWhole(true)} />}
      {takesMissed && <Button kind="quiet" label="Add a missed entry" onPress={() => setSheet('entry')} />}
      {sheet === 'entry' && <EntrySheet shift={shift} day={day} onClose={close} />}
      {sheet === 'change' && <ShiftActions shift={shift} site={site} entries={entries.items} onClose={close} />}
    </Card>
  );
};

export default ShiftCard;
