import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SignOutButton } from '../components/account/SignOutButton';
import { SplitLayout } from '../components/inbox/SplitLayout';
import { ErrorState, ScreenLayout, Skeleton, SkeletonList } from '../components/ui';
import { useIsOffline, useSession } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';
import { radius, sizes, typography } from '../theme';

/** Shown in the shape of the inbox until the profile and the dealership have loaded for the first time. */
export function SessionLoadingScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { dispatcher, connection } = useSession();
  const isOffline = useIsOffline();
  const isStale = useStore(connection, (state) => state.isStale);
  const retry = useSubmit(dispatcher.resync);

  if ((isStale || isOffline) && !retry.isSubmitting) {
    return (
      <ScreenLayout footer={<SignOutButton variant="plain" />}>
        <ErrorState
          message={t('loadFailed')}
          detail={retry.errorMessage}
          onRetry={retry.submit}
          style={styles.centered}
        />
      </ScreenLayout>
    );
  }

  return (
    <SplitLayout>
      <ScreenLayout>
        <Skeleton width="30%" height={typography.display.lineHeight} />
        <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
        <SkeletonList rowCount={7} leadingSize={sizes.avatar} />
      </ScreenLayout>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
});
