import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { durationsMs } from '../../theme';

const ENTERING_ANIMATION = FadeIn.duration(durationsMs.fade);

/** A view that fades in when it mounts. Reanimated skips the animation when motion is reduced. */
export function EnterTransition(viewProps: ViewProps): ReactElement {
  return <Animated.View {...viewProps} entering={ENTERING_ANIMATION} />;
}
