import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import type { Conversation, SearchMatch } from '../../api/generated';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { createThemedStyles, sizes, spacing, type ColorName } from '../../theme';
import { formatPreview } from '../../utils/messagePreview';
import { formatConversationTitle, getFirstName } from '../../utils/names';
import { Avatar, CountBadge, MaxFontScaleContext, PressableScale, Tag, Text, useIsLargeText } from '../ui';
import { CHANNEL_BADGES } from './channelBadges';
import { HighlightedText } from './HighlightedText';
import { MatchLine } from './MatchLine';
import { formatActivityTime, getRowTags } from './rowContent';
import { useUnsentTags } from './useUnsentTags';

interface Props extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  conversation: Conversation;
  match: SearchMatch | null;
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export const ROW_TEXT_INSET = spacing.row + sizes.avatar + spacing.md;

/** The time, tags and assignee stay smaller than the name and the preview. */
const DETAIL_MAX_FONT_SCALE = 1.5;

/** "You", a colleague's first name, or undefined without a `userId`. */
function useShortStaffName(userId: string | null | undefined): string | undefined {
  const { t } = useTranslation();
  const session = useSession();
  const name = useSessionStore('staff', (state) => state.staffMembers.find(({ id }) => id === userId)?.name);
  return userId === session.userId ? t('you') : name && getFirstName(name);
}

function getPreviewColor({ lastMessage, unreadCount }: Conversation): ColorName {
  if (lastMessage?.hasFailed || lastMessage?.isMissedCall) return 'danger';
  return unreadCount > 0 ? 'text' : 'textMuted';
}

export function ConversationRow({
  conversation,
  match,
  isSelected = false,
  ...pressableProps
}: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { channel, customer, lastMessage, unreadCount } = conversation;
  const assigneeName = useShortStaffName(conversation.assigneeId);
  const authorName = useShortStaffName(lastMessage?.authorId);
  const unsentTags = useUnsentTags(conversation.id);

  const maxLineCount = isLargeText ? 2 : 1;
  const isUnread = unreadCount > 0;
  const isNameMatch = match?.field === 'name' || match?.field === 'similarName';
  const title = formatConversationTitle(conversation);
  const time = formatActivityTime(conversation.lastActivityAt);
  const preview = lastMessage ? formatPreview(lastMessage, authorName) : '';
  const tags = [...unsentTags, ...getRowTags(conversation, match)];

  const labelParts = [
    title,
    t(`channelNames.${channel}`),
    isUnread && t('row.unread', { count: unreadCount }),
    ...tags.map(({ label }) => label),
    match && !isNameMatch ? match.excerpt : preview,
    time,
    assigneeName && t('row.assignee', { name: assigneeName }),
  ];

  const assignee = assigneeName ? (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={DETAIL_MAX_FONT_SCALE}
      style={styles.assignee}
    >
      {assigneeName}
    </Text>
  ) : null;

  return (
    <PressableScale
      {...pressableProps}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Avatar name={customer.name} badge={CHANNEL_BADGES[channel]} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <Text
            variant="headline"
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={maxLineCount}
            style={!isLargeText && styles.flexibleText}
          >
            {isNameMatch ? <HighlightedText match={match} variant="headline" /> : title}
          </Text>
          <Text
            variant={isUnread ? 'tag' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={DETAIL_MAX_FONT_SCALE}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {match && !isNameMatch ? (
            <MatchLine match={match} />
          ) : (
            <Text
              variant="small"
              color={getPreviewColor(conversation)}
              numberOfLines={maxLineCount}
              style={styles.flexibleText}
            >
              {preview}
            </Text>
          )}
          {tags.length === 0 && assignee}
          {!match && <CountBadge count={unreadCount} />}
        </View>
        {tags.length > 0 && (
          <View style={[styles.line, styles.tagLine]}>
            <View style={styles.tags}>
              <MaxFontScaleContext value={DETAIL_MAX_FONT_SCALE}>
                {tags.map((tag) => (
                  <Tag key={tag.label} {...tag} />
                ))}
              </MaxFontScaleContext>
            </View>
            {assignee}
          </View>
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: `inset 3px 0 0 ${colors.primary}` },
  lines: { flex: 1, justifyContent: 'center', gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexibleText: { flex: 1 },
  tagLine: { marginTop: 5 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.xs },
  assignee: { maxWidth: '30%' },
}));
