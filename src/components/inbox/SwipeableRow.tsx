import { useRef, type ReactElement, type ReactNode } from 'react';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePlatform } from '../../platform';
import { createThemedStyles, toneColors, useTheme } from '../../theme';
import type { ConversationAction } from '../conversation/useConversationActions';
import { BAR_MAX_FONT_SCALE, Icon, Text } from '../ui';

interface Props {
  /** Revealed at the leading edge by a swipe to the right. */
  leadingAction: ConversationAction;
  trailingAction: ConversationAction;
  onAction: (action: ConversationAction) => void;
  onSwipeChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

interface PanelProps {
  action: ConversationAction;
  progress: SharedValue<number>;
}

const ACTION_WIDTH = 120;
const TRIGGER_DISTANCE = 72;

/** Triggers an action when a swipe is released past `TRIGGER_DISTANCE`, then springs back. */
export function SwipeableRow({
  leadingAction,
  trailingAction,
  onAction,
  onSwipeChange,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function triggerAction(direction: SwipeDirection): void {
    haptics.trigger('impact');
    swipeableRef.current?.close();
    onAction(direction === SwipeDirection.RIGHT ? leadingAction : trailingAction);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={(progress) => <ActionPanel action={leadingAction} progress={progress} />}
      renderRightActions={(progress) => <ActionPanel action={trailingAction} progress={progress} />}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableWillOpen={triggerAction}
      onSwipeableWillClose={() => onSwipeChange(false)}
      childrenContainerStyle={styles.foreground}
    >
      {children}
    </Swipeable>
  );
}

/** Hidden from screen readers, which get the same actions from the row. */
function ActionPanel({ action: { icon, label, tone }, progress }: PanelProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[toneColors[tone].foreground];
  // At rest the panel would show through the antialiased corners of the card.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));

  return (
    <Animated.View aria-hidden style={[styles.panel, { backgroundColor }, visibility]}>
      <Icon name={icon} color="surface" />
      <Text variant="tag" color="surface" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  foreground: { backgroundColor: colors.surface },
  panel: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
}));
