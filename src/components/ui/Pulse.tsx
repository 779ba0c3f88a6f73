import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';

const MIN_OPACITY = 0.4;
const INFINITE_REPEAT_COUNT = -1;

/** A view whose opacity oscillates, unless motion is reduced. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.pulse }), INFINITE_REPEAT_COUNT, true),
    );
  }, [isMotionReduced, opacity]);

  return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}
