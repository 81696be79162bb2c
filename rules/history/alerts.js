import { ALERT_NAMES } from '../alerts.js';
import { formatDuration, minutesBetween } from '../time/clock.js';

const acknowledge = ({ after: { cause, alertedAt }, at }) => {
  const minutes = minutesBetween(alertedAt, at);
  return {
    sentence: `${ALERT_NAMES[cause]} acknowledged`,
    details: [`${minutes > 0 ? formatDuration(minutes) : 'Less than a minute'} after it was raised`],
  };
};

export default { alert: { label: 'Alerts', noun: 'Alert', icon: 'bell-check-outline', actions: { acknowledge } } };
