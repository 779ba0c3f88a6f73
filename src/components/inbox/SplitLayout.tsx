import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { useBottomInset, useIsWideLayout } from '../ui';

interface Props {
  /** The list. */
  children: ReactNode;
  /** Rendered in a card beside the list, or at the full width of a narrow window. */
  detailPane?: ReactNode;
  /** A narrow window has room for one pane: the detail pane with a selection, and otherwise the list. */
  hasSelection?: boolean;
}

export function SplitLayout({ children, detailPane, hasSelection = false }: Props): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const marginBottom = useBottomInset();
  const detailStyle = isWideLayout
    ? [styles.card, { marginTop: insets.top + spacing.sm, marginRight: insets.right + spacing.lg }]
    : [styles.fullWidth, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }];
  const narrowListStyle = hasSelection ? styles.hiddenPane : styles.onlyPane;

  return (
    <View style={styles.panes}>
      <View style={isWideLayout ? styles.listPane : narrowListStyle}>{children}</View>
      {(isWideLayout || hasSelection) && (
        <View style={[styles.detailPane, detailStyle, { marginBottom }]}>{detailPane}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: sizes.listPaneWidth },
  onlyPane: { flex: 1 },
  hiddenPane: { display: 'none' },
  detailPane: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: { borderRadius: radius.card, borderWidth: 1 },
  fullWidth: { borderBottomWidth: 1 },
}));
