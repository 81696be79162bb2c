import { useState } from 'react';
import { standing } from '#rules/record/amend';
import { formatWorkedAt } from '#rules/costs/costs';
import { formatMoney, totalsByCurrency } from '#rules/costs/money';
import { formatDate, formatDuration } from '#rules/time/clock';
import Button from '../../components/Button';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useCaseEntries } from '../../recoil/resources';
import CostRow from './CostRow';
import ExpenseSheet from './ExpenseSheet';
import Receipt from './Receipt';
import Timer from './Timer';
import TimeSheet from './TimeSheet';

const NOT_LOADED = 'You are offline, and earlier entries are not on this device, so there is no total.';
const AT_RIGHT = { textAlign: 'right' };

const ListState = ({ source, none }) => {
  if (!source.isWhole && source.error?.code === 'offline') return <Notice tone="warning" message={NOT_LOADED} />;
  if (source.error || source.loading) return <LoadState source={source} compact />;
  return source.items.length === 0 && <Text tone="muted">{none}</Text>;
};

const Ledger = ({ title, total, source, none, controls, row }) => (
  <Section title={title} aside={source.isWhole && Boolean(total) && <Text bold style={AT_RIGHT}>{`Total ${total}`}</Text>}>
    {controls}
    {source.items.map(row)}
    <ListState source={source} none={none} />
  </Section>
);

const CostsTab = ({ caseContext }) => {
  const time = useCaseEntries(caseContext, 'time');
  const expenses = useCaseEntries(caseContext, 'expenses');
  const [adding, setAdding] = useState(null);
  const counted = (source) => standing(source.items).filter(({ refused }) => !refused);
  const minutes = counted(time).reduce((sum, entry) => sum + entry.minutes, 0);
  const zone = caseContext.site?.timeZone ?? 'UTC';
  const close = () => setAdding(null);

  return (
    <ScrollBody gap={24} onRefresh={() => Promise.all([time.refresh(), expenses.refresh()])}>
      <Ledger
        title="Time"
        total={minutes > 0 && formatDuration(minutes)}
        source={time}
        none="No time booked yet."
        controls={<Timer caseContext={caseContext} onAddTime={() => setAdding('time')} />}
        row={(entry) => (
          <CostRow
            key={entry.id}
            caseContext={caseContext}
            list="time"
            entry={entry}
            figure={formatDuration(entry.minutes)}
            when={formatWorkedAt({ workedAt: entry.createdAt, ...entry }, zone)}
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
          <CostRow key={entry.id} caseContext={caseContext} list="expenses" entry={entry} figure={formatMoney(entry)} when={formatDate(entry.date)}>
            {Boolean(entry.receiptMediaId) && <Receipt caseContext={caseContext} mediaId={entry.receiptMediaId} />}
          </CostRow>
        )}
      />
      {adding === 'time' && <TimeSheet caseContext={caseContext} onClose={close} />}
      {adding === 'expense' && <ExpenseSheet caseContext={caseContext} onClose={close} />}
    </ScrollBody>
  );
};

export default CostsTab;
