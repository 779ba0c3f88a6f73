import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { getInitials, Icon, Pulse, Text } from '../ui';

interface Props {
  name: string | null;
  size: number;
  isPulsing: boolean;
}

/** The customer's initials inside concentric rings. */
export function CallerPortrait({ name, size, isPulsing }: Props): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  const OuterRings = isPulsing ? Pulse : View;

  return (
    <View aria-hidden style={[styles.portrait, { width: size, height: size }]}>
      <OuterRings style={StyleSheet.absoluteFill}>
        <View style={[styles.ring, styles.outerRing]} />
        <View style={[styles.ring, styles.middleRing]} />
      </OuterRings>
      <View style={[styles.ring, styles.innerRing]} />
      {initials ? (
        <Text
          variant="hero"
          weight="semibold"
          color="textOnSolid"
          allowFontScaling={false}
          style={{ fontSize: size / 4 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size / 3} color="textOnSolid" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  portrait: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.overlayOnSolid,
  },
  outerRing: { opacity: 0.35 },
  middleRing: { opacity: 0.55, transform: [{ scale: 0.82 }] },
  innerRing: { transform: [{ scale: 0.65 }] },
}));
