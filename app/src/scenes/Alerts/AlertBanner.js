import { useNavigation } from '@react-navigation/native';
import styled, { useTheme } from 'styled-components/native';
import { byUrgency, wordAlert } from '#rules/alerts';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useOpenAlerts } from '../../recoil/alerts';

/** The most urgent alert that this member has not acknowledged. It is kept to one row, since it stays until they have. */
const AlertBanner = () => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [first, ...others] = byUrgency(useOpenAlerts());
  if (!first) return null;
  const { title, body } = wordAlert(first);
  const [ground, ink] = first.cause === 'critical' ? ['accent', 'onAccent'] : ['warningSoft', 'warning'];
  const open = () => (first.canOpen && others.length === 0 ? navigation.navigate('Case', { id: first.incidentId }) : navigation.navigate('Alerts'));
  return (
    <Place aria-live="assertive">
      <Card row style={{ backgroundColor: colors[ground] }} onPress={open} testID="alert-banner">
        <Icon name="bell-ring-outline" tone={ink} size={24} />
        <Stack grow gap={0}>
          <Text bold tone={ink}>
            {title}
          </Text>
          <Text variant="caption" tone={ink} numberOfLines={2}>
            {others.length > 0 ? `And ${others.length} more to acknowledge` : body}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone={ink} />
      </Card>
    </Place>
  );
};

const Place = styled(Column)`
  padding-top: 12px;
`;

export default AlertBanner;
