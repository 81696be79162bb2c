import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { showMessage } from 'react-native-flash-message';
import { useAlertEvents } from '../../recoil/alerts';

/** Opens what a tapped notification is about, and speaks up inside the app where the system would not. */
const AlertWatcher = () => {
  const root = useContext(NavigationContainerRefContext);

  // Pushed, so that Back returns to whatever was being written.
  const open = useCallback(
    ({ incidentId }) => {
      const { name, params } = root.getCurrentRoute() ?? {};
      if (!incidentId) root.navigate('Alerts');
      else if (name !== 'Case' || params.id !== incidentId) root.dispatch(StackActions.push('Case', { id: incidentId }));
    },
    [root]
  );

  const speakUp = useCallback(
    ({ title, body }, wasShown) => {
      // The home screens have the banner.
      if (wasShown || root.getCurrentRoute()?.name === 'Home') return;
      showMessage({ message: title, description: body, type: 'warning', duration: 7000 });
    },
    [root]
  );

  useAlertEvents(open, speakUp);
  return null;
};

export default AlertWatcher;
