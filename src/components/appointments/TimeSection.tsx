import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDealership } from '../../hooks/useSession';
import { addDays } from '../../utils/calendarDates';
import { getDayStartMs } from '../../utils/dates';
import { Banner, Section } from '../ui';
import { findBookableDate, isClosedOn } from './bookableDates';
import { SlotGrid } from './SlotGrid';
import type { SlotsQuery } from './useSlots';

interface Props {
  query: SlotsQuery;
  date: string;
  start: string;
  onDateChange: (date: string) => void;
  onStartChange: (start: string) => void;
}

export function TimeSection({
  query: { slots, error, reload },
  date,
  start,
  onDateChange,
  onStartChange,
}: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const dealership = useDealership();
  const { timezone } = dealership;
  const isPhoneInOtherTimeZone = getDayStartMs(date, timezone) !== getDayStartMs(date, undefined);
  const city = timezone.replace(/.*\//, '').replace(/_/g, ' ');

  return (
    <Section title={isPhoneInOtherTimeZone ? t('slots.titleWithCity', { city }) : t('slots.title')}>
      {slots?.length === 0 ? (
        <Banner
          icon="store-clock-outline"
          tone="neutral"
          message={t(isClosedOn(dealership, date) ? 'day.closed' : 'slots.none')}
          action={{
            label: t('slots.nextDay'),
            onPress: () => onDateChange(findBookableDate(dealership, addDays(date, 1))),
          }}
        />
      ) : (
        (slots || !error) && <SlotGrid slots={slots} selectedStart={start} onSelect={onStartChange} />
      )}
      {error !== null && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={t('slots.loadFailed')}
          action={{ label: t('common:retry'), onPress: () => void reload() }}
        />
      )}
    </Section>
  );
}
