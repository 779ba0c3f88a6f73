import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

interface Props {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice about a lasting condition, such as being offline. */
export function Banner({ message, icon, tone = 'warning', action, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="small" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
