import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appointment } from '../../api/generated';
import { useAppointments } from '../../hooks/useAppointments';
import { useDealership, useIsOffline } from '../../hooks/useSession';
import type { RecordParamList } from '../../navigation/recordScreens';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { StatusTag } from '../appointments/StatusTag';
import { LoadErrorBanner } from '../common/LoadErrorBanner';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { ListCard, ListItem, Section, SkeletonList } from '../ui';
import { EmptySectionCard } from './EmptySectionCard';

export function UpcomingAppointmentsSection({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation(['customers', 'appointments', 'common']);
  const navigation = useNavigation();
  const { timezone } = useDealership();
  const isOffline = useIsOffline();
  const hasTag = !useIsNarrowRow();
  const { appointments, error, reload } = useAppointments(
    useMemo(() => ({ customerId, upcoming: 'true' }), [customerId]),
  );

  function openForm(params: RecordParamList['AppointmentForm']): void {
    // The panel can be open over another appointment's form, which `navigate` would reuse.
    navigation.dispatch(StackActions.push('AppointmentForm', params));
  }

  function renderAppointment({ id, serviceName, start, status }: Appointment): ReactElement {
    const startText = `${formatRelativeDay(start, timezone)} · ${formatTime(start, timezone)}`;
    const statusText = t(`appointments:statuses.${status}`);
    return (
      <ListItem
        key={id}
        icon="calendar-check"
        tone="success"
        title={serviceName}
        subtitle={hasTag ? startText : `${startText}\n${statusText}`}
        aria-label={[serviceName, startText, statusText].join(', ')}
        trailing={hasTag && <StatusTag status={status} />}
        onPress={() => openForm({ appointmentId: id })}
      />
    );
  }

  function renderContent(): ReactElement {
    if (appointments?.length) return <ListCard>{appointments.map(renderAppointment)}</ListCard>;
    if (appointments)
      return <EmptySectionCard icon="calendar-blank-outline" message={t('panel.noAppointments')} />;
    if (!error) return <SkeletonList rowCount={1} />;
    return <LoadErrorBanner message={t('appointments:loadFailed')} onRetry={() => void reload()} />;
  }

  const addAction = {
    label: t('common:add'),
    accessibilityLabel: t('appointments:new'),
    isDisabled: isOffline,
    onPress: () => openForm({ customerId }),
  };
  return (
    <Section title={t('panel.appointments')} action={addAction}>
      {renderContent()}
    </Section>
  );
}
