import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedReplies } from '../../hooks/useSavedReplies';
import { useDealership, useSessionStore } from '../../hooks/useSession';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { ListCard, ListItem, Section } from '../ui';
import { ChannelsItem } from './ChannelsItem';
import { summarizeOpenDays } from './weekdays';

export function DealershipSettingsSection(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'common']);
  const navigation = useNavigation();
  const isNarrowRow = useIsNarrowRow();
  const { aiEnabled, businessHours, serviceTypes } = useDealership();
  const { data: savedReplies } = useSavedReplies();
  const staffCount = useSessionStore(
    'staff',
    (state) => state.staffMembers.filter(({ active }) => active).length,
  );

  /** In a narrow row the value wraps below the title, where a bare number would be unclear. */
  function formatCount(listName: 'services' | 'savedReplies', count: number): string {
    return isNarrowRow ? t(`${listName}.count`, { count }) : String(count);
  }

  return (
    <Section title={t('account.dealershipSettings')}>
      <ListCard>
        <ListItem
          icon="creation"
          title={t('ai.title')}
          value={t(aiEnabled ? 'common:on' : 'common:off')}
          onPress={() => navigation.navigate('AiAnswering')}
        />
        <ListItem
          icon="clock-outline"
          tone="info"
          title={t('hours.title')}
          value={summarizeOpenDays(businessHours)}
          onPress={() => navigation.navigate('BusinessHours')}
        />
        <ListItem
          icon="wrench-outline"
          tone="warning"
          title={t('services.title')}
          value={formatCount('services', serviceTypes.length)}
          onPress={() => navigation.navigate('Services')}
        />
        <ListItem
          icon="account-group-outline"
          tone="success"
          title={t('account:staff.title')}
          value={String(staffCount)}
          onPress={() => navigation.navigate('Staff')}
        />
        <ListItem
          icon="text-box-outline"
          title={t('savedReplies.title')}
          value={savedReplies && formatCount('savedReplies', savedReplies.length)}
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <ChannelsItem />
      </ListCard>
    </Section>
  );
}
