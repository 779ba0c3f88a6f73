import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, type ColorName, type Tone } from '../../theme';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListItemProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleColor?: ColorName;
  /** False for a title that is useless when cut short, such as an email address. */
  truncatesTitle?: boolean;
  subtitle?: string;
  /** Muted text at the end of the row, such as a setting's current value. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Custom content in place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  /** Custom content before the chevron. In a pressable row, repeat its text in `aria-label`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListItem({
  title,
  titleColor,
  truncatesTitle = true,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  ...accessibilityProps
}: ListItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const maxTitleLineCount = isLargeText ? 4 : 2;
  const content = (
    <>
      {/* Large text needs the width of the decorative tile. */}
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View accessible={!onPress} style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant="headline"
            weight="medium"
            color={titleColor}
            numberOfLines={truncatesTitle ? maxTitleLineCount : undefined}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="footnote" color="textMuted" numberOfLines={isLargeText ? 6 : 3}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="small" color="textMuted">
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <PressableScale
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  // The value wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 3,
  },
  titles: { maxWidth: '100%' },
});
