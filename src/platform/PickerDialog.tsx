import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createThemedStyles } from '../theme';
import { IsAppLockedContext } from './appLockContext';

interface Props {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Keeps the title and both buttons in one row. */
const MAX_FONT_SCALE = 1.3;

/** Presents a system picker that has no dialog of its own. As a Modal, it also opens above a sheet. */
export function PickerDialog({ title, onConfirm, onCancel, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAppLocked = useContext(IsAppLockedContext);

  return (
    <Modal visible={!isAppLocked} transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <Pressable role="button" onPress={onCancel} style={styles.button}>
              <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cancelLabel}>
                {t('cancel')}
              </Text>
            </Pressable>
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              role="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <Pressable role="button" onPress={onConfirm} style={styles.button}>
              <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.confirmLabel}>
                {t('done')}
              </Text>
            </Pressable>
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing, typography }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  panel: {
    ...contentColumn,
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  button: { padding: spacing.lg },
  title: { ...typography.headline, flex: 1, color: colors.text, textAlign: 'center' },
  cancelLabel: { ...typography.body, color: colors.primary },
  confirmLabel: { ...typography.headline, color: colors.primary },
}));
