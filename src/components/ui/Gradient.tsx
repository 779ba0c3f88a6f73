import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

type GradientVariant = 'brand' | 'fullScreen';

interface Props extends ViewProps {
  /** `brand` runs diagonally; `fullScreen` starts darker and runs downward. */
  variant?: GradientVariant;
}

const GRADIENTS: Record<GradientVariant, { stops: [offset: number, color: ColorName][]; endX: string }> = {
  brand: {
    stops: [
      [0, 'gradientFrom'],
      [1, 'gradientTo'],
    ],
    endX: '100%',
  },
  fullScreen: {
    stops: [
      [0, 'gradientDeep'],
      [0.7, 'gradientFrom'],
      [1, 'primarySolid'],
    ],
    endX: '10%',
  },
};

/** A view with a gradient background, clipped to the view's border radius. */
export function Gradient({ variant = 'brand', style, children, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { stops, endX } = GRADIENTS[variant];

  return (
    <View {...viewProps} style={[styles.container, { backgroundColor: colors.gradientFrom }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0%" y1="0%" x2={endX} y2="100%">
              {stops.map(([offset, color]) => (
                <Stop key={color} offset={offset} stopColor={colors[color]} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
