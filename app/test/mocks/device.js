// What a phone keeps across restarts of the app lives on `mockPhone`, so that it outlasts jest.resetModules().
global.mockPhone ??= { disk: new Map(), keychain: new Map(), diskFull: false, connected: true, networkListeners: new Set(), run: 0 };

// Once the test has killed the app (by counting up `run`), nothing that the old copy asks for happens or returns.
const mockWhileAlive = (methods) => {
  const { run } = global.mockPhone;
  const guard =
    (method) =>
    async (...given) =>
      global.mockPhone.run === run ? method(...given) : new Promise(() => {});
  return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, guard(method)]));
};

jest.mock('@react-native-async-storage/async-storage', () => {
  const { disk } = global.mockPhone;
  const storage = mockWhileAlive({
    getItem: (key) => disk.get(key) ?? null,
    getMany: (keys) => Object.fromEntries(keys.map((key) => [key, disk.get(key) ?? null])),
    getAllKeys: () => [...disk.keys()],
    setItem: (key, value) => {
      if (global.mockPhone.diskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      disk.set(key, value);
    },
    removeItem: (key) => void disk.delete(key),
    removeMany: (keys) => keys.forEach((key) => disk.delete(key)),
  });
  return { createAsyncStorage: () => storage };
});

jest.mock('react-native-keychain', () => {
  const { keychain } = global.mockPhone;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ...mockWhileAlive({
      setGenericPassword: (username, password, { service }) => keychain.set(service, { service, username, password }) && { service },
      getGenericPassword: ({ service }) => keychain.get(service) ?? false,
      resetGenericPassword: ({ service }) => keychain.delete(service),
    }),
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
