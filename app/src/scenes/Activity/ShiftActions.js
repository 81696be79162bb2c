import { useState } from 'react';
import { z } from 'zod';
import { id, reason, time } from '#rules/input';
import DateTimeField from '../../components/DateTimeField';
import FormSheet from '../../components/FormSheet';
import LinkRow from '../../components/LinkRow';
import ReasonSheet from '../../components/ReasonSheet';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import { useSite } from '../../recoil/organization';
import { correctShift, voidShift } from '../../recoil/shifts';
import useForm from '../../utils/useForm';
import ShiftSiteField from './ShiftSiteField';

const CorrectSheet = ({ place, onClose }) => {
  // The shift as it was when the form opened, so that a colleague's later change is not sent back as an edit.
  const [shift] = useState(place.shift);
  const form = useForm({
    schema: z.object({ siteId: id, start: time, reason, ...(shift.end && { end: time }) }),
    initial: shift,
    onSubmit: (values) => correctShift({ ...place, shift }, values),
  });
  const zone = useSite(form.values.siteId).timeZone;
  return (
    <FormSheet title="Correct shift" form={form} onClose={onClose}>
      <ShiftSiteField form={form} />
      <DateTimeField label="Start" zone={zone} shortcuts={false} {...form.field('start')} />
      {Boolean(shift.end) && <DateTimeField label="End" zone={zone} shortcuts={false} {...form.field('end')} />}
      <TextField label="Reason" multiline {...form.field('reason')} />
    </FormSheet>
  );
};

const VoidSheet = ({ place, onClose }) => (
  <ReasonSheet
    title="Void this shift?"
    message="It stays on the record with its entries and your reason, and its hours no longer count."
    submitLabel="Void shift"
    danger
    onSubmit={(why) => voidShift(place, why)}
    onClose={onClose}
  />
);

const SHEETS = { correct: CorrectSheet, void: VoidSheet };

/** How a shift can be put right, and then the sheet that does it. */
const ShiftActions = ({ onClose, ...place }) => {
  const [chosen, setChosen] = useState(null);
  const Chosen = SHEETS[chosen];
  if (Chosen) return <Chosen place={place} onClose={onClose} />;
  return (
    <Sheet title={`Shift at ${place.site.name}`} onClose={onClose}>
      <Stack>
        <LinkRow icon="pencil-outline" label="Correct" detail="Its site, start or end is wrong" onPress={() => setChosen('correct')} />
        <LinkRow icon="cancel" label="Void" detail="It should not be there at all" onPress={() => setChosen('void')} />
      </Stack>
    </Sheet>
  );
};

export default ShiftActions;
