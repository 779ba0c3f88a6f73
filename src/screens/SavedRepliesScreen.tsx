import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../components/common/OfflineBanner';
import {
  EmptyState,
  ErrorState,
  ListCard,
  ListItem,
  ScreenHeader,
  ScreenLayout,
  SkeletonList,
} from '../components/ui';
import { useSavedReplies } from '../hooks/useSavedReplies';
import type { RootScreenProps } from '../navigation/types';

const EMPTY_TILES = [
  { icon: 'message-text-outline', tone: 'info' },
  { icon: 'text-box-outline', tone: 'primary' },
  { icon: 'lightning-bolt-outline', tone: 'warning' },
] as const;

export function SavedRepliesScreen({ navigation }: RootScreenProps<'SavedReplies'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { data: savedReplies, error, reload } = useSavedReplies();
  const addReply = (): void => navigation.navigate('SavedReply', {});

  // The event that announces an edit does not arrive while the socket is down.
  useFocusEffect(useCallback(() => void reload(), [reload]));

  function renderContent(): ReactElement {
    if (!savedReplies) {
      return error ? (
        <ErrorState message={t('savedReplies.loadFailed')} error={error} onRetry={() => void reload()} />
      ) : (
        <SkeletonList />
      );
    }
    if (savedReplies.length === 0) {
      return (
        <EmptyState
          tiles={EMPTY_TILES}
          message={t('savedReplies.empty')}
          detail={t('savedReplies.emptyDetail')}
          action={{ label: t('savedReplies.writeFirst'), onPress: addReply }}
        />
      );
    }
    return (
      <ListCard>
        {savedReplies.map(({ id, title, body }) => (
          <ListItem
            key={id}
            icon="text-box-outline"
            title={title}
            subtitle={body}
            onPress={() => navigation.navigate('SavedReply', { savedReplyId: id })}
          />
        ))}
      </ListCard>
    );
  }

  const addAction = { label: t('common:add'), accessibilityLabel: t('savedReplies.add'), onPress: addReply };

  return (
    <ScreenLayout header={<ScreenHeader title={t('savedReplies.title')} action={addAction} />}>
      <OfflineBanner message={t('offline')} />
      {renderContent()}
    </ScreenLayout>
  );
}
