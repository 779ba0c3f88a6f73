import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDealership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Text } from '../ui';

const TEXT_PROPS = { variant: 'small', color: 'textMuted', numberOfLines: 1 } as const;

/** "Lakeside Motors · `detail`" on one line. A long name is truncated so that `detail` stays visible. */
export function DealershipSubtitle({ detail }: { detail: string }): ReactElement {
  const { name } = useDealership();

  return (
    <View accessible style={styles.line}>
      <Text {...TEXT_PROPS} style={styles.name}>
        {name}
      </Text>
      <Text {...TEXT_PROPS}>· {detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
});
