import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Omit for a chip that only triggers an action. */
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  trailingIcon,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const maxLineCount = useIsLargeText() ? 2 : 1;
  const color = isSelected ? 'textOnSolid' : 'text';

  function handlePress(): void {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon isInline name={icon} size={16} color={color} />}
        <Text
          variant="footnote"
          weight="semibold"
          color={color}
          numberOfLines={maxLineCount}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon isInline name={trailingIcon} size={16} color={color} />}
      </View>
    </PressableScale>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  // The vertical padding extends the 36-point chip to a 44-point touch target.
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primarySolid, backgroundColor: colors.primarySolid },
  label: { flexShrink: 1 },
}));
