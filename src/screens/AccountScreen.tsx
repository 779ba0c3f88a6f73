import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DealershipSettingsSection } from '../components/settings/DealershipSettingsSection';
import { RingForCallsItem } from '../components/settings/RingForCallsItem';
import { Banner, LargeHeader, ListCard, ScreenLayout, Section } from '../components/ui';
import { useDealership, useIsManager, useIsOffline } from '../hooks/useSession';
import { formatPhoneNumber } from '../utils/phoneNumbers';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { name, dealershipNumber } = useDealership();
  const isManager = useIsManager();
  const isOffline = useIsOffline();

  return (
    <ScreenLayout
      header={
        <LargeHeader
          title={t('common:tabs.account')}
          subtitle={`${name} · ${formatPhoneNumber(dealershipNumber)}`}
        />
      }
    >
      {isOffline && <Banner icon="cloud-off-outline" message={t('offline')} />}
      <Section title={t('common:you')}>
        <ListCard>
          <RingForCallsItem />
        </ListCard>
      </Section>
      {isManager && <DealershipSettingsSection />}
    </ScreenLayout>
  );
}
