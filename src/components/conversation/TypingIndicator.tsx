import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerFrame } from '../../hooks/useServerFrame';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { contentColumn, spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { TYPING_SIGNAL_INTERVAL_MS } from '../composer/useTypingSignal';
import { Icon, Pulse, Text } from '../ui';

interface Props {
  conversationId: string;
}

const TYPING_TIMEOUT_MS = 2 * TYPING_SIGNAL_INTERVAL_MS;

/** Names the colleague who most recently typed a reply, so that two people do not answer at once. */
export function TypingIndicator({ conversationId }: Props): ReactElement | null {
  const { t } = useTranslation('conversation');
  const { userId } = useSession();
  const [lastSignal, setLastSignal] = useState<{ userId: string } | null>(null);
  const colleague = useSessionStore('staff', (state) =>
    state.staffMembers.find(({ id }) => id === lastSignal?.userId),
  );

  useServerFrame((frame) => {
    if (
      frame.type === 'conversation.typing' &&
      frame.conversationId === conversationId &&
      frame.userId !== userId
    ) {
      setLastSignal(frame);
    }
    if (frame.type === 'message.created' && frame.message.authorId === lastSignal?.userId)
      setLastSignal(null);
  });

  useEffect(() => {
    if (!lastSignal) return undefined;
    const timer = setTimeout(() => setLastSignal(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastSignal]);

  if (!colleague) return null;

  return (
    <View aria-live="polite" style={styles.indicator}>
      <Pulse>
        <Icon isInline name="dots-horizontal" size={18} color="primary" />
      </Pulse>
      <Text variant="caption" color="textMuted">
        {t('typing', { name: getFirstName(colleague.name) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingBottom: spacing.sm,
  },
});
