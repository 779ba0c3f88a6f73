import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePlatform } from '../../platform';
import { createThemedStyles, durationsMs } from '../../theme';
import { ListItem, type ListItemProps } from './ListItem';
import { PressableScale } from './PressableScale';

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

function ToggleTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.toggle }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

function useToggleHandler({ isOn, onChange }: SwitchProps): () => void {
  const { haptics } = usePlatform();
  return () => {
    haptics.trigger('selection');
    onChange(!isOn);
  };
}

/** A standalone switch. `label` is read by screen readers and not displayed. */
export function Toggle({ label, isOn, onChange, isDisabled }: SwitchProps & { label: string }): ReactElement {
  const styles = useStyles();
  const handlePress = useToggleHandler({ isOn, onChange });

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <ToggleTrack isOn={isOn} />
    </PressableScale>
  );
}

/** A list row that is one switch from edge to edge. */
export function ToggleItem({
  isOn,
  onChange,
  ...itemProps
}: SwitchProps & Pick<ListItemProps, 'title' | 'subtitle' | 'icon' | 'tone'>): ReactElement {
  const handlePress = useToggleHandler({ isOn, onChange });

  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      trailing={<ToggleTrack isOn={isOn} />}
      onPress={handlePress}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primarySolid },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textOnSolid,
  },
}));
