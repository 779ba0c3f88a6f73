import type { ReactElement } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { useIsLargeText } from './fontScale';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

interface Props {
  message: string;
  color: ColorName;
  role?: Role;
  action: Action | undefined;
  actionColor: ColorName;
}

/** The content of a banner or a toast. With large text, the action moves below the message. */
export function MessageWithAction({ message, color, role, action, actionColor }: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Text role={role} variant="small" weight="medium" color={color} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={actionColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  message: { flexShrink: 1, maxWidth: '100%' },
});
