import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { contentColumn, createThemedStyles } from '../../theme';
import { Icon, Text } from '../ui';

/** The app's icon and name, and its tagline unless `isCompact` is set. */
export function Brand({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation('signIn');
  const styles = useStyles();

  return (
    <View style={[contentColumn, isCompact ? styles.compactBrand : styles.brand]}>
      <View style={styles.logo}>
        <Icon name="room-service" size={38} color="primaryOnWhite" />
      </View>
      <View>
        <Text variant="hero" color="textOnSolid" allowFontScaling={false}>
          {t('appName')}
        </Text>
        {!isCompact && (
          <Text color="textOnSolidMuted" style={styles.tagline}>
            {t('tagline')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  brand: { gap: 18, paddingTop: 44, paddingBottom: 38 },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.textOnSolid,
  },
  tagline: { fontSize: 17, lineHeight: 24 },
}));
