import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  title: string;
  /** Text, or a custom element such as a button. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Shows a small spinner beside the title while cached content is being refreshed. */
  isRefreshing?: boolean;
}

/** The header of a tab's root screen. */
export function LargeHeader({ title, subtitle, trailing, isRefreshing = false }: Props): ReactElement {
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {isRefreshing && <Spinner color="textMuted" />}
          </View>
          {typeof subtitle === 'string' ? (
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, paddingStart: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
