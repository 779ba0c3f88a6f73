import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Conversation } from '../../api/generated';
import { EmptyState, ErrorState } from '../ui';
import { TimelineList, type TimelineListProps } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';

interface Props extends Omit<TimelineListProps, 'conversation'> {
  conversation: Conversation | undefined;
}

/** The message list, or its loading, error or empty state. */
export function Timeline({ conversation, ...listProps }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const { items, error, reload } = listProps.timeline;
  const isEmpty = conversation?.messageCount === 0;

  // The key resets the scroll position when the screen switches between an excerpt and the newest messages.
  if (conversation && items.length > 0)
    return <TimelineList key={listProps.highlightedMessageId} conversation={conversation} {...listProps} />;
  if (!isEmpty && !error) return <TimelineSkeleton />;

  return (
    <ScrollView contentContainerStyle={styles.centered}>
      {isEmpty ? (
        <EmptyState
          tiles={[{ icon: 'message-text', tone: 'primary' }]}
          message={t('timeline.empty')}
          detail={t('timeline.emptyHint')}
        />
      ) : (
        <ErrorState message={t('timeline.loadFailed')} error={error} onRetry={reload} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
