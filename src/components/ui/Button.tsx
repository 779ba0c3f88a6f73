import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, sizes, useTheme, type ColorName } from '../../theme';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary' | 'inverse';

interface Props {
  label: string;
  onPress: () => void;
  /** `inverse` is the white button on the gradient. */
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'textOnSolid', background: 'primarySolid' },
  secondary: { foreground: 'primary', background: 'primarySubtle' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'textOnSolid', background: 'dangerSolid' },
  dangerSecondary: { foreground: 'danger', background: 'dangerSubtle' },
  inverse: { foreground: 'primaryOnWhite', background: 'textOnSolid' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? (sizes.touchTarget - sizes.chip) / 2 : 0}
      onPress={() => onPress()}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={isSmall ? 16 : 20} color={foreground} />}
      <Text
        variant={isSmall ? 'footnote' : 'headline'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg, borderRadius: radius.control },
  small: { minHeight: sizes.chip, paddingHorizontal: spacing.row, borderRadius: radius.pill },
  label: { flexShrink: 1 },
}));
