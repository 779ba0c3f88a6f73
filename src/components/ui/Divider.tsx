import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { useIsLargeText } from './fontScale';

interface Props {
  /** Distance from the leading edge, in points. Large text limits it to the row padding, as rows drop their tiles. */
  inset?: number;
}

export function Divider({ inset = 0 }: Props): ReactElement {
  const marginStart = useIsLargeText() ? Math.min(inset, spacing.row) : inset;
  return <View style={[useStyles().divider, { marginStart }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
