import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { useSessionStore } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { ignoreError } from '../../utils/ignoreError';
import { ListCard, ListItem, Sheet, Text, useConfirmation } from '../ui';
import { splitAtLinks } from './links';
import type { TimelineItem } from './timelineItems';
import { useMessageRetry } from './useMessageRetry';

interface Props {
  item: TimelineItem;
  onClose: () => void;
}

const MAX_LINK_COUNT = 5;

export function MessageMenu({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const copyText = useCopyText();
  const requestConfirmation = useConfirmation();
  const retryMessage = useMessageRetry();
  const removeMessage = useSessionStore('outbox', (state) => state.removeMessage);
  const { message, outboxMessage, deliveryState } = item;
  // A screen reader cannot reach the links inside a bubble, so the menu repeats them.
  const urls = [...new Set(splitAtLinks(message.body).flatMap(({ url }) => url ?? []))].slice(
    0,
    MAX_LINK_COUNT,
  );

  async function confirmRemoval(clientMessageId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: t('menu.deleteTitle'),
      message: t('menu.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) removeMessage(clientMessageId);
  }

  function getActionProps(action: () => unknown): { hasChevron: false; onPress: () => void } {
    return {
      hasChevron: false,
      onPress() {
        onClose();
        action();
      },
    };
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('menu.title')}>
      {message.body !== '' && (
        <Text variant="small" color="textMuted" numberOfLines={2} style={styles.excerpt}>
          “{message.body}”
        </Text>
      )}
      <ListCard>
        <ListItem
          icon="content-copy"
          isDisabled={message.body === ''}
          title={t('menu.copy')}
          {...getActionProps(() => copyText(message.body))}
        />
        {urls.map((url) => (
          <ListItem
            key={url}
            icon="open-in-new"
            tone="info"
            title={t('menu.openLink')}
            subtitle={url}
            {...getActionProps(() => Linking.openURL(url).catch(ignoreError))}
          />
        ))}
        {deliveryState === 'failed' && (
          <ListItem icon="refresh" title={t('common:retry')} {...getActionProps(() => retryMessage(item))} />
        )}
        {outboxMessage && (
          <ListItem
            icon="delete-outline"
            tone="danger"
            titleColor="danger"
            title={t('common:delete')}
            isDisabled={deliveryState === 'sending'}
            {...getActionProps(() => confirmRemoval(outboxMessage.clientMessageId))}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginTop: -spacing.md, paddingHorizontal: spacing.xs },
});
