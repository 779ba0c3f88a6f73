import type { Biometrics } from '../../src/platform/biometrics';

/** The browser's confirmation dialog stands in for the sensor. */
export const biometrics: Biometrics = {
  getBiometryType: () => Promise.resolve('FaceID'),
  authenticate: (promptMessage) =>
    Promise.resolve(window.confirm(`${promptMessage}\n\nSimulated Face ID: OK is a match, Cancel is not.`)),
};
