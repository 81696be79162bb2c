import { useRoute } from '@react-navigation/native';
import { wordAlert } from '#rules/alerts';
import Banner from '../../components/Banner';
import { useCriticalAlerts, useOpenAlerts } from '../../recoil/alerts';
import useOpenAlert from './useOpenAlert';

// It is kept to one row, since it stays until the member has acknowledged it.
const MostUrgent = ({ alerts: [first, ...others] }) => {
  const open = useOpenAlert();
  if (!first) return null;
  const { title, body } = wordAlert(first);
  const isCritical = first.cause === 'critical';
  const leadsToCase = first.canOpen && (isCritical || others.length === 0);
  return (
    <Banner
      tone={isCritical ? 'accent' : 'warning'}
      icon="bell-ring-outline"
      title={title}
      detail={others.length > 0 ? `And ${others.length} more to acknowledge` : body}
      onPress={() => open(leadsToCase ? first : {})}
      testID="alert-banner"
    />
  );
};

/** The most urgent alert that this member has not acknowledged. */
const AlertBanner = () => <MostUrgent alerts={useOpenAlerts()} />;

/** The same for critical alerts alone. It leaves out the alert of a case whose Details tab, which shows it too, is open. */
export const CriticalBanner = () => {
  const { name, params } = useRoute();
  const isShownBelow = ({ incidentId }) => name === 'Case' && params.id === incidentId && (params.tab ?? 'details') === 'details';
  return <MostUrgent alerts={useCriticalAlerts().filter((alert) => !isShownBelow(alert))} />;
};

export default AlertBanner;
