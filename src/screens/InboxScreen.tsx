import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../api/inbox';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { FilterButton } from '../components/inbox/FilterButton';
import { FilterChips } from '../components/inbox/FilterChips';
import { InboxHeader } from '../components/inbox/InboxHeader';
import { InboxList } from '../components/inbox/InboxList';
import { ScreenLayout, SearchField, TextButton, useAndroidBackButton } from '../components/ui';
import { useInboxEntries } from '../hooks/useInboxEntries';
import { useIsOffline, useSessionStore } from '../hooks/useSession';
import type { TabScreenProps } from '../navigation/types';
import { countActiveFilters } from '../store/inboxFilters';
import { spacing } from '../theme';

/** The window width, at the default text size, below which the full placeholder would be cut off. */
const FULL_PLACEHOLDER_MIN_WIDTH = 375;

export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { queryText, filters, result, pendingRequest, setQueryText, setFilters } = useSessionStore(
    'inbox',
    (state) => state,
  );
  const attentionCount = useSessionStore('inboxCounts', (state) => state.counts.needsAttention);
  const entries = useInboxEntries();
  const isOffline = useIsOffline();
  const isScreenFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const [isSearchFocused, setIsSearchFocused] = useState(false);

  const isNarrow = width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH;
  const hasQuery = queryText.trim() !== '';
  const isSearching = hasQuery || isSearchFocused;
  const isAwaitingResult = pendingRequest !== null && !isOffline && result?.query !== queryText.trim();
  const isInboxEmpty =
    result !== null && entries.length === 0 && !hasQuery && countActiveFilters(filters) === 0;

  const cancelSearch = useCallback(() => {
    Keyboard.dismiss();
    setIsSearchFocused(false);
    setQueryText('');
  }, [setQueryText]);
  useAndroidBackButton(isSearching && isScreenFocused ? cancelSearch : null);

  useEffect(() => navigation.addListener('blur', () => setIsSearchFocused(false)), [navigation]);

  return (
    <ScreenLayout
      isScrollable={false}
      header={!isSearching && <InboxHeader isRefreshing={isAwaitingResult && entries.length > 0} />}
    >
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            label={t('search.label')}
            placeholder={t(isNarrow ? 'search.shortPlaceholder' : 'search.placeholder')}
            value={queryText}
            maxLength={MAX_QUERY_LENGTH}
            isLoading={hasQuery && isAwaitingResult}
            onChangeText={setQueryText}
            onFocus={() => setIsSearchFocused(true)}
            style={styles.searchField}
          />
          {isSearching ? (
            <TextButton
              label={t('common:cancel')}
              variant="headline"
              onPress={cancelSearch}
              style={styles.cancelButton}
            />
          ) : (
            <FilterButton filters={filters} onChange={setFilters} />
          )}
        </View>
        {!isInboxEmpty && (
          <FilterChips
            filters={filters}
            onChange={setFilters}
            attentionCount={hasQuery ? 0 : attentionCount}
          />
        )}
        <OfflineBanner message={t(hasQuery ? 'search.offline' : 'offline')} style={styles.banner} />
      </View>
      {/* A new key starts each search or filter result at the top. */}
      <InboxList key={JSON.stringify([hasQuery, result?.query ?? '', filters])} entries={entries} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingTop: spacing.xs, paddingBottom: 10 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  searchField: { flex: 1 },
  cancelButton: { paddingStart: spacing.xs },
  banner: { marginHorizontal: spacing.lg },
});
