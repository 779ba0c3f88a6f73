import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkSpeechStatus, getChannels } from '../api/channels';
import { zChannelOverview } from '../api/generated/zod.gen';
import { ChatOriginsSection } from '../components/channels/ChatOriginsSection';
import { ConnectionsSection } from '../components/channels/ConnectionsSection';
import { CopyCard } from '../components/channels/CopyCard';
import { LastImportSection } from '../components/channels/LastImportSection';
import { SpeechSection } from '../components/channels/SpeechSection';
import { Column, Columns } from '../components/common/Columns';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { RefreshErrorBanner } from '../components/common/RefreshErrorBanner';
import {
  ErrorState,
  PullToRefresh,
  ScreenHeader,
  ScreenLayout,
  Section,
  SkeletonList,
} from '../components/ui';
import { useServerData } from '../hooks/useServerData';

const OVERVIEW_CACHE = { key: 'channels', schema: zChannelOverview };

export function ChannelsScreen(): ReactElement {
  const { t } = useTranslation('channels');
  const overviewQuery = useServerData(getChannels, { cache: OVERVIEW_CACHE });
  const speechQuery = useServerData(checkSpeechStatus);
  const overview = overviewQuery.data;
  const reloadAll = (): Promise<unknown> => Promise.all([overviewQuery.reload(), speechQuery.reload()]);
  const header = <ScreenHeader title={t('title')} />;

  if (!overview) {
    return (
      <ScreenLayout isWide header={header}>
        {overviewQuery.error ? (
          <ErrorState
            message={t('loadFailed')}
            error={overviewQuery.error}
            onRetry={() => void reloadAll()}
          />
        ) : (
          <Columns>
            <Column>
              <Section title={t('connections.title')}>
                <SkeletonList rowCount={5} />
              </Section>
            </Column>
            <Column>
              <Section title={t('widget.title')}>
                <SkeletonList rowCount={2} />
              </Section>
            </Column>
          </Columns>
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout isWide header={header} refreshControl={<PullToRefresh onRefresh={reloadAll} />}>
      <OfflineBanner message={t('offline')} />
      <RefreshErrorBanner error={overviewQuery.error} onRetry={() => void reloadAll()} />
      <Columns>
        <Column>
          <ConnectionsSection overview={overview} />
          <SpeechSection status={speechQuery.data} isLoading={speechQuery.isLoading} />
          <LastImportSection lastImport={overview.lastImport} />
        </Column>
        <Column>
          {overview.inboundEmailAddress !== null && (
            <Section title={t('forwarding.title')}>
              <CopyCard
                instructions={t('forwarding.instructions')}
                value={overview.inboundEmailAddress}
                buttonLabel={t('forwarding.copy')}
              />
            </Section>
          )}
          <Section title={t('widget.title')}>
            <CopyCard
              instructions={t('widget.instructions')}
              value={overview.widgetSnippet}
              buttonLabel={t('widget.copy')}
            />
          </Section>
          <ChatOriginsSection
            origins={overview.chatOrigins}
            onAdded={overviewQuery.setData}
            onRemoved={overviewQuery.reload}
          />
        </Column>
      </Columns>
    </ScreenLayout>
  );
}
