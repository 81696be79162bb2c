import { TIME_CATEGORIES, timeEntryInput } from '#rules/costs/costs';
import { dateInZone } from '#rules/time/clock';
import DateField from '../../components/DateField';
import FormSheet from '../../components/FormSheet';
import NumberField from '../../components/NumberField';
import PickerField from '../../components/PickerField';
import { bookTime } from '../../recoil/resources';
import { now } from '../../services/session/clock';
import useForm from '../../utils/useForm';

/** `timed` is a timer's `{ startedAt, minutes }`. */
const TimeSheet = ({ caseContext, timed, onBooked, onClose }) => {
  const today = dateInZone(now(), caseContext.site.timeZone);
  const form = useForm({
    schema: timed ? timeEntryInput : timeEntryInput.required({ date: true }),
    initial: { category: TIME_CATEGORIES[0], ...(timed ?? { date: today }) },
    onSubmit: async (entry) => {
      await bookTime(caseContext, entry);
      await onBooked?.();
    },
  });
  return (
    <FormSheet title="Add time" form={form} onClose={onClose}>
      <NumberField label="Minutes" keyboardType="number-pad" {...form.field('minutes')} />
      <PickerField label="Category" options={TIME_CATEGORIES} {...form.field('category')} />
      {!timed && <DateField label="Date" max={today} {...form.field('date')} />}
    </FormSheet>
  );
};

export default TimeSheet;
