import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDealership } from '../../hooks/useSession';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { formatTime } from '../../utils/dates';
import { ListCard, ListItem, OptionSheet, type Option } from '../ui';

/** Hermes cannot list time zones, so the options are the North American zones that have a translated name. */
export function TimeZoneCard({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const savedTimeZone = useDealership().timezone;
  const now = useCurrentMinute();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeZoneNames: Record<string, string> = t('timeZones', { returnObjects: true });

  function createOption(timeZone: string): Option<string> {
    return {
      value: timeZone,
      label: timeZoneNames[timeZone] ?? timeZone,
      subtitle: t('hours.timeZoneDetail', {
        timeZone: timeZone.replace(/_/g, ' '),
        time: formatTime(now, timeZone),
      }),
    };
  }

  const { label, subtitle } = createOption(draft.timezone);
  const timeZones = isPickerOpen ? [...new Set([...Object.keys(timeZoneNames), savedTimeZone])] : [];

  return (
    <>
      <ListCard>
        <ListItem
          icon="earth"
          tone="info"
          title={label}
          subtitle={subtitle}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('hours.timeZone')}
        isSearchable
        options={timeZones.map(createOption)}
        selectedValue={draft.timezone}
        onSelect={(timezone) => onChange({ timezone })}
      />
    </>
  );
}
