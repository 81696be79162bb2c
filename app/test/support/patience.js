// Waiting ends as soon as the thing appears. The default of a second is too short for a whole screen on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
