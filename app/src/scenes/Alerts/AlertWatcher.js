import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { showMessage } from 'react-native-flash-message';
import { isOverlayOpen } from '../../components/Overlay';
import { useAlertEvents } from '../../recoil/alerts';
import useOpenAlert from './useOpenAlert';

/** Opens what a tapped notification is about, and shows an alert inside the app if no notification or banner has. */
const AlertWatcher = () => {
  const root = useContext(NavigationContainerRefContext);

  const showInApp = useCallback(
    ({ title, body, data }, wasShown) => {
      const hasBanner = !isOverlayOpen() && (data.cause === 'critical' || root.getCurrentRoute()?.name === 'Home');
      if (!wasShown && !hasBanner) showMessage({ message: title, description: body, type: 'warning', duration: 7000 });
    },
    [root]
  );

  useAlertEvents(useOpenAlert(), showInApp);
  return null;
};

export default AlertWatcher;
