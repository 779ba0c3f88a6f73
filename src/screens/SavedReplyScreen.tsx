import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedReplyEditor } from '../components/settings/SavedReplyEditor';
import { ErrorState, ScreenHeader, ScreenLayout, SkeletonList } from '../components/ui';
import { useSavedReplies } from '../hooks/useSavedReplies';
import type { RootScreenProps } from '../navigation/types';

export function SavedReplyScreen({ route }: RootScreenProps<'SavedReply'>): ReactElement {
  const { t } = useTranslation('settings');
  const { savedReplyId } = route.params;
  const { data: savedReplies, error, reload } = useSavedReplies();

  if (savedReplies || !savedReplyId) {
    return <SavedReplyEditor savedReply={savedReplies?.find(({ id }) => id === savedReplyId)} />;
  }
  return (
    <ScreenLayout header={<ScreenHeader title={t('savedReplies.edit')} />}>
      {error ? (
        <ErrorState message={t('savedReplies.loadFailed')} error={error} onRetry={() => void reload()} />
      ) : (
        <SkeletonList rowCount={2} />
      )}
    </ScreenLayout>
  );
}
