import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { EnterTransition } from './EnterTransition';
import { Icon } from './Icon';
import { MessageWithAction } from './MessageWithAction';
import type { Action } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Usually Undo. Pressing it also hides the toast. */
  action?: Action;
}

interface Props extends ToastOptions {
  onHide: () => void;
}

/** Keeps the toast above the tab bar, the composer and pinned footer buttons. */
const BOTTOM_CLEARANCE = 84;

/** A press hides it early, since it may cover a message or a row. */
export function Toast({ message, isError = false, action, onHide }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
    >
      <EnterTransition style={styles.frame}>
        <Pressable accessible={false} onPress={onHide} style={[styles.toast, isError && styles.error]}>
          <Icon name={isError ? 'alert-circle' : 'check-circle'} size={20} color="textOnSolid" />
          <MessageWithAction
            role={isError ? 'alert' : 'status'}
            message={message}
            color="textOnSolid"
            action={action && { ...action, onPress: handleActionPress }}
            actionColor={isError ? 'textOnSolid' : 'toastAction'}
          />
        </Pressable>
      </EnterTransition>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: 480 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.row,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.dangerSolid },
}));
