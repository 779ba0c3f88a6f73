import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useIsWideLayout } from '../ui';

interface Props {
  children: ReactNode;
}

/** Places its `Column`s side by side in a wide layout, and stacks them otherwise. */
export function Columns({ children }: Props): ReactElement {
  return <View style={[styles.stack, useIsWideLayout() && styles.row]}>{children}</View>;
}

export function Column({ children }: Props): ReactElement {
  return <View style={[styles.stack, useIsWideLayout() && styles.column]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
