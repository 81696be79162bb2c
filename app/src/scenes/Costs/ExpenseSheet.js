import { useRef, useState } from 'react';
import { EXPENSE_CATEGORIES, expenseInput } from '#rules/costs/costs';
import { CURRENCIES } from '#rules/costs/money';
import { dateInZone } from '#rules/time/clock';
import DateField from '../../components/DateField';
import FormSheet from '../../components/FormSheet';
import NumberField from '../../components/NumberField';
import PickerField from '../../components/PickerField';
import { bookExpense } from '../../recoil/resources';
import { useUnsent } from '../../recoil/unsent';
import { discardAttachments } from '../../recoil/uploads';
import { now } from '../../services/session/clock';
import useForm from '../../utils/useForm';
import AttachmentsField from '../Media/AttachmentsField';

// No currency is guessed: an amount booked in the wrong one cannot be edited.
const UNCHOSEN = 'Choose';

const ExpenseForm = ({ caseContext, usualCurrency, setUsualCurrency, onClose }) => {
  const booked = useRef(false);
  const [keeping, setKeeping] = useState(false);
  const today = dateInZone(now(), caseContext.site.timeZone);
  const form = useForm({
    schema: expenseInput,
    initial: { currency: usualCurrency ?? undefined, category: EXPENSE_CATEGORIES[0], date: today },
    onSubmit: async (expense) => {
      await bookExpense(caseContext, expense);
      booked.current = true;
      setUsualCurrency(expense.currency);
    },
  });
  const { currency } = form.values;
  const receipt = form.field('receipt');
  const receipts = receipt.value ? [receipt.value] : [];
  const close = () => {
    if (!booked.current) discardAttachments(receipts);
    onClose();
  };
  return (
    <FormSheet title="Add expense" form={{ ...form, busy: form.busy || keeping }} onClose={close}>
      <NumberField label="Amount" {...form.field('amount')} />
      <PickerField
        label="Currency"
        options={currency ? CURRENCIES : [UNCHOSEN, ...CURRENCIES]}
        {...form.field('currency')}
        value={currency ?? UNCHOSEN}
      />
      <PickerField label="Category" options={EXPENSE_CATEGORIES} {...form.field('category')} />
      <DateField label="Date" max={today} {...form.field('date')} />
      <AttachmentsField
        label="Receipt (optional)"
        kinds={['photo']}
        max={1}
        value={receipts}
        onChange={([photo]) => receipt.onChange(photo)}
        onBusy={setKeeping}
        error={receipt.error}
      />
    </FormSheet>
  );
};

const ExpenseSheet = (props) => {
  const [usualCurrency, setUsualCurrency] = useUnsent('currency');
  return usualCurrency !== undefined && <ExpenseForm usualCurrency={usualCurrency} setUsualCurrency={setUsualCurrency} {...props} />;
};

export default ExpenseSheet;
