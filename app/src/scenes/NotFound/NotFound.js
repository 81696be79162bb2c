import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';

const NotFound = ({ navigation }) => (
  <Screen title="Not found">
    <ScrollBody>
      <EmptyState
        icon="map-marker-question-outline"
        title="There is nothing for you at this address"
        message="The link may be cut short, or lead to a screen that your role does not have."
        action={{ label: 'Go to Incidents', onPress: () => navigation.popToTop() }}
      />
    </ScrollBody>
  </Screen>
);

export default NotFound;
