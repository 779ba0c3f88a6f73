import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holiday } from '../../api/generated';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { formatIsoDate, formatRelativeDay } from '../../utils/dates';
import { ListCard, ListItem, Section } from '../ui';
import { HolidaySheet } from './HolidaySheet';

export function HolidaysSection({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [editor, setEditor] = useState<{ holiday?: Holiday } | null>(null);
  const today = formatIsoDate(useCurrentMinute(), draft.timezone);
  const upcomingHolidays = draft.holidays
    .filter(({ date }) => date >= today)
    .sort((a, b) => a.date.localeCompare(b.date));
  const otherHolidays = upcomingHolidays.filter(({ date }) => date !== editor?.holiday?.date);
  const addHoliday = (): void => setEditor({});

  function replaceHolidays(holidays: Holiday[]): void {
    onChange({ holidays });
    setEditor(null);
  }

  return (
    <Section
      title={t('holidays.title')}
      action={{ label: t('common:add'), accessibilityLabel: t('holidays.add'), onPress: addHoliday }}
    >
      <ListCard>
        {upcomingHolidays.map((holiday) => (
          <ListItem
            key={holiday.date}
            icon="calendar-remove-outline"
            tone="danger"
            title={holiday.name}
            subtitle={t('holidays.closedOn', { date: formatRelativeDay(holiday.date) })}
            onPress={() => setEditor({ holiday })}
          />
        ))}
        {upcomingHolidays.length === 0 && (
          <ListItem
            icon="calendar-plus"
            title={t('holidays.empty')}
            subtitle={t('holidays.emptyDetail')}
            onPress={addHoliday}
          />
        )}
      </ListCard>
      {editor && (
        <HolidaySheet
          initialValues={editor.holiday ?? { name: '', date: '' }}
          minimumDate={today}
          usedDates={otherHolidays.map(({ date }) => date)}
          onSubmit={(holiday) => replaceHolidays([...otherHolidays, holiday])}
          onRemove={editor.holiday && (() => replaceHolidays(otherHolidays))}
          onClose={() => setEditor(null)}
        />
      )}
    </Section>
  );
}
