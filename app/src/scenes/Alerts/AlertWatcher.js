import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { showMessage } from 'react-native-flash-message';
import { isOverlayOpen } from '../../components/Overlay';
import { useAlertEvents } from '../../recoil/alerts';
import useOpenAlert from './useOpenAlert';

/** Opens what a tapped notification is about, and speaks up inside the app where neither the system nor a banner does. */
const AlertWatcher = () => {
  const root = useContext(NavigationContainerRefContext);

  const speakUp = useCallback(
    ({ title, body, data }, wasShown) => {
      const hasBanner = !isOverlayOpen() && (data.cause === 'critical' || root.getCurrentRoute()?.name === 'Home');
      if (!wasShown && !hasBanner) showMessage({ message: title, description: body, type: 'warning', duration: 7000 });
    },
    [root]
  );

  useAlertEvents(useOpenAlert(), speakUp);
  return null;
};

export default AlertWatcher;
