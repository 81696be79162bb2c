import NetInfo from '@react-native-community/netinfo';
import DeviceInfo from 'react-native-device-info';

// Left alone, NetInfo polls a Google address. Only our own server's answer counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A phone is told its server's address at sign-in. */
export const FIXED_SERVER = null;

export const deviceDetails = () => ({
  id: DeviceInfo.getUniqueIdSync(),
  model: DeviceInfo.getModel(),
  system: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
  app: DeviceInfo.getVersion(),
});

/** Tells whether the device has any network, now and whenever that or the network changes. */
export const onNetwork = (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
