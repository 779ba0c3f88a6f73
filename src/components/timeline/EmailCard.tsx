import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { formatTime } from '../../utils/dates';
import { Card, Tag, Text, TextButton, useIsLargeText } from '../ui';
import { AttachmentButton } from './AttachmentButton';
import { DeliveryFailure } from './DeliveryFailure';
import { MessagePressable } from './MessagePressable';
import { MessageText } from './MessageText';
import { PhotoGrid } from './PhotoGrid';
import type { TimelineItem } from './timelineItems';

interface Props {
  item: TimelineItem;
  customerName: string;
}

const CATEGORY_TONES = { automaticReply: 'neutral', salesLead: 'info', malformed: 'warning' } as const;

export function EmailCard({ item, customerName }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { message, deliveryState } = item;
  const { subject, quotedText, sender, category } = message.emailDetails ?? {};
  const [isQuoteShown, setIsQuoteShown] = useRecyclingState(false, [message.id]);
  const hasFailed = deliveryState === 'failed';
  const authorName =
    message.direction === 'in' ? (sender ?? customerName) : (message.authorName ?? t('authors.system'));

  return (
    <Card style={[styles.card, hasFailed && styles.failed]}>
      <MessagePressable item={item}>
        <View style={!isLargeText && styles.authorRow}>
          <Text variant="headline" numberOfLines={1} style={!isLargeText && styles.author}>
            {authorName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTime(message.createdAt)}
            {deliveryState && !hasFailed && ` · ${t(`delivery.${deliveryState}`)}`}
          </Text>
        </View>
        {!!subject && (
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {subject}
          </Text>
        )}
        {category && (
          <Tag
            label={t(`email.categories.${category}`)}
            tone={CATEGORY_TONES[category]}
            style={styles.category}
          />
        )}
        {message.body !== '' && (
          <View style={styles.body}>
            <MessageText text={message.body} />
          </View>
        )}
      </MessagePressable>
      {message.photoUrls.length > 0 && <PhotoGrid item={item} />}
      {message.attachments.map((file) => (
        <AttachmentButton key={file.id} file={file} />
      ))}
      {!!quotedText && (
        <TextButton
          label={t(isQuoteShown ? 'email.hideQuoted' : 'email.showQuoted')}
          onPress={() => setIsQuoteShown(!isQuoteShown)}
          style={styles.quoteToggle}
        />
      )}
      {!!quotedText && isQuoteShown && (
        <View style={styles.quote}>
          <MessageText text={quotedText} variant="small" color="textMuted" />
        </View>
      )}
      {hasFailed && <DeliveryFailure item={item} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: 10 },
  failed: { borderWidth: 1.5, borderColor: colors.danger },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
  category: { alignSelf: 'flex-start', marginTop: spacing.sm },
  body: { marginTop: spacing.sm },
  quoteToggle: { alignSelf: 'flex-start' },
  quote: { paddingStart: spacing.md, borderStartWidth: 2, borderColor: colors.border },
}));
