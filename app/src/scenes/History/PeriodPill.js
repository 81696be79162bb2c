import { useState } from 'react';
import { periodInput } from '#rules/history/requests';
import { formatDate } from '#rules/time/clock';
import DateField from '../../components/DateField';
import FormSheet from '../../components/FormSheet';
import HeaderPill from '../../components/HeaderPill';
import useForm from '../../utils/useForm';

const nameOf = ({ from, to }) => {
  if (from && to) return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
  return from ? `From ${formatDate(from)}` : to && `Until ${formatDate(to)}`;
};

const PeriodSheet = ({ value, zone, onChange, onClose }) => {
  const form = useForm({ schema: periodInput, initial: value, onSubmit: onChange });
  return (
    <FormSheet
      title="Dates"
      message={`Whole days, in ${zone.replace(/_/g, ' ')}. Either may be empty.`}
      form={{ ...form, dirty: false }}
      submitLabel="Show"
      onClose={onClose}>
      <DateField label="From" clearable {...form.field('from')} />
      <DateField label="To" clearable {...form.field('to')} />
    </FormSheet>
  );
};

/** A filter by days, `{ from, to }`, either of which may be open. */
const PeriodPill = (props) => {
  const [open, setOpen] = useState(false);
  const name = nameOf(props.value);
  return (
    <>
      <HeaderPill
        label={name || 'Dates'}
        aria-label={`Dates: ${name || 'Any'}`}
        iconAfter="chevron-down"
        selected={Boolean(name)}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

export default PeriodPill;
