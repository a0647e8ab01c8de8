require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// The preset reports a font scale of 2, which would give every test the large-text layouts.
const { Dimensions } = require('react-native');

Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
