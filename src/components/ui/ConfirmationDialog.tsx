import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { IsAppLockedContext } from '../../platform/appLockContext';
import { createThemedStyles } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Prompt } from './Prompt';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface Props extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAppLocked = useContext(IsAppLockedContext);
  const tone = isDestructive ? 'danger' : 'primary';

  return (
    <Modal
      visible={!isAppLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.container}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Prompt icon={icon} tone={tone} title={title} message={message} />
          <View style={styles.buttons}>
            <Button label={confirmLabel} variant={tone} onPress={() => onAnswer(true)} />
            <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={() => onAnswer(false)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.xl,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  buttons: { gap: spacing.xs },
}));
