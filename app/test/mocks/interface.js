jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-vector-icons/material-design-icons', () => ({ __esModule: true, default: 'Icon' }));

// Nothing is laid out in Jest, so lists are told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(80),
  };
});

// The stack navigator still reads InteractionManager, and React Native warns of that on every import.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: () => {} }));

// Modals wait for one another on an iPhone, which only overlay.test.js has the time for.
jest.mock('../../src/components/SystemModal', () => jest.requireActual('../../src/components/SystemModal.js'));
