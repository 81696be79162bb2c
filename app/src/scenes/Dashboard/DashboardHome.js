import { useState } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { spanInput, USUAL_DAYS } from '#rules/dashboard/layout';
import { check, date } from '#rules/input';
import { addDays, dateInZone, formatDate } from '#rules/time/clock';
import DateField from '../../components/DateField';
import EmptyState from '../../components/EmptyState';
import FormSheet from '../../components/FormSheet';
import HeaderTabs from '../../components/HeaderTabs';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useDashboard } from '../../recoil/dashboard';
import { useSites } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { textSize } from '../../utils/theme';
import useForm from '../../utils/useForm';
import useNow from '../../utils/useNow';
import useWide from '../../utils/useWide';
import Board from './Board';

const ONE_COLUMN = {};
const TWO_COLUMNS = { columnWidth: textSize(1120) };
const CUSTOM = 'custom';
const DAYS = [7, USUAL_DAYS, 365];
const RANGES = [...DAYS.map((days) => ({ value: days, label: days === 365 ? 'Year' : `${days} days` })), { value: CUSTOM, label: 'Dates' }];

const datesInput = spanInput.safeExtend({ from: date, to: date });

// The range is part of the address, so a reload or a bookmark keeps it.
const rangeIn = ({ days, from, to } = {}) =>
  check(datesInput, { from, to }).data ?? { days: DAYS.find((offered) => offered === Number(days)) ?? USUAL_DAYS };

const DatesSheet = ({ span, onChoose, onClose }) => {
  const form = useForm({ schema: datesInput, initial: span, onSubmit: onChoose });
  return (
    <FormSheet title="Date range" form={{ ...form, dirty: false }} submitLabel="Show" onClose={onClose}>
      <DateField label="From" {...form.field('from')} />
      <DateField label="To" {...form.field('to')} />
    </FormSheet>
  );
};

const DashboardHome = ({ navigation, route }) => {
  const isDirector = useMember()?.role === 'director';
  const time = useNow();
  const range = rangeIn(route.params);
  const setRange = ({ days, from, to }) => navigation.setParams({ days: days && String(days), from, to });
  const [choosing, setChoosing] = useState(false);
  const todays = [...new Set(useSites().map(({ timeZone }) => dateInZone(time, timeZone)))].sort();
  const today = todays.at(-1) ?? dateInZone(time, 'UTC');
  const span = range.days ? { from: addDays(today, 1 - range.days), to: today } : range;
  const endsDiffer = Boolean(range.days) && todays.length > 1;
  const source = useDashboard(range);
  const arrange = { icon: 'tune-variant', label: 'Arrange widgets', onPress: () => navigation.navigate('ArrangeWidgets') };

  return (
    <ThemeProvider theme={useWide() ? TWO_COLUMNS : ONE_COLUMN}>
      <Screen
        title="Dashboard"
        subtitle={endsDiffer ? `The last ${range.days} days at each site` : `${formatDate(span.from)} to ${formatDate(span.to)}`}
        actions={[isDirector && { ...arrange, caption: 'Arrange' }]}
        header={
          <HeaderTabs tabs={RANGES} value={range.days ?? CUSTOM} onChange={(days) => (days === CUSTOM ? setChoosing(true) : setRange({ days }))} />
        }>
        <ScrollBody gap={12} onRefresh={source.refresh}>
          {(!source.data || source.error) && <LoadState source={source} compact={Boolean(source.data)} />}
          <Board widgets={source.data?.widgets ?? []} />
          {source.data?.widgets.length === 0 && (
            <EmptyState icon="chart-bar" title="No widgets" message="A director chooses what the dashboard shows." action={isDirector && arrange} />
          )}
        </ScrollBody>
        {choosing && <DatesSheet span={span} onChoose={setRange} onClose={() => setChoosing(false)} />}
      </Screen>
    </ThemeProvider>
  );
};

export default DashboardHome;
