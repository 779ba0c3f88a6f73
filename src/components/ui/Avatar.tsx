import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, toneColors, useTheme, type Tone } from '../../theme';
import { getInitials } from './getInitials';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';

interface Props {
  /** Gives the initials and the tint. Without a name, the avatar is a neutral silhouette. */
  name: string | null;
  size?: number;
  badge?: { icon: IconName; tone: Tone };
}

const AVATAR_TONES: Tone[] = ['info', 'primary', 'success', 'warning', 'danger'];
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1831;

function getAvatarTone(name: string): Tone {
  let hash = 0;
  for (const character of name) hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, size = sizes.avatar, badge }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const initials = getInitials(name);
  const tone = name && initials ? getAvatarTone(name) : 'neutral';

  return (
    <Tile tone={tone} size={size}>
      {initials ? (
        <Text
          weight="semibold"
          color={toneColors[tone].foreground}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.35), lineHeight: Math.round(size * 0.48) }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={Math.round(size * 0.54)} />
      )}
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors[toneColors[badge.tone].foreground] }]}>
          <Icon name={badge.icon} size={12} color="surface" />
        </View>
      )}
    </Tile>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
