import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, useTheme, type Tone } from '../../theme';

interface Props {
  tone: Tone;
  size: number;
  children: ReactNode;
}

/** The tinted rounded square behind icons and initials. */
export function Tile({ tone, size, children }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[toneColors[tone].background];

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
