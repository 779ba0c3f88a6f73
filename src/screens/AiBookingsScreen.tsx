import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppointmentList } from '../components/appointments/AppointmentList';
import { Banner, EmptyState, ScreenHeader, ScreenLayout } from '../components/ui';
import { useAppointments } from '../hooks/useAppointments';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { formatPeriod } from '../utils/dates';

/** The appointments behind the "Booked by AI" figure of Insights. */
export function AiBookingsScreen({ route }: RootScreenProps<'AiBookings'>): ReactElement {
  const { t } = useTranslation('appointments');
  const { from, to } = route.params;
  const query = useAppointments(
    useMemo(() => ({ bookedBy: 'ai', createdFrom: from, createdTo: to }), [from, to]),
  );
  const count = query.appointments?.length ?? 0;
  const period = formatPeriod(route.params);

  return (
    <ScreenLayout isScrollable={false} header={<ScreenHeader title={t('aiBookings.title')} />}>
      <AppointmentList
        query={query}
        header={
          count > 0 ? (
            <Banner
              icon="creation"
              tone="primary"
              message={t('aiBookings.summary', { count, period })}
              style={styles.summary}
            />
          ) : (
            <EmptyState
              tiles={[{ icon: 'creation', tone: 'primary' }]}
              message={t('aiBookings.empty')}
              detail={period}
            />
          )
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: spacing.lg } });
