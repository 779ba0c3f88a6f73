import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Custom content before the label. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', icon, leading, style }: Props): ReactElement {
  const { colors } = useTheme();
  const maxLineCount = useIsLargeText() ? 2 : 1;
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {leading}
      {icon && <Icon isInline name={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} numberOfLines={maxLineCount} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
