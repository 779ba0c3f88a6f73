import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorStatus } from '../../api/requestError';
import { useProfile, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { usePlatform } from '../../platform';
import { formatClockTime } from '../../utils/dates';
import { FieldError, ListCard, ListItem, Section } from '../ui';
import { ProfileToggle } from './ProfileToggle';

type TimeField = 'quietStart' | 'quietEnd';

const DEFAULT_HOURS = { quietStart: '21:00', quietEnd: '07:00' };
const NO_HOURS = { quietStart: null, quietEnd: null };

export function QuietHoursSection(): ReactElement {
  const { t } = useTranslation('alerts');
  const { DateTimePicker } = usePlatform();
  const { quietStart, quietEnd } = useProfile();
  const save = useSubmit(useSessionStore('profile', (state) => state.updateProfile));
  const [editedField, setEditedField] = useState<TimeField | null>(null);
  const hours = quietStart && quietEnd ? { quietStart, quietEnd } : null;

  function saveTime(field: TimeField, time: string): void {
    setEditedField(null);
    save.submit({ ...hours, [field]: time });
  }

  return (
    <Section title={t('quietHours.section')} footnote={t('quietHours.footnote')}>
      <ListCard>
        <ProfileToggle
          icon="bell-sleep-outline"
          title={t('quietHours.title')}
          isOn={hours !== null}
          getChanges={(isOn) => (isOn ? DEFAULT_HOURS : NO_HOURS)}
        />
        {hours && (
          <ListItem
            icon="weather-night"
            tone="info"
            title={t('quietHours.quietStart')}
            value={formatClockTime(hours.quietStart)}
            onPress={() => setEditedField('quietStart')}
          />
        )}
        {hours && (
          <ListItem
            icon="weather-sunset-up"
            tone="warning"
            title={t('quietHours.quietEnd')}
            subtitle={hours.quietEnd < hours.quietStart ? t('quietHours.nextDay') : undefined}
            value={formatClockTime(hours.quietEnd)}
            onPress={() => setEditedField('quietEnd')}
          />
        )}
      </ListCard>
      {hours && (
        <FieldError
          message={hasErrorStatus(save.error, 422) ? t('quietHours.sameTime') : save.errorMessage}
        />
      )}
      {hours && editedField && (
        <DateTimePicker
          mode="time"
          title={t(`quietHours.${editedField}`)}
          value={hours[editedField]}
          onConfirm={(time) => saveTime(editedField, time)}
          onCancel={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
