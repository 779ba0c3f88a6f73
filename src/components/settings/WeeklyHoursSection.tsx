import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessHours } from '../../api/generated';
import { useDealership } from '../../hooks/useSession';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { spacing } from '../../theme';
import { ListCard, Section } from '../ui';
import { WeekdayRow } from './WeekdayRow';
import { WEEKDAYS } from './weekdays';

const DEFAULT_HOURS = { open: '08:00', close: '17:00' };
const MONDAY = 1;
const TUESDAY_TO_FRIDAY = [2, 3, 4, 5];

function findHours(businessHours: BusinessHours[], weekday: number): BusinessHours | undefined {
  return businessHours.find((hours) => hours.weekday === weekday);
}

export function WeeklyHoursSection({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const savedHours = useDealership().businessHours;
  const { businessHours } = draft;

  /** Without `times`, closes the weekdays. */
  function setHours(weekdays: number[], times?: Omit<BusinessHours, 'weekday'>): void {
    const otherDays = businessHours.filter(({ weekday }) => !weekdays.includes(weekday));
    const changedDays = times ? weekdays.map((weekday) => ({ ...times, weekday })) : [];
    onChange({ businessHours: [...otherDays, ...changedDays].sort((a, b) => a.weekday - b.weekday) });
  }

  const monday = findHours(businessHours, MONDAY);
  const differsFromMonday = TUESDAY_TO_FRIDAY.some((weekday) => {
    const hours = findHours(businessHours, weekday);
    return hours?.open !== monday?.open || hours?.close !== monday?.close;
  });
  const copyAction = { label: t('hours.copyMonday'), onPress: () => setHours(TUESDAY_TO_FRIDAY, monday) };

  return (
    <Section title={t('hours.weekly')} action={monday && differsFromMonday ? copyAction : undefined}>
      <ListCard dividerInset={spacing.row}>
        {WEEKDAYS.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            hours={findHours(businessHours, weekday)}
            closedLabel={t(draft.aiEnabled ? 'hours.closedWithAi' : 'hours.closed')}
            onToggle={(isOpen) =>
              setHours([weekday], isOpen ? (findHours(savedHours, weekday) ?? DEFAULT_HOURS) : undefined)
            }
            onChange={(hours) => setHours([weekday], hours)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
