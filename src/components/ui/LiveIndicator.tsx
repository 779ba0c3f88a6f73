import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { Pulse } from './Pulse';
import { Tag } from './Tag';

interface Props {
  label: string;
  tone?: Tone;
}

/** A tag with a pulsing dot, for something in progress. */
export function LiveIndicator({ label, tone = 'danger' }: Props): ReactElement {
  const backgroundColor = useTheme().colors[toneColors[tone].foreground];
  return <Tag label={label} tone={tone} leading={<Pulse style={[styles.dot, { backgroundColor }]} />} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginHorizontal: spacing.xxs, borderRadius: radius.pill },
});
