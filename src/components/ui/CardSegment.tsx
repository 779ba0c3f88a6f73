import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Divider } from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  dividerInset: number;
  children: ReactNode;
}

/** Wraps one row of a virtualized list so that consecutive rows look like a single `ListCard`. */
export function CardSegment({ isFirst, isLast, dividerInset, children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider inset={dividerInset} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  // The padding replaces the divider, so a row keeps its measured height when more rows are appended.
  last: { paddingBottom: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
