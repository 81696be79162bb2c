import { reason, time } from '#rules/input';
import { shiftEndInput } from '#rules/shifts/shifts';
import { toIso } from '#rules/time/clock';
import DateTimeField from '../../components/DateTimeField';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import { useMemberName, useSite } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { endForgottenShift, endShift, useActivity } from '../../recoil/shifts';
import { now } from '../../services/session/clock';
import useForm from '../../utils/useForm';

const EndShiftSheet = ({ shift, onClose }) => {
  const site = useSite(shift.siteId);
  const nameOf = useMemberName();
  const entries = useActivity(shift).items;
  const isOwn = shift.memberId === useMember()?.id;
  const form = useForm({
    schema: shiftEndInput.extend({ end: time, ...(!isOwn && { reason }) }),
    initial: { end: toIso(now()) },
    onSubmit: (ending) => (isOwn ? endShift({ shift, site, entries }, ending) : endForgottenShift(shift, ending)),
  });
  return (
    <FormSheet title={isOwn ? 'End shift' : `End the shift of ${nameOf(shift.memberId)}`} form={form} submitLabel="End" onClose={onClose}>
      <DateTimeField label="End" zone={site?.timeZone ?? 'UTC'} {...form.field('end')} />
      {!isOwn && <TextField label="Reason" multiline {...form.field('reason')} />}
    </FormSheet>
  );
};

export default EndShiftSheet;
