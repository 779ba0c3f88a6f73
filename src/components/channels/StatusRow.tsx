import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { IconTile, Tag, Text, useIsLargeText, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  statusLabel: string;
  statusTone: Tone;
}

export function StatusRow({ icon, tone, title, detail, statusLabel, statusTone }: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View accessible role="group" aria-label={[title, statusLabel, detail].join(', ')} style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="headline" weight="medium">
            {title}
          </Text>
          <Tag label={statusLabel} tone={statusTone} />
        </View>
        <Text variant="footnote" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
