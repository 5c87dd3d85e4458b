import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

// The stack navigator reads the deprecated InteractionManager at import, once per test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
