import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { sizes, typography, type ColorName } from '../../theme';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** A labeled action, as taken by headers, section titles, banners and toasts. */
export interface Action {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when it is ambiguous out of context, such as "Add". */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
}

interface Props extends Action {
  variant?: 'headline' | 'small';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A link-style button. Its 44-point target overlaps its neighbors, so it lays out as one line of text. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  variant = 'small',
  color = 'primary',
  style,
}: Props): ReactElement {
  const paddingVertical = (sizes.touchTarget - typography[variant].lineHeight) / 2;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      hitSlop={{ left: 10, right: 10 }}
      style={[{ maxWidth: '100%', paddingVertical, marginVertical: -paddingVertical }, style]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Text variant={variant} weight="semibold" color={color}>
          {label}
        </Text>
      )}
    </PressableScale>
  );
}
