import { WIDGET_TITLES } from '../resources/dashboard.js';
import { formatMoney } from '../resources/money.js';
import { ACTIVITY_LABELS } from '../resources/shifts.js';
import { formatDate, formatDateTime, formatDuration, minutesBetween } from '../time/clock.js';

const aboutTime =
  (verb) =>
  (_event, { subject, zone }) => ({
    sentence: `${formatDuration(subject.minutes)} ${verb} (${subject.category})`,
    details: [subject.startedAt && `From ${formatDateTime(subject.startedAt, zone)}`],
  });

const aboutExpense =
  (verb) =>
  (_event, { subject }) => ({
    sentence: `Expense of ${formatMoney(subject)} ${verb} (${subject.category})`,
    details: [`Dated ${formatDate(subject.date)}${subject.receiptMediaId ? ', with a receipt' : ''}`],
  });

const assess = ({ after: { likelihood, impact, score, level, mitigation } }) => ({
  sentence: `Risk assessed as ${level}`,
  details: [`Likelihood ${likelihood} × impact ${impact} = ${score}`, mitigation && `Mitigation: ${mitigation}`],
});

const aboutShift =
  (verb) =>
  (_event, { subject: { memberId, siteId, start, end }, sites, zone, nameOf }) => {
    const { name = 'a site', timeZone = zone } = sites.find(({ id }) => id === siteId) ?? {};
    const until = end ? ` to ${formatDateTime(end, timeZone)}, ${formatDuration(minutesBetween(start, end))}` : '';
    return { sentence: `Shift of ${nameOf(memberId)} at ${name} ${verb}`, details: [`From ${formatDateTime(start, timeZone)}${until}`] };
  };

const logActivity = ({ after: { kind, start, end, note } }, { zone }) => ({
  sentence: `Activity logged: ${ACTIVITY_LABELS[kind]}`,
  details: [`${formatDateTime(start, zone)}${end ? `, for ${formatDuration(minutesBetween(start, end))}` : ''}`, note],
});

const arrange = ({ after: { widgets } }) => ({
  sentence: 'Dashboard arranged',
  details: [
    widgets.map(({ kind, filter }) => `${WIDGET_TITLES[kind]}${Object.keys(filter).length > 0 ? ' (filtered)' : ''}`).join(', ') || 'No widgets',
  ],
});

export default {
  time: { label: 'Time entries', noun: 'Time', icon: 'timer-outline', actions: { create: aboutTime('booked'), void: aboutTime('voided') } },
  expense: {
    label: 'Expenses',
    noun: 'Expense',
    icon: 'receipt-text-outline',
    actions: { create: aboutExpense('added'), void: aboutExpense('voided') },
  },
  risk: { label: 'Risk assessments', noun: 'Risk', icon: 'shield-alert-outline', actions: { create: assess } },
  shift: { label: 'Shifts', noun: 'Shift', icon: 'clock-outline', actions: { create: aboutShift('started'), end: aboutShift('ended') } },
  activity: { label: 'Activity entries', noun: 'Activity', icon: 'walk', actions: { create: logActivity } },
  dashboard: { label: 'Dashboard', noun: 'Dashboard', icon: 'chart-bar', actions: { create: arrange, update: arrange } },
};
