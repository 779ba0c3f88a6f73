import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../api/generated';
import { contentColumn, spacing } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { RefreshErrorBanner } from '../common/RefreshErrorBanner';
import type { TimelineData } from '../timeline/useTimeline';
import { Banner } from '../ui';

interface Props {
  conversation: Conversation;
  timeline: TimelineData;
}

export function ConversationNotices({ conversation, timeline }: Props): ReactElement {
  const { t } = useTranslation('conversation');

  return (
    <View style={contentColumn}>
      <OfflineBanner message={t('notices.offline')} style={styles.notice} />
      {timeline.items.length > 0 && (
        <RefreshErrorBanner error={timeline.error} onRetry={timeline.reload} style={styles.notice} />
      )}
      {conversation.channel === 'webchat' && (
        <Banner
          icon="shield-alert-outline"
          tone="neutral"
          message={t('notices.notVerified')}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
