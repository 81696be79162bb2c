import { useNavigation } from '@react-navigation/native';
import { byUrgency, wordAlert } from '#rules/alerts';
import Banner from '../../components/Banner';
import { useOpenAlerts } from '../../recoil/alerts';

/** The most urgent alert that this member has not acknowledged. It is kept to one row, since it stays until they have. */
const AlertBanner = () => {
  const navigation = useNavigation();
  const [first, ...others] = byUrgency(useOpenAlerts());
  if (!first) return null;
  const { title, body } = wordAlert(first);
  const open = () => (first.canOpen && others.length === 0 ? navigation.navigate('Case', { id: first.incidentId }) : navigation.navigate('Alerts'));
  return (
    <Banner
      tone={first.cause === 'critical' ? 'accent' : 'warning'}
      icon="bell-ring-outline"
      title={title}
      detail={others.length > 0 ? `And ${others.length} more to acknowledge` : body}
      onPress={open}
      testID="alert-banner"
    />
  );
};

export default AlertBanner;
