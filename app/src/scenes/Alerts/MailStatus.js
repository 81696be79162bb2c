import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useLatestAlertMail } from '../../recoil/alerts';
import { useMember } from '../../recoil/session';

const FAILURES = {
  retrying: ['warning', 'The mail server has not taken it yet. It is tried again for a day.'],
  refused: ['danger', 'The mail server refused it for good. Tell whoever runs your server.'],
  abandoned: ['danger', 'The mail server did not take it within a day. Tell whoever runs your server.'],
};

/** The state of alert e-mails, as far as the server knows it. */
const MailStatus = ({ byEmail }) => {
  const { email } = useMember();
  const { cause, outcome } = useLatestAlertMail(byEmail) ?? {};
  const which = cause === 'test' ? 'test alert' : 'latest alert';
  if (outcome in FAILURES) {
    const [tone, message] = FAILURES[outcome];
    return <Notice tone={tone} icon="email-alert-outline" title={`Your ${which} was not e-mailed`} message={message} />;
  }
  const words = { sending: `Your ${which} is being e-mailed to ${email}…`, sent: `The mail server took your ${which} for ${email}.` };
  return (
    <Text variant="caption" tone="muted" aria-live="polite">
      {byEmail ? (words[outcome] ?? `A test alert also tries e-mail to ${email}.`) : 'This server sends no e-mail.'}
    </Text>
  );
};

export default MailStatus;
