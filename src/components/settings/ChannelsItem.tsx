import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getChannels } from '../../api/channels';
import { useServerData } from '../../hooks/useServerData';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { ListItem, Tag } from '../ui';

export function ChannelsItem(): ReactElement {
  const { t } = useTranslation(['settings', 'channels']);
  const navigation = useNavigation();
  const isNarrowRow = useIsNarrowRow();
  const { data: overview, reload } = useServerData(getChannels);
  useFocusEffect(useCallback(() => void reload(), [reload]));

  const channels = overview
    ? [overview.calls, overview.texts, overview.photos, overview.email, overview.chat]
    : [];
  const disconnectedCount = channels.filter(({ status }) => status !== 'connected').length;
  const status =
    disconnectedCount > 0 ? t('account.notConnected', { disconnectedCount }) : t('account.allConnected');

  return (
    <ListItem
      icon="connection"
      tone="info"
      title={t('channels:title')}
      aria-label={overview ? `${t('channels:title')}, ${status}` : t('channels:title')}
      subtitle={overview && isNarrowRow ? status : undefined}
      trailing={
        overview &&
        !isNarrowRow && <Tag label={status} tone={disconnectedCount > 0 ? 'warning' : 'success'} />
      }
      onPress={() => navigation.navigate('Channels')}
    />
  );
}
