import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../api/inbox';
import { useInboxEntries } from '../../hooks/useInboxEntries';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { countActiveFilters } from '../../store/inboxFilters';
import { sizes, spacing } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import {
  BAR_MAX_FONT_SCALE,
  MaxFontScaleContext,
  ScreenLayout,
  SearchField,
  TextButton,
  useAndroidBackButton,
} from '../ui';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { InboxHeader } from './InboxHeader';
import { InboxList, type SelectionProps } from './InboxList';

/** The pane width, at the default text size, below which the full placeholder would be cut off. */
const FULL_PLACEHOLDER_MIN_WIDTH = 375;

/** The conversation list with its header, search field and filters. */
export function InboxPane(selectionProps: SelectionProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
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

  const isNarrow = Math.min(width, sizes.listPaneWidth) / fontScale < FULL_PLACEHOLDER_MIN_WIDTH;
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
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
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
      </MaxFontScaleContext>
      {/* A new key starts each search or filter result at the top. */}
      <InboxList
        key={JSON.stringify([hasQuery, result?.query ?? '', filters])}
        entries={entries}
        {...selectionProps}
      />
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
