import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { countActiveFilters, NO_FILTERS } from '../../store/inboxFilters';
import { sizes } from '../../theme';
import { SetupChecklist } from '../account/SetupChecklist';
import { EmptyState, ErrorState, SkeletonList } from '../ui';
import { CHANNEL_BADGES } from './channelBadges';

const SEARCH_TILES = [
  { icon: 'account-outline', tone: 'info' },
  { icon: 'magnify', tone: 'primary' },
  { icon: 'car-side', tone: 'success' },
] as const;

/** What the inbox shows in place of rows: loading, failed, no matches, or nothing yet. */
export function InboxPlaceholder(): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const isOffline = useIsOffline();
  const inbox = useSessionStore('inbox', (state) => state);
  const query = inbox.queryText.trim();
  const filterCount = countActiveFilters(inbox.filters);
  const clearFiltersAction = { label: t('filters.clear'), onPress: () => inbox.setFilters(NO_FILTERS) };
  const isContentKnown = inbox.result !== null || (isOffline && inbox.hasLoaded);

  if (!isContentKnown) {
    if (inbox.pendingRequest) return <SkeletonList rowCount={7} leadingSize={sizes.avatar} />;
    return (
      <ErrorState message={t('loadFailed')} error={inbox.error} onRetry={() => void inbox.refreshInbox()} />
    );
  }
  if (query) {
    return (
      <EmptyState
        tiles={SEARCH_TILES}
        // While the user types, the result still belongs to the previous query.
        message={t('search.noMatches', { query: inbox.result?.query || query })}
        detail={t(filterCount > 0 ? 'search.filteredHint' : 'search.hint')}
        action={filterCount > 0 ? clearFiltersAction : undefined}
      />
    );
  }
  if (filterCount === 1 && inbox.filters.needsAttention) {
    return (
      <EmptyState
        tiles={[{ icon: 'check-all', tone: 'success' }]}
        message={t('filters.nothingNeedsAttention')}
        action={clearFiltersAction}
      />
    );
  }
  if (filterCount > 0) {
    return (
      <EmptyState
        tiles={[{ icon: 'tune-variant', tone: 'primary' }]}
        message={t('filters.noMatches')}
        action={clearFiltersAction}
      />
    );
  }
  return (
    <>
      <EmptyState tiles={Object.values(CHANNEL_BADGES)} message={t('empty')} />
      <SetupChecklist />
    </>
  );
}
