import { Dimensions, type ScaledSize } from 'react-native';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Every test starts on a phone at the default text size. React Native's own mock has a `fontScale` of 2. */
export function setWindowSize(overrides: Partial<ScaledSize> = {}) {
  Dimensions.set({ window: { ...PHONE, ...overrides } });
}
