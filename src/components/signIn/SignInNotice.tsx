import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Card, IconTile, Text, useIsLargeText, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function SignInNotice({ icon, tone, title, message }: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
