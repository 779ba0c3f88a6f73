import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createThemedStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';
import { useIsWideLayout } from './useIsWideLayout';

interface Props {
  /** A `LargeHeader` or `ScreenHeader`. It stays fixed above the content. */
  header?: ReactNode;
  /** Pinned to the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode;
  /**
   * By default the children scroll, with screen margins and a gap between them. Turn this off for a
   * virtualized list, which then applies its own margins and `useBottomInset()`.
   */
  isScrollable?: boolean;
  /** Makes room for two columns when `useIsWideLayout()` is true. */
  isWide?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** Space kept below the focused input for its counter and error message. */
const FOCUSED_FIELD_CLEARANCE = 64;

export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  isWide = false,
  refreshControl,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const columnStyle = useIsWideLayout() && isWide ? styles.wideColumn : contentColumn;
  const [footerHeight, setFooterHeight] = useState(0);
  const footerInset = Math.max(insets.bottom - spacing.md, spacing.xs);
  const safeArea = {
    paddingTop: Math.max(insets.top, spacing.sm) + spacing.xs,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <View style={columnStyle}>{header}</View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContainer}
        >
          <View style={[columnStyle, styles.content, { paddingBottom: footer ? spacing.lg : bottomInset }]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[columnStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: footerInset }}
          style={[styles.footerBar, { paddingBottom: footerInset }]}
        >
          <View
            style={[contentColumn, styles.footer]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  wideColumn: { ...contentColumn, maxWidth: sizes.maxWideContentWidth },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  // The shadow fades out the content that scrolls under the footer.
  footerBar: { backgroundColor: colors.background, boxShadow: `0 -6px 10px 2px ${colors.background}` },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
