import { useState } from 'react';
import { standing } from '#rules/resources/costs';
import { formatMoney, totalsByCurrency } from '#rules/resources/money';
import { formatDate, formatDateTime, formatDuration } from '#rules/time/clock';
import Button from '../../components/Button';
import LoadState from '../../components/LoadState';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useCaseEntries } from '../../recoil/resources';
import CostRow from './CostRow';
import ExpenseSheet from './ExpenseSheet';
import Receipt from './Receipt';
import Timer from './Timer';
import TimeSheet from './TimeSheet';

const AT_RIGHT = { textAlign: 'right' };

const Ledger = ({ title, total, source, none, controls, row }) => (
  <Section title={title} aside={Boolean(total) && <Text bold style={AT_RIGHT}>{`Total ${total}`}</Text>}>
    {controls}
    {source.items.map(row)}
    {source.error || source.loading ? <LoadState source={source} compact /> : source.items.length === 0 && <Text tone="muted">{none}</Text>}
  </Section>
);

const CostsTab = ({ file }) => {
  const time = useCaseEntries(file, 'time');
  const expenses = useCaseEntries(file, 'expenses');
  const [adding, setAdding] = useState(null);
  const counted = (source) => standing(source.items).filter(({ refused }) => !refused);
  const minutes = counted(time).reduce((sum, entry) => sum + entry.minutes, 0);
  const zone = file.site?.timeZone ?? 'UTC';
  const close = () => setAdding(null);

  return (
    <ScrollBody gap={24} onRefresh={() => Promise.all([time.refresh(), expenses.refresh()])}>
      <Ledger
        title="Time"
        total={minutes > 0 && formatDuration(minutes)}
        source={time}
        none="No time booked yet."
        controls={<Timer file={file} onAddTime={() => setAdding('time')} />}
        row={(entry) => (
          <CostRow
            key={entry.id}
            file={file}
            list="time"
            entry={entry}
            figure={formatDuration(entry.minutes)}
            when={formatDateTime(entry.startedAt ?? entry.workedAt ?? entry.createdAt, zone)}
          />
        )}
      />
      <Ledger
        title="Expenses"
        total={totalsByCurrency(counted(expenses)).map(formatMoney).join('\nand ')}
        source={expenses}
        none="No expenses yet."
        controls={<Button kind="secondary" icon="plus" label="Add expense" onPress={() => setAdding('expense')} />}
        row={(entry) => (
          <CostRow key={entry.id} file={file} list="expenses" entry={entry} figure={formatMoney(entry)} when={formatDate(entry.date)}>
            {Boolean(entry.receiptMediaId) && <Receipt file={file} mediaId={entry.receiptMediaId} />}
          </CostRow>
        )}
      />
      {adding === 'time' && <TimeSheet file={file} onClose={close} />}
      {adding === 'expense' && <ExpenseSheet file={file} onClose={close} />}
    </ScrollBody>
  );
};

export default CostsTab;
