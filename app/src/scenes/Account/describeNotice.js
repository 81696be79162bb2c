import { formatDateTime } from '#rules/time/clock';
import { deviceZone } from '../../services/session/clock';

const whatOf = ({ action, via, issuerName }) => {
  if (action === 'change') return 'Your password was changed';
  if (via === 'email') return action === 'issue' ? 'A reset code was e-mailed to you' : 'Your password was reset with an e-mailed code';
  const issuer = issuerName ?? "The server's operator";
  return action === 'issue'
    ? `${issuer} issued a reset code for you`
    : `Your password was reset with a code from ${issuerName ?? "the server's operator"}`;
};

/** A notice from GET /me in words: `{ what, when }`. */
const describeNotice = (notice) => ({
  what: whatOf(notice),
  when: [formatDateTime(notice.at, deviceZone()), notice.deviceModel].filter(Boolean).join(' · '),
});

export default describeNotice;
