import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform';
import { ignoreError } from '../../utils/ignoreError';
import { Banner } from '../ui';
import { MAX_PHOTO_COUNT, type PhotoError } from './useDraftPhotos';

interface Props {
  error: PhotoError;
  onDismiss: () => void;
}

export function PhotoErrorBanner({ error, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const { permissions } = usePlatform();
  const isPermissionDenied = error === 'cameraDenied' || error === 'libraryDenied';

  function openSettings(): void {
    onDismiss();
    permissions.openSettings().catch(ignoreError);
  }

  return (
    <Banner
      icon="camera-off-outline"
      message={t(`photos.errors.${error}`, { maxCount: MAX_PHOTO_COUNT })}
      action={
        isPermissionDenied
          ? { label: t('common:openSettings'), onPress: openSettings }
          : { label: t('common:dismiss'), onPress: onDismiss }
      }
    />
  );
}
