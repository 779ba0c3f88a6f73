import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../api/generated';
import type { AppointmentsQuery } from '../../hooks/useAppointments';
import { useDealership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatLongWeekdayDate } from '../../utils/calendarDates';
import { OfflineBanner } from '../common/OfflineBanner';
import { RefreshErrorBanner } from '../common/RefreshErrorBanner';
import {
  CardSegment,
  ErrorState,
  PullToRefresh,
  SectionTitle,
  SkeletonList,
  useBottomInset,
  useIsLargeText,
} from '../ui';
import { AppointmentRow, ROW_TEXT_INSET } from './AppointmentRow';
import { isClosedOn } from './bookableDates';
import { ConfirmationActions } from './ConfirmationActions';
import { groupAppointmentsByDay, type DayGroup } from './groupAppointmentsByDay';

interface Props {
  query: AppointmentsQuery;
  /** Shown above the rows once they have loaded, such as an empty state. */
  header?: ReactNode;
  /** Shown below the rows, if there are any. */
  footer?: ReactElement;
  hasConfirmationActions?: boolean;
}

interface ListEntry {
  appointment: Appointment;
  day: DayGroup;
}

/** Appointments in one card per day, with the loading, error and offline states of `query`. */
export function AppointmentList({
  query,
  header,
  footer,
  hasConfirmationActions = false,
}: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const dealership = useDealership();
  const { timezone } = dealership;
  const isLargeText = useIsLargeText();
  const bottomInset = useBottomInset();
  const entries = useMemo(
    () =>
      groupAppointmentsByDay(query.appointments ?? [], timezone).flatMap((day) =>
        day.appointments.map((appointment) => ({ appointment, day })),
      ),
    [query.appointments, timezone],
  );

  function renderEntry({ item: { appointment, day } }: ListRenderItemInfo<ListEntry>): ReactElement {
    const isFirst = appointment === day.appointments[0];
    const isLast = appointment === day.appointments.at(-1);
    const count = day.appointments.filter(({ status }) => status !== 'cancelled').length;
    return (
      <View style={isLast && styles.lastEntry}>
        {isFirst && (
          <SectionTitle
            title={[formatLongWeekdayDate(day.date), t('count', { count })].join(isLargeText ? '\n' : ' · ')}
            style={styles.dayTitle}
          />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast} dividerInset={ROW_TEXT_INSET}>
          <AppointmentRow
            appointment={appointment}
            isDayClosed={isClosedOn(dealership, day.date)}
            hasStatusTags={!hasConfirmationActions}
          />
          {hasConfirmationActions && <ConfirmationActions key={appointment.id} appointment={appointment} />}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.appointment.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <>
          <QueryStatus {...query} />
          {query.appointments && header}
        </>
      }
      ListFooterComponent={entries.length > 0 ? footer : undefined}
      refreshControl={<PullToRefresh onRefresh={query.reload} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset,
      }}
    />
  );
}

function QueryStatus({ appointments, error, reload }: AppointmentsQuery): ReactElement | null {
  const { t } = useTranslation('appointments');
  const retryLoad = (): void => void reload();

  if (!appointments) {
    if (!error) return <SkeletonList rowCount={6} leadingSize={56} />;
    return <ErrorState message={t('loadFailed')} error={error} onRetry={retryLoad} />;
  }
  return (
    <>
      <OfflineBanner message={t('offline')} style={styles.banner} />
      <RefreshErrorBanner error={error} onRetry={retryLoad} style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  dayTitle: { marginBottom: spacing.sm },
  lastEntry: { paddingBottom: spacing.lg },
  banner: { marginBottom: spacing.md },
});
