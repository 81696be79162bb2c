import { formatDateTime } from '../time/clock.js';

const recover = ({ after: { since, faults } }, { zone }) => ({
  sentence: `The record checks out again, after failing a check on ${formatDateTime(since, zone)}`,
  details: faults,
});

export default {
  record: { label: 'The record itself', noun: 'Record', icon: 'shield-check-outline', actions: { recover } },
};
