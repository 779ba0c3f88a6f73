import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, PressableScale, Text } from '../ui';
import type { TimelineItem } from './timelineItems';
import { useMessageRetry } from './useMessageRetry';

interface Props {
  item: TimelineItem;
}

export function DeliveryFailure({ item }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const retryMessage = useMessageRetry();
  const { failureReason } = item.message;
  const reason = failureReason ? t(`failureReasons.${failureReason}`) : item.outboxMessage?.errorMessage;

  return (
    <PressableScale hitSlop={spacing.row} onPress={() => retryMessage(item)} style={styles.failure}>
      <View style={styles.titleRow}>
        <Icon isInline name="alert-circle" size={15} color="danger" />
        <Text variant="tag" color="danger" style={styles.title}>
          {t('delivery.failed')}
        </Text>
      </View>
      {!!reason && (
        <Text variant="caption" color="textMuted" align="right">
          {reason}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.xxs,
    maxWidth: '90%',
    paddingHorizontal: 6,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
