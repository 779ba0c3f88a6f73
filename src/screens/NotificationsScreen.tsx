import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { NotificationPermissionBanner } from '../components/account/NotificationPermissionBanner';
import { ProfileToggle } from '../components/account/ProfileToggle';
import { QuietHoursSection } from '../components/account/QuietHoursSection';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Banner, ListCard, ScreenHeader, ScreenLayout, Section } from '../components/ui';
import { useProfile } from '../hooks/useSession';

const PREFERENCES = [
  { name: 'newConversation', icon: 'message-plus-outline', tone: 'primary' },
  { name: 'customerReply', icon: 'reply-outline', tone: 'info' },
  { name: 'needsAttention', icon: 'alert-circle-outline', tone: 'warning' },
  { name: 'aiBooked', icon: 'calendar-check-outline', tone: 'success' },
] as const;

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation(['alerts', 'settings']);
  const { notifPrefs } = useProfile();

  return (
    <ScreenLayout header={<ScreenHeader title={t('title')} />}>
      <OfflineBanner message={t('settings:offline')} />
      <NotificationPermissionBanner />
      <Section title={t('preferences.section')} footnote={t('preferences.footnote')}>
        <ListCard>
          {PREFERENCES.map(({ name, icon, tone }) => (
            <ProfileToggle
              key={name}
              icon={icon}
              tone={tone}
              title={t(`preferences.${name}.title`)}
              subtitle={t(`preferences.${name}.detail`)}
              isOn={notifPrefs[name]}
              getChanges={(isOn) => ({ notifPrefs: { [name]: isOn } })}
            />
          ))}
        </ListCard>
      </Section>
      <QuietHoursSection />
      {Platform.OS === 'ios' && <Banner icon="email-outline" tone="info" message={t('iosLimit')} />}
    </ScreenLayout>
  );
}
