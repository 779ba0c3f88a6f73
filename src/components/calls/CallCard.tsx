import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

interface Props {
  icon: IconName;
  title?: string;
  message?: string;
  isAlert?: boolean;
}

/** A translucent card on a call screen. */
export function CallCard({ icon, title, message, isAlert = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role={isAlert ? 'alert' : undefined} style={styles.card}>
      <Icon name={icon} size={26} color="textOnSolid" />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="headline" color="textOnSolid">
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="small" color="textOnSolidMuted">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.row,
    borderRadius: radius.card,
    backgroundColor: colors.overlayOnSolid,
  },
  texts: { flex: 1 },
}));
