import { configure } from '@testing-library/react-native';
import { setWindowSize } from './windowSize';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Hermes has none of these.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

const startTimeMs = Date.now();
beforeEach(() => {
  jest.setSystemTime(startTimeMs);
  setWindowSize();
});

configure({ asyncUtilTimeout: 10_000 });
