import { ACTIVITY_LABELS } from '../shifts/activity.js';
import { formatWorkedAt } from '../costs/costs.js';
import { WIDGET_TITLES } from '../dashboard/layout.js';
import { formatMoney } from '../costs/money.js';
import { formatDate, formatDateTime, formatDuration, minutesBetween } from '../time/clock.js';

const aboutTime =
  (verb) =>
  (_event, { subject, zone }) => ({
    sentence: `${formatDuration(subject.minutes)} ${verb} (${subject.category})`,
    details: [`${subject.startedAt ? 'From' : 'Worked on'} ${formatWorkedAt(subject, zone)}`],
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

const placeOf = ({ siteId }, { sites, zone }) => ({ name: 'a site', timeZone: zone, ...sites.find(({ id }) => id === siteId) });

const spanOfShift = (shift, context) => {
  const { start, end } = shift;
  const { timeZone } = placeOf(shift, context);
  const until = end ? ` to ${formatDateTime(end, timeZone)}, ${formatDuration(minutesBetween(start, end))}` : '';
  return `${formatDateTime(start, timeZone)}${until}`;
};

const nameOfShift = (context) => `Shift of ${context.nameOf(context.subject.memberId)} at ${placeOf(context.subject, context).name}`;

const aboutShift = (verb) => (_event, context) => ({
  sentence: `${nameOfShift(context)} ${verb}`,
  details: [`From ${spanOfShift(context.subject, context)}`],
});

const beforeAndAfter = ({ before }, { subject }, describe) => [`Before: ${describe({ ...subject, ...before })}`, `After: ${describe(subject)}`];

const correctShift = (event, context) => ({
  sentence: `${nameOfShift(context)} corrected`,
  details: beforeAndAfter(event, context, (shift) => `${placeOf(shift, context).name}, from ${spanOfShift(shift, context)}`),
});

const spanOfActivity = ({ start, end }, { zone }) =>
  `${formatDateTime(start, zone)}${end ? `, for ${formatDuration(minutesBetween(start, end))}` : ''}`;

const aboutActivity = (sentenceFor) => (_event, context) => ({
  sentence: sentenceFor(ACTIVITY_LABELS[context.subject.kind]),
  details: [spanOfActivity(context.subject, context), context.subject.note],
});

const correctActivity = (event, context) => ({
  sentence: `Activity corrected (${ACTIVITY_LABELS[context.subject.kind]})`,
  details: beforeAndAfter(event, context, (entry) =>
    [ACTIVITY_LABELS[entry.kind], spanOfActivity(entry, context), entry.note].filter(Boolean).join('. ')
  ),
});

const arrange = (_event, { subject: { widgets } }) => ({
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
  shift: {
    label: 'Shifts',
    noun: 'Shift',
    icon: 'clock-outline',
    actions: { create: aboutShift('started'), end: aboutShift('ended'), correct: correctShift, void: aboutShift('voided') },
  },
  activity: {
    label: 'Activity entries',
    noun: 'Activity',
    icon: 'walk',
    actions: {
      create: aboutActivity((kind) => `Activity logged: ${kind}`),
      correct: correctActivity,
      void: aboutActivity((kind) => `Activity voided (${kind})`),
      link: aboutActivity((kind) => `Activity linked to the case: ${kind}`),
      unlink: aboutActivity((kind) => `Activity unlinked from the case: ${kind}`),
    },
  },
  dashboard: { label: 'Dashboard', noun: 'Dashboard', icon: 'chart-bar', actions: { create: arrange, update: arrange } },
};
