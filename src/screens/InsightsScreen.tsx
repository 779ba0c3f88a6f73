import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '../api/generated';
import { zInsights } from '../api/generated/zod.gen';
import { getInsights } from '../api/insights';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { RefreshErrorBanner } from '../components/common/RefreshErrorBanner';
import { InsightFigures, InsightFiguresSkeleton } from '../components/insights/InsightFigures';
import {
  Chip,
  EmptyState,
  ErrorState,
  LargeHeader,
  OptionSheet,
  PullToRefresh,
  ScreenLayout,
} from '../components/ui';
import { useServerData } from '../hooks/useServerData';
import { formatPeriod } from '../utils/dates';

const LONGEST_DAY_COUNT = 30;
const DAY_COUNTS = [1, 7, LONGEST_DAY_COUNT];

const EMPTY_TILES = [
  { icon: 'phone', tone: 'success' },
  { icon: 'chart-box', tone: 'primary' },
  { icon: 'timer-outline', tone: 'info' },
] as const;

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation('insights');
  const isFocused = useIsFocused();
  const [dayCount, setDayCount] = useState(7);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);

  // Every call, booking and reply also updates its conversation.
  const {
    data: insights,
    error,
    isLoading,
    reload,
  } = useServerData(
    useCallback((http) => getInsights(http, dayCount), [dayCount]),
    {
      reloadOn: (event) => isFocused && event.type === 'conversation.updated',
      cache: { key: `insights:${dayCount}`, schema: zInsights },
    },
  );
  useFocusEffect(useCallback(() => void reload(), [reload]));

  function renderContent(): ReactElement {
    if (!insights)
      return error ? (
        <ErrorState message={t('loadFailed')} error={error} onRetry={() => void reload()} />
      ) : (
        <InsightFiguresSkeleton />
      );
    if (hasActivity(insights)) return <InsightFigures insights={insights} />;

    const action = {
      label: t('empty.showLongest', { count: LONGEST_DAY_COUNT }),
      onPress: () => setDayCount(LONGEST_DAY_COUNT),
    };
    return (
      <EmptyState
        tiles={EMPTY_TILES}
        message={t('empty.message')}
        detail={t('empty.detail')}
        action={dayCount < LONGEST_DAY_COUNT ? action : undefined}
      />
    );
  }

  return (
    <ScreenLayout
      isWide
      header={
        <LargeHeader
          title={t('title')}
          subtitle={insights ? formatPeriod(insights) : t('period', { count: dayCount })}
          isRefreshing={isLoading && insights !== undefined}
          trailing={
            <Chip
              label={t('period', { count: dayCount })}
              trailingIcon="chevron-down"
              onPress={() => setIsPeriodSheetOpen(true)}
            />
          }
        />
      }
      refreshControl={<PullToRefresh onRefresh={reload} />}
    >
      {insights && <OfflineBanner message={t('offline')} />}
      {insights && <RefreshErrorBanner error={error} onRetry={() => void reload()} />}
      {renderContent()}
      <OptionSheet
        isOpen={isPeriodSheetOpen}
        onClose={() => setIsPeriodSheetOpen(false)}
        title={t('periodTitle')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t('period', { count }) }))}
        selectedValue={dayCount}
        onSelect={setDayCount}
      />
    </ScreenLayout>
  );
}

function hasActivity({
  calls,
  aiBookedCount,
  medianFirstReplySec,
  waiting,
  staffReplies,
}: Insights): boolean {
  const counts = [
    ...Object.values(calls),
    aiBookedCount,
    waiting.count,
    ...(staffReplies ?? []).map((member) => member.replyCount),
  ];
  return medianFirstReplySec !== null || counts.some((count) => count > 0);
}
