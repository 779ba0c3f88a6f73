import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme';

interface Props extends ViewProps {
  /** Turn off for rows that carry their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: spacing.row },
}));
