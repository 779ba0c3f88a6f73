export type BiometryType = 'FaceID' | 'TouchID' | 'Biometrics';

export interface Biometrics {
  /** Null without a usable sensor or an enrolled face or finger. */
  getBiometryType: () => Promise<BiometryType | null>;
  /** Shows the system prompt. Resolves to false when it is cancelled, fails or is unavailable. */
  authenticate: (promptMessage: string) => Promise<boolean>;
}
