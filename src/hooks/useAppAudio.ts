import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppAudioAction } from '../api/calls';
import { RequestError } from '../api/requestError';
import { usePlatform } from '../platform';
import { useSessionStore } from './useSession';
import { useSubmit } from './useSubmit';

interface AppAudio {
  connect: (onConnected?: () => void) => void;
  isConnecting: boolean;
  errorMessage: string | undefined;
  /** The props of the `MicrophoneSheet` that explains a denied permission. */
  microphoneSheet: { isOpen: boolean; onClose: () => void };
}

/** Asks for the microphone, then joins this phone's audio to a call. */
export function useAppAudio(callId: string, action: AppAudioAction): AppAudio {
  const { t } = useTranslation('calls');
  const { permissions } = usePlatform();
  const connectAudio = useSessionStore('staffCall', (state) => state.connectAudio);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  const { submit, isSubmitting, error, errorMessage } = useSubmit(async (onConnected?: () => void) => {
    if ((await permissions.requestPermission('microphone')) !== 'granted') return setIsMicrophoneDenied(true);
    await connectAudio(callId, action);
    onConnected?.();
  });
  const isDeviceError = error !== null && !(error instanceof RequestError);

  return {
    connect: submit,
    isConnecting: isSubmitting,
    errorMessage: isDeviceError ? t('errors.audio_unavailable') : errorMessage,
    microphoneSheet: { isOpen: isMicrophoneDenied, onClose: () => setIsMicrophoneDenied(false) },
  };
}
