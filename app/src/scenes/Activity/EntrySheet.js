import { ACTIVITY_LABELS, activityInput } from '#rules/resources/shifts';
import { toIso } from '#rules/time/clock';
import CheckField from '../../components/CheckField';
import ChoiceField from '../../components/ChoiceField';
import DateTimeField from '../../components/DateTimeField';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { useIncidentList } from '../../recoil/incidents';
import { useSite } from '../../recoil/organization';
import { logActivity } from '../../recoil/shifts';
import { now } from '../../services/clock';
import useForm from '../../utils/useForm';

const KINDS = Object.entries(ACTIVITY_LABELS).map(([value, label]) => ({ value, label }));

const EntrySheet = ({ shift, onClose }) => {
  const site = useSite(shift.siteId);
  const incidents = useIncidentList().items.map(({ id, number, title }) => ({ value: id, label: number ? `#${number} ${title}` : title }));
  const latest = () => shift.end ?? toIso(now());
  const form = useForm({
    schema: activityInput,
    initial: { kind: 'patrol', start: latest(), end: null, incidentId: null },
    onSubmit: (entry) => logActivity(shift, site, entry),
  });
  const zone = site?.timeZone ?? 'UTC';
  const hasEnd = form.values.end !== null;
  return (
    <FormSheet title="Add entry" form={form} onClose={onClose}>
      <ChoiceField label="Kind" options={KINDS} {...form.field('kind')} />
      <DateTimeField label="Start" zone={zone} {...form.field('start')} />
      <CheckField label="It has ended" value={hasEnd} onChange={(ended) => form.set('end', ended ? latest() : null)} />
      {hasEnd && <DateTimeField label="End" zone={zone} shortcuts={false} {...form.field('end')} />}
      <TextField label="Note" multiline {...form.field('note')} />
      <SelectField label="Incident" options={[{ value: null, label: 'None' }, ...incidents]} {...form.field('incidentId')} />
    </FormSheet>
  );
};

export default EntrySheet;
