import { formatDateTime } from '#rules/time/clock';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

const BRIEF_DETAILS = 4;

const Aside = ({ icon, tone, children }) => (
  <Stack row gap={4} align="flex-start">
    <Icon name={icon} tone={tone} size={16} />
    <Text variant="caption" tone={tone}>
      {children}
    </Text>
  </Stack>
);

/** What an audit event says: what and why, who and when, and from which device. `brief` cuts long ones short. */
const AuditEventWords = ({ auditEvent: { at, words }, brief }) => {
  const details = brief ? words.details.slice(0, BRIEF_DETAILS) : words.details;
  const more = words.details.length - details.length;
  const fit = (lines) => (brief ? { numberOfLines: lines } : { selectable: true });
  return (
    <>
      <Text bold {...fit(5)}>
        {words.sentence}
      </Text>
      {details.map((detail, index) => (
        <Text key={index} {...fit(3)}>
          {detail}
        </Text>
      ))}
      {more > 0 && <Text tone="muted">{`and ${more} more`}</Text>}
      <Text variant="caption" tone="muted">{`${words.who} · ${formatDateTime(at, words.zone)}`}</Text>
      {Boolean(words.device) && (
        <Aside icon="cellphone" tone="muted">
          {words.device}
        </Aside>
      )}
      {words.clocks.map((clock) => (
        <Aside key={clock} icon="clock-outline" tone="info">
          {clock}
        </Aside>
      ))}
    </>
  );
};

export default AuditEventWords;
