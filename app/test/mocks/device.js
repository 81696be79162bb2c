// What a phone keeps across restarts of the app lives on `mockPhone`, so that it outlasts any one copy of the modules.
global.mockPhone ??= { disk: new Map(), keychain: new Map(), diskFull: false, connected: true, networkListeners: new Set(), run: 0 };

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => {
    const { disk, run } = global.mockPhone;
    // Once a test has killed the app, by counting up `run`, nothing that the old copy asks for happens or returns.
    const whileAlive =
      (method) =>
      async (...given) =>
        global.mockPhone.run === run ? method(...given) : new Promise(() => {});
    return {
      getItem: whileAlive((key) => disk.get(key) ?? null),
      getMany: whileAlive((keys) => Object.fromEntries(keys.map((key) => [key, disk.get(key) ?? null]))),
      getAllKeys: whileAlive(() => [...disk.keys()]),
      setItem: whileAlive((key, value) => {
        if (global.mockPhone.diskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        disk.set(key, value);
      }),
      removeItem: whileAlive((key) => void disk.delete(key)),
      removeMany: whileAlive((keys) => keys.forEach((key) => disk.delete(key))),
    };
  },
}));

jest.mock('react-native-keychain', () => {
  const { keychain } = global.mockPhone;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    setGenericPassword: async (username, password, { service }) => keychain.set(service, { service, username, password }) && { service },
    getGenericPassword: async ({ service }) => keychain.get(service) ?? false,
    resetGenericPassword: async ({ service }) => keychain.delete(service),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener) => {
    const { networkListeners, connected } = global.mockPhone;
    networkListeners.add(listener);
    listener({ isConnected: connected });
    return () => networkListeners.delete(listener);
  },
}));

jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
