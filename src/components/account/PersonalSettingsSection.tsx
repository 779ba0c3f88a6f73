import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useSessionStore } from '../../hooks/useSession';
import { formatShortClockTime } from '../../utils/dates';
import { ListCard, ListItem, Section } from '../ui';
import { AppearanceItem } from './preferenceItems';
import { ProfileToggle } from './ProfileToggle';

export function PersonalSettingsSection(): ReactElement {
  const { t } = useTranslation(['alerts', 'settings', 'common']);
  const navigation = useNavigation();
  const { ringsForCalls, notifPrefs, quietStart, quietEnd } = useProfile();
  const isPermissionDenied = useSessionStore('alerts', (state) => state.isPermissionDenied);

  function summarizeNotifications(): string {
    if (isPermissionDenied || !Object.values(notifPrefs).includes(true)) return t('common:off');
    if (!quietStart || !quietEnd) return t('common:on');
    return t('quietHours.summary', {
      start: formatShortClockTime(quietStart),
      end: formatShortClockTime(quietEnd),
    });
  }

  return (
    <Section title={t('common:you')}>
      <ListCard>
        <ProfileToggle
          icon="phone-ring-outline"
          tone="success"
          title={t('settings:account.ringForCalls')}
          isOn={ringsForCalls}
          getChanges={(isOn) => ({ ringsForCalls: isOn })}
        />
        <ListItem
          icon="bell-outline"
          tone="danger"
          title={t('title')}
          value={summarizeNotifications()}
          onPress={() => navigation.navigate('Notifications')}
        />
        <AppearanceItem />
      </ListCard>
    </Section>
  );
}
