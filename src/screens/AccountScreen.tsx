import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonalSettingsSection } from '../components/account/PersonalSettingsSection';
import { Column, Columns } from '../components/common/Columns';
import { DealershipSubtitle } from '../components/common/DealershipSubtitle';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { DealershipSettingsSection } from '../components/settings/DealershipSettingsSection';
import { StaffMemberCard } from '../components/staff/StaffMemberCard';
import { LargeHeader, ScreenLayout } from '../components/ui';
import { useDealership, useIsManager, useProfile } from '../hooks/useSession';
import type { TabScreenProps } from '../navigation/types';
import { formatPhoneNumber } from '../utils/phoneNumbers';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { dealershipNumber } = useDealership();
  const profile = useProfile();
  const isManager = useIsManager();

  return (
    <ScreenLayout
      isWide
      header={
        <LargeHeader
          title={t('common:tabs.account')}
          subtitle={<DealershipSubtitle detail={formatPhoneNumber(dealershipNumber)} />}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      <StaffMemberCard staffMember={profile} onOpenProfile={() => navigation.navigate('Profile')} />
      <Columns>
        <Column>
          <PersonalSettingsSection />
        </Column>
        {isManager && (
          <Column>
            <DealershipSettingsSection />
          </Column>
        )}
      </Columns>
    </ScreenLayout>
  );
}
