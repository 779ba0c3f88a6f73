import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePlatform } from '../../platform';
import type { BiometryType } from '../../platform/biometrics';
import type { IconName } from '../ui';

interface Biometry {
  /** Assumed until the sensor has answered. */
  isAvailable: boolean;
  /** "Unlock with Face ID" */
  label: string;
  icon: IconName;
}

/** Checks again on each return to the app, because the user may have enrolled in the system settings. */
export function useBiometry(): Biometry {
  const { t } = useTranslation('account');
  const { biometrics } = usePlatform();
  const isForeground = useIsForeground();
  const [biometryType, setBiometryType] = useState<BiometryType | null>('Biometrics');

  useEffect(() => {
    if (isForeground) biometrics.getBiometryType().then(setBiometryType, () => setBiometryType(null));
  }, [biometrics, isForeground]);

  return {
    isAvailable: biometryType !== null,
    label: t(`lock.unlockWith.${biometryType ?? 'Biometrics'}`),
    icon: biometryType === 'FaceID' ? 'face-recognition' : 'fingerprint',
  };
}
