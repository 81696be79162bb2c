import { activityInput } from '#rules/shifts/activity';
import { latestTimeOnDay } from '#rules/shifts/shifts';
import { toIso } from '#rules/time/clock';
import FormSheet from '../../components/FormSheet';
import { useSite } from '../../recoil/organization';
import { logActivity } from '../../recoil/shifts';
import { now } from '../../services/session/clock';
import useForm from '../../utils/useForm';
import CaseField from './CaseField';
import EntryFields from './EntryFields';

/** A new entry. A missed one starts out on the `day` that it was missed on. */
const EntrySheet = ({ shift, day, onClose }) => {
  const site = useSite(shift.siteId);
  const zone = site?.timeZone ?? 'UTC';
  const latest = () => (day ? latestTimeOnDay(shift, day, { now: toIso(now()), zone }) : toIso(now()));
  const form = useForm({
    schema: activityInput,
    initial: { kind: 'patrol', start: latest(), end: null, incidentId: null },
    onSubmit: (entry) => logActivity({ shift, site }, entry),
  });
  return (
    <FormSheet title="Add entry" form={form} onClose={onClose}>
      <EntryFields form={form} zone={zone} shortcuts={!day} likelyEnd={latest} />
      <CaseField {...form.field('incidentId')} />
    </FormSheet>
  );
};

export default EntrySheet;
