import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

type IconButtonVariant = 'plain' | 'primary' | 'secondary' | 'surface';

interface Props {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  size?: number;
  iconSize?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  plain: { foreground: 'textMuted' },
  primary: { foreground: 'textOnSolid', background: 'primarySolid' },
  secondary: { foreground: 'primary', background: 'primarySubtle' },
  surface: { foreground: 'textMuted', background: 'surface' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANT_COLORS[variant].foreground,
  size = sizes.touchTarget,
  iconSize = 22,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background } = VARIANT_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
