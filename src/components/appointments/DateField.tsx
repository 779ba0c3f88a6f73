import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDealership } from '../../hooks/useSession';
import { usePlatform } from '../../platform';
import { formatLongWeekdayDate } from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';
import { ListItem } from '../ui';

export function DateField({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): ReactElement {
  const { t } = useTranslation('appointments');
  const { DateTimePicker } = usePlatform();
  const today = formatIsoDate(useCurrentMinute(), useDealership().timezone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(pickedDate: string): void {
    setIsPickerOpen(false);
    if (pickedDate !== date) onChange(pickedDate);
  }

  return (
    <>
      <ListItem
        icon="calendar-month"
        tone="info"
        title={formatLongWeekdayDate(date)}
        subtitle={t('form.date')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('form.date')}
          value={date < today ? today : date}
          minimumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
