import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  /** Bold text before the message. */
  title?: string;
}

export function FieldError({ message, title }: Props): ReactElement | null {
  useAnnouncement(message && [title, message].join(' ').trim());
  if (!message) return null;

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon isInline name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="small" color="danger" style={styles.message}>
        {!!title && <Text variant="small" weight="semibold" color="danger">{`${title} `}</Text>}
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 },
});
