import { TIME_CATEGORIES, timeEntryInput } from '#rules/resources/costs';
import FormSheet from '../../components/FormSheet';
import NumberField from '../../components/NumberField';
import PickerField from '../../components/PickerField';
import { bookTime } from '../../recoil/resources';
import useForm from '../../utils/useForm';

/** `timed` is a timer's `{ startedAt, minutes }`. */
const TimeSheet = ({ file, timed, onBooked, onClose }) => {
  const form = useForm({
    schema: timeEntryInput,
    initial: { category: TIME_CATEGORIES[0], ...timed },
    onSubmit: async (entry) => {
      await bookTime(file, entry);
      await onBooked?.();
    },
  });
  return (
    <FormSheet title="Add time" form={form} onClose={onClose}>
      <NumberField label="Minutes" keyboardType="number-pad" {...form.field('minutes')} />
      <PickerField label="Category" options={TIME_CATEGORIES} {...form.field('category')} />
    </FormSheet>
  );
};

export default TimeSheet;
