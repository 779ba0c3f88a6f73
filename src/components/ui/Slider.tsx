import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';

interface Props {
  /** Read by screen readers, followed by `valueText`; neither is displayed. */
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({ label, valueText, value, min, max, step = 1, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const [thumbTravel, setThumbTravel] = useState(0);
  const thumbOffset = ((value - min) / (max - min)) * thumbTravel;

  function selectValue(requestedValue: number): void {
    const steppedValue = min + Math.round((requestedValue - min) / step) * step;
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    if (nextValue === value) return;
    haptics.trigger('selection');
    onChange(nextValue);
  }

  function selectPosition({ x }: { x: number }): void {
    selectValue(min + ((x - THUMB_SIZE / 2) / thumbTravel) * (max - min));
  }

  // activeOffsetX leaves vertical drags to the enclosing scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onEnd(selectPosition),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        onLayout={({ nativeEvent }) => setThumbTravel(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primarySolid },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textOnSolid,
    boxShadow: shadows.thumb,
  },
}));
