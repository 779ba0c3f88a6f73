import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDealership } from '../../hooks/useSession';
import { addDays } from '../../utils/calendarDates';
import { LoadErrorBanner } from '../common/LoadErrorBanner';
import { Banner, Section } from '../ui';
import { findBookableDate, isClosedOn } from './bookableDates';
import { formatTimeLabel } from './formatTimeLabel';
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
  const { t } = useTranslation('appointments');
  const dealership = useDealership();
  const nextDayAction = {
    label: t('slots.nextDay'),
    onPress: () => onDateChange(findBookableDate(dealership, addDays(date, 1))),
  };

  return (
    <Section title={formatTimeLabel(date, dealership.timezone)} action={nextDayAction}>
      {slots?.length === 0 ? (
        <Banner
          icon="store-clock-outline"
          tone="neutral"
          message={t(isClosedOn(dealership, date) ? 'day.closed' : 'slots.none')}
        />
      ) : (
        (slots || !error) && <SlotGrid slots={slots} selectedStart={start} onSelect={onStartChange} />
      )}
      {error !== null && <LoadErrorBanner message={t('slots.loadFailed')} onRetry={() => void reload()} />}
    </Section>
  );
}
