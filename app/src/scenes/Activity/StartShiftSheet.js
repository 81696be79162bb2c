import { sitesInUse } from '#rules/accounts/sites';
import { isOverlong, shiftInput } from '#rules/shifts/shifts';
import { check, time } from '#rules/input';
import { formatAge, toIso } from '#rules/time/clock';
import DateTimeField from '../../components/DateTimeField';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import { useSites } from '../../recoil/organization';
import { startShift } from '../../recoil/shifts';
import { now } from '../../services/session/clock';
import useForm from '../../utils/useForm';
import ShiftSiteField from './ShiftSiteField';

const StartShiftSheet = ({ shifts, onClose }) => {
  const sites = useSites();
  const offered = sitesInUse(sites);
  const likelySite = offered.find(({ id }) => id === shifts.items[0]?.siteId) ?? offered[0];
  const siteOf = (siteId) => sites.find(({ id }) => id === siteId);
  const form = useForm({
    schema: shiftInput.extend({ start: time }),
    initial: { siteId: likelySite?.id, start: toIso(now()) },
    onSubmit: ({ siteId, start }) => startShift(shifts.open, siteOf(siteId), start),
  });
  const start = check(time, form.values.start).data;
  return (
    <FormSheet title="Start shift" form={form} submitLabel="Start" onClose={onClose}>
      <ShiftSiteField form={form} />
      <DateTimeField label="Start" zone={siteOf(form.values.siteId)?.timeZone ?? 'UTC'} {...form.field('start')} />
      {Boolean(start) && isOverlong(start, now()) && <Notice tone="warning" message={`That was ${formatAge(start, now())}. Check the date.`} />}
    </FormSheet>
  );
};

export default StartShiftSheet;
