import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { MessageWithAction } from './MessageWithAction';
import type { Action } from './TextButton';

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
      <MessageWithAction message={message} color={foreground} action={action} actionColor="text" />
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
});
