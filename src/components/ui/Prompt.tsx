import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The centered icon, title and explanation at the top of a sheet or dialog that asks for something. */
export function Prompt({ icon, tone, title, message }: Props): ReactElement {
  return (
    <View style={styles.prompt}>
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
  message: { alignSelf: 'stretch', fontSize: 15, lineHeight: 21 },
});
