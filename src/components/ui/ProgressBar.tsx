import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: Props): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primarySolid },
}));
