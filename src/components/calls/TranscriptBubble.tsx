import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { EnterTransition, Text } from '../ui';

interface Props {
  text: string;
  isAi: boolean;
  /** Defaults to the dealership's view, in which the AI is on the trailing side. */
  isTrailing?: boolean;
  /** Text, or a custom element, below the bubble. */
  caption?: ReactNode;
}

export function TranscriptBubble({ text, isAi, isTrailing = isAi, caption }: Props): ReactElement {
  const styles = useStyles();

  return (
    <EnterTransition style={[styles.turn, isTrailing && styles.trailingTurn]}>
      <View
        style={[
          styles.bubble,
          isAi && styles.aiBubble,
          isTrailing ? styles.trailingBubble : styles.leadingBubble,
        ]}
      >
        <Text selectable>{text}</Text>
      </View>
      {!!caption && (
        <View style={styles.caption}>
          {typeof caption === 'string' ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : (
            caption
          )}
        </View>
      )}
    </EnterTransition>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  turn: { alignItems: 'flex-start', gap: spacing.xs },
  trailingTurn: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  aiBubble: { backgroundColor: colors.primarySubtle },
  leadingBubble: { borderBottomStartRadius: radius.tag },
  trailingBubble: { borderBottomEndRadius: radius.tag },
  caption: { paddingHorizontal: spacing.xs },
}));
