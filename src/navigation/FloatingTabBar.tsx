import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, Icon, PressableScale, Text, type IconName } from '../components/ui';
import { usePlatform } from '../platform';
import { createThemedStyles, spacing, useTheme } from '../theme';

interface TabProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

const ICON_SIZE = 22;

/** Builds the `tabBarIcon` option from a filled and an outlined icon. */
export function createTabIcon(
  selectedIcon: IconName,
  unselectedIcon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return function renderTabIcon({ focused, size }) {
    return (
      <Icon
        name={focused ? selectedIcon : unselectedIcon}
        size={size}
        color={focused ? 'primary' : 'textMuted'}
      />
    );
  };
}

/** Floats above the screens and reports its height, which `useBottomInset` turns into list padding. */
export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    haptics.trigger('selection');
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={styles.contentFade} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({
  options: { title, tabBarBadge = 0, tabBarIcon },
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textMuted';
  const count = Number(tabBarBadge);

  return (
    <PressableScale
      role="tab"
      aria-label={count > 0 ? t('tabWithBadge', { title, badgeCount: count }) : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
        <CountBadge count={count} size="small" style={styles.badge} />
      </View>
      <Text
        variant="tabLabel"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  // A background-colored shadow fades out the content that scrolls beneath the bar.
  contentFade: {
    position: 'absolute',
    top: spacing.xxl,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    boxShadow: `0 -12px 24px 20px ${colors.background}`,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Tabs grow from their content width, so the longest label still fits on a 320-point screen.
  tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIconPill: { backgroundColor: colors.primarySubtle },
  badge: { position: 'absolute', top: -2, left: 33 },
}));
