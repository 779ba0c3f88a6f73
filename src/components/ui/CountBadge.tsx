import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text } from './Text';

interface Props {
  count: number;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing at zero. The containing control includes the count in its accessibility label. */
export function CountBadge({ count, size = 'regular', style }: Props): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, styles[size], style]}>
      <Text
        variant={size === 'small' ? 'tabLabel' : 'tag'}
        weight="semibold"
        color="textOnSolid"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySolid,
  },
  regular: { minWidth: 20, minHeight: 20, paddingHorizontal: 6 },
  small: { minWidth: 17, minHeight: 17, paddingHorizontal: 4 },
}));
