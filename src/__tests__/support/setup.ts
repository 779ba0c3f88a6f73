import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import '../../i18n';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
