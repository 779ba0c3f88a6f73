import ReactNativeBiometrics from 'react-native-biometrics';
import { i18n } from '../../i18n';
import type { Biometrics } from '../biometrics';

const sensor = new ReactNativeBiometrics();

export const biometrics: Biometrics = {
  getBiometryType: async () => (await sensor.isSensorAvailable()).biometryType ?? null,
  // The prompt rejects after a sensor lockout, which leaves the password as the way in.
  authenticate: (promptMessage) =>
    sensor.simplePrompt({ promptMessage, cancelButtonText: i18n.t('cancel') }).then(
      ({ success }) => success,
      () => false,
    ),
};
