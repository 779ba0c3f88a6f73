import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeechStatus } from '../../api/generated';
import { ListCard, Section } from '../ui';
import { StatusRow } from './StatusRow';

interface Props {
  /** Undefined until the server has probed the engines, and when that request failed. */
  status: SpeechStatus | undefined;
  isLoading: boolean;
}

const STATUS_TONES = {
  connected: 'success',
  fallback: 'warning',
  failing: 'danger',
  notConfigured: 'neutral',
  checking: 'neutral',
  unknown: 'neutral',
} as const;

export function SpeechSection({ status, isLoading }: Props): ReactElement {
  const { t } = useTranslation('channels');
  const pendingStatus = isLoading ? 'checking' : 'unknown';

  return (
    <Section title={t('speech.title')}>
      <ListCard>
        <StatusRow
          icon="ear-hearing"
          tone="primary"
          title={t('speech.recognition.title')}
          detail={t(`speech.recognition.${status?.recognition ?? 'connected'}`)}
          statusLabel={t(`speech.status.${status?.recognition ?? pendingStatus}`)}
          statusTone={STATUS_TONES[status?.recognition ?? pendingStatus]}
        />
        <StatusRow
          icon="account-voice"
          tone="primary"
          title={t('speech.synthesis.title')}
          detail={t(`speech.synthesis.${status?.synthesis ?? 'connected'}`)}
          statusLabel={t(`speech.status.${status?.synthesis ?? pendingStatus}`)}
          statusTone={STATUS_TONES[status?.synthesis ?? pendingStatus]}
        />
      </ListCard>
    </Section>
  );
}
