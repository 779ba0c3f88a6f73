import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '../../api/generated';
import { useIsOffline } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import type { TimelineData } from '../timeline/useTimeline';
import { Banner } from '../ui';

interface Props {
  conversation: Conversation;
  timeline: TimelineData;
}

export function ConversationNotices({ conversation, timeline }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const isOffline = useIsOffline();
  const isOutdated = !isOffline && timeline.error !== null && timeline.items.length > 0;

  return (
    <>
      <OfflineBanner message={t('notices.offline')} style={styles.notice} />
      {isOutdated && (
        <Banner
          icon="alert-circle-outline"
          message={t('notices.outdated')}
          action={{ label: t('common:retry'), onPress: timeline.reload }}
          style={styles.notice}
        />
      )}
      {conversation.channel === 'webchat' && (
        <Banner
          icon="shield-alert-outline"
          tone="neutral"
          message={t('notices.notVerified')}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
