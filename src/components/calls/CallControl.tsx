import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type ColorName } from '../../theme';
import { BAR_MAX_FONT_SCALE, Icon, PressableScale, Spinner, Text, type IconName } from '../ui';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  fill?: 'overlayOnSolid' | 'dangerSolid' | 'successSolid';
  /** Makes the control a switch. */
  isOn?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

const CIRCLE_SIZE = 72;

/** A round button on a call screen. */
export function CallControl({
  icon,
  label,
  onPress,
  fill = 'overlayOnSolid',
  isOn,
  isLoading = false,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const iconColor: ColorName = isOn ? 'primaryOnWhite' : 'textOnSolid';

  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: colors[isOn ? 'textOnSolid' : fill] }]}>
        {isLoading ? <Spinner color={iconColor} /> : <Icon name={icon} size={30} color={iconColor} />}
      </View>
      <Text variant="small" color="textOnSolid" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 108, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
