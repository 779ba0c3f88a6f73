import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.5;

const AnimatedButton = Animated.createAnimatedComponent(Pressable);

/** The base of every control: dims when pressed or disabled, and shrinks unless motion is reduced. */
export function PressableScale({ style, disabled, ...pressableProps }: Props): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedButton
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      style={[style, feedbackStyle]}
    />
  );
}
