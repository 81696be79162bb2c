import { useNavigation } from '@react-navigation/native';
import { appliesToShifts, bookedTimeOnly, WIDGET_TITLES } from '#rules/dashboard/layout';
import { formatMoney } from '#rules/costs/money';
import { capitalize } from '#rules/text';
import { formatDuration, formatInZone } from '#rules/time/clock';
import Card from '../../components/Card';
import LevelTag, { LEVEL_TONES } from '../../components/LevelTag';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useMemberName, useTypes } from '../../recoil/organization';
import { TOUCH_SIZE } from '../../utils/theme';
import Bars from './Bars';
import useFilterWords from './useFilterWords';

const Group = ({ title, ...chart }) => (
  <Stack gap={4}>
    <Text variant="label" tone="primary">
      {title}
    </Text>
    <Bars {...chart} />
  </Stack>
);

const ByType = ({ rows }) => {
  const types = useTypes();
  return <Bars bars={rows.map(({ typeId, count }) => ({ label: types.find(({ id }) => id === typeId)?.name, value: count }))} />;
};

const BySeverity = ({ rows }) => (
  <Bars bars={rows.map(({ severity, count }) => ({ label: capitalize(severity), value: count, tone: LEVEL_TONES[severity] }))} />
);

const OpenVsClosed = ({ rows }) => (
  <Bars
    bars={rows.map(({ state, count }) => ({ label: capitalize(state), value: count, tone: state === 'open' ? 'warning' : 'primary' }))}
    most={rows[0].count + rows[1].count}
  />
);

const Hours = ({ rows }) => {
  const nameOf = useMemberName();
  const most = Math.max(...rows.flatMap(({ shiftMinutes, caseMinutes }) => [shiftMinutes, caseMinutes]));
  const bar = (label, minutes, tone) => (minutes === null ? [] : [{ label, value: minutes, figure: formatDuration(minutes), tone }]);
  return rows.map(({ memberId, shiftMinutes, caseMinutes }) => (
    <Group
      key={memberId}
      title={nameOf(memberId)}
      most={most}
      bars={[...bar('On shift', shiftMinutes), ...bar('Booked on cases', caseMinutes, 'info')]}
    />
  ));
};

const Expenses = ({ rows }) => {
  const barOf = (row) => ({ label: formatInZone(`${row.month}-01`, 'UTC', 'MMMM YYYY'), value: Number(row.amount), figure: formatMoney(row) });
  return [...new Set(rows.map(({ currency }) => currency))].map((code) => (
    <Group key={code} title={code} bars={rows.filter(({ currency }) => currency === code).map(barOf)} />
  ));
};

const HighRisk = ({ rows, total }) => {
  const navigation = useNavigation();
  return (
    <Stack gap={4}>
      {rows.map(({ id, number, title, score, level }) => (
        <Touchable key={id} onPress={() => navigation.navigate('Case', { id, tab: 'risk' })}>
          <Stack row style={{ minHeight: TOUCH_SIZE }}>
            <Stack grow>
              <Text numberOfLines={2}>{`#${number} ${title}`}</Text>
            </Stack>
            <LevelTag level={level} label={`${score} ${level}`} />
          </Stack>
        </Touchable>
      ))}
      {total > rows.length && <Text tone="muted">{`The highest ${rows.length} of ${total}.`}</Text>}
    </Stack>
  );
};

const NO_INCIDENTS = 'No incidents in this period.';

const KINDS = {
  incidents_by_type: { Chart: ByType, none: NO_INCIDENTS },
  incidents_by_severity: { Chart: BySeverity, none: NO_INCIDENTS },
  open_vs_closed: { Chart: OpenVsClosed, none: NO_INCIDENTS },
  hours_by_officer: { Chart: Hours, none: 'No shifts or booked time in this period.' },
  expenses_by_month: { Chart: Expenses, none: 'No expenses in this period.' },
  high_risk_open_cases: { Chart: HighRisk, none: 'No open case is rated high or extreme.' },
};

const BOOKED_HOURS = {
  Chart: Hours,
  none: 'No booked time in this period.',
  remark: 'Booked time only, since a shift has no incident type or severity.',
};

const Widget = ({ widget }) => {
  const isBookedOnly = widget.kind === 'hours_by_officer' && !appliesToShifts(widget.filter);
  const { Chart, none, remark } = isBookedOnly ? BOOKED_HOURS : KINDS[widget.kind];
  const rows = isBookedOnly ? bookedTimeOnly(widget.rows) : widget.rows;
  const filter = useFilterWords()(widget.filter);
  return (
    <Card gap={12} style={{ flex: 1 }} testID="widget">
      <Stack gap={0}>
        <Text variant="heading">{WIDGET_TITLES[widget.kind]}</Text>
        {Boolean(filter) && (
          <Text variant="caption" tone="muted">
            {filter}
          </Text>
        )}
        {Boolean(remark) && (
          <Text variant="caption" tone="muted">
            {remark}
          </Text>
        )}
      </Stack>
      {rows.length > 0 ? <Chart {...widget} rows={rows} /> : <Text tone="muted">{none}</Text>}
    </Card>
  );
};

export default Widget;
