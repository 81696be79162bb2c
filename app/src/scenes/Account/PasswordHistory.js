import LinkRow from '../../components/LinkRow';
import LoadState from '../../components/LoadState';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useShownNotices } from '../../recoil/notices';
import describeNotice from './describeNotice';

const ICONS = { issue: 'key-outline', use: 'lock-reset', change: 'lock-outline' };

const PasswordHistory = () => {
  const source = useShownNotices();
  const { notices } = source;

  return (
    <Section title="Password history">
      {!notices && <LoadState source={source} compact />}
      {notices?.length === 0 && <Text tone="muted">Your password has not been changed or reset.</Text>}
      {notices?.length > 0 && <Text tone="muted">If you do not recognize one of these, change your password and tell a director.</Text>}
      {notices?.map((notice) => {
        const { what, when } = describeNotice(notice);
        return <LinkRow key={notice.id} icon={ICONS[notice.action]} label={what} detail={when} />;
      })}
    </Section>
  );
};

export default PasswordHistory;
