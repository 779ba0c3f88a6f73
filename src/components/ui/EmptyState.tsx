import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import { EnterTransition } from './EnterTransition';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Action } from './TextButton';

interface Props {
  /** One to four icon tiles, drawn in an arc. */
  tiles: readonly { icon: IconName; tone: Tone }[];
  message: string;
  detail?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

function getArcTransform(index: number, tileCount: number): ViewStyle {
  const offsetFromCenter = index - (tileCount - 1) / 2;
  return { transform: [{ translateY: 4 * offsetFromCenter ** 2 }, { rotate: `${6 * offsetFromCenter}deg` }] };
}

export function EmptyState({ tiles, message, detail, action, style }: Props): ReactElement {
  return (
    <EnterTransition style={[styles.container, style]}>
      <View style={styles.tiles}>
        {tiles.map(({ icon, tone }, index) => (
          <View key={icon} style={getArcTransform(index, tiles.length)}>
            <IconTile icon={icon} tone={tone} size={tiles.length === 1 ? 64 : 52} />
          </View>
        ))}
      </View>
      <Text weight="medium" align="center" style={styles.message}>
        {message}
      </Text>
      {!!detail && (
        <Text variant="small" color="textMuted" align="center" style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  tiles: { flexDirection: 'row', gap: spacing.xs, marginBottom: 20 },
  message: { width: '100%', maxWidth: 310, fontSize: 17, lineHeight: 24 },
  detail: { width: '100%', maxWidth: 310, marginTop: spacing.xs },
  action: { minWidth: 160, marginTop: 20, paddingHorizontal: spacing.xl },
});
