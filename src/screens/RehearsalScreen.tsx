import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startRehearsal } from '../api/rehearsals';
import { RehearsalCall } from '../components/settings/RehearsalCall';
import { ErrorState, IconButton, ScreenHeader, ScreenLayout, Skeleton } from '../components/ui';
import { useServerData } from '../hooks/useServerData';
import { radius, sizes } from '../theme';

export function RehearsalScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: opening, error, reload } = useServerData(startRehearsal);
  const [callIndex, setCallIndex] = useState(0);
  const restartCall = (): void => setCallIndex(callIndex + 1);

  if (!opening) {
    return (
      <ScreenLayout header={<ScreenHeader title={t('rehearsal.title')} />}>
        {error ? (
          <ErrorState message={t('rehearsal.loadFailed')} error={error} onRetry={() => void reload()} />
        ) : (
          <>
            <Skeleton height={sizes.touchTarget} borderRadius={radius.control} />
            <Skeleton width="80%" height={2 * sizes.control} borderRadius={radius.card} />
          </>
        )}
      </ScreenLayout>
    );
  }

  const restartButton = (
    <IconButton icon="restart" color="primary" label={t('rehearsal.restart')} onPress={restartCall} />
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title={t('rehearsal.title')} trailing={restartButton} />}
    >
      <RehearsalCall key={callIndex} opening={opening} onRestart={restartCall} />
    </ScreenLayout>
  );
}
