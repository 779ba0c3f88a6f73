import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

interface Props {
  /** Distance from the leading edge, in points. */
  inset?: number;
}

export function Divider({ inset = 0 }: Props): ReactElement {
  return <View style={[useStyles().divider, { marginStart: inset }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
