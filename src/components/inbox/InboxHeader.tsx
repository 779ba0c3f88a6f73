import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDealership } from '../../hooks/useSession';
import { formatOpeningStatus } from '../../utils/openingStatus';
import { DealershipSubtitle } from '../common/DealershipSubtitle';
import { IconButton, LargeHeader } from '../ui';

export function InboxHeader({ isRefreshing }: { isRefreshing: boolean }): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const dealership = useDealership();
  const nowMs = useCurrentMinute();

  return (
    <LargeHeader
      title={t('common:tabs.inbox')}
      subtitle={<DealershipSubtitle detail={formatOpeningStatus(dealership, nowMs)} />}
      isRefreshing={isRefreshing}
      trailing={
        <IconButton
          icon="square-edit-outline"
          variant="primary"
          label={t('newMessage.title')}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
    />
  );
}
