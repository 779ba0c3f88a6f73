import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { Icon, Text } from '../ui';
import { DeliveryFailure } from './DeliveryFailure';
import type { TimelineItem } from './timelineItems';

interface Props {
  item: TimelineItem;
}

/** The line below a bubble, such as "Alex · 9:12 AM · Delivered". */
export function MessageCaption({ item }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const { message, outboxMessage, deliveryState } = item;
  if (deliveryState === 'failed') return <DeliveryFailure item={item} />;

  const authorLabels = {
    customer: '',
    staff: getFirstName(message.authorName ?? ''),
    ai: t('authors.ai'),
    system: t('authors.system'),
  };
  const stateLabel = deliveryState && t(`delivery.${deliveryState}`);
  const parts = outboxMessage
    ? [stateLabel]
    : [
        authorLabels[message.authorType],
        message.kind === 'chat' && t('channels.webchat'),
        formatTime(message.createdAt),
        stateLabel,
      ];

  return (
    <View style={styles.caption}>
      {message.authorType === 'ai' && <Icon isInline name="creation" size={14} color="primary" />}
      {outboxMessage && <Icon isInline name="clock-outline" size={14} />}
      <Text
        variant="caption"
        color="textMuted"
        align={message.direction === 'out' ? 'right' : 'left'}
        style={styles.text}
      >
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {deliveryState === 'sent' && <Icon isInline name="check" size={14} />}
      {deliveryState === 'delivered' && <Icon isInline name="check-all" size={14} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
  },
  text: { flexShrink: 1 },
});
