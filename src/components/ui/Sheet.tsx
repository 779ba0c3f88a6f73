import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { IsInsideSheetContext } from './BaseInput';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { useCloseRequest } from './useCloseRequest';

interface Props {
  isOpen: boolean;
  /** Called after a drag down, a backdrop press or the Android back button. Must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /** A text action beside the title. */
  action?: Action;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** Disables dragging and asks before closing. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/**
 * A modal bottom sheet with scrolling content. The children are mounted only while it is visible.
 * It hides while another screen is pushed over its own, because sheets render above the navigator.
 *
 * Keep an input's value in a component below the sheet, as `FormField` does. Props from above reach
 * the children through a portal one render late, which drops keystrokes.
 */
export function Sheet({ isOpen, ...sheetProps }: Props): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <PresentedSheet {...sheetProps} /> : null;
}

/** Presents on mount. On unmount, `BottomSheetModal` animates its last rendered content out. */
function PresentedSheet({
  onClose,
  title,
  action,
  isFullHeight = false,
  hasUnsavedChanges = false,
  children,
}: Omit<Props, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useCloseRequest(onClose, hasUnsavedChanges);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        // Snapping to index 0 keeps the sheet open, which leaves the decision to requestClose.
        pressBehavior={0}
        onPress={requestClose}
        accessibilityLabel={t('dismiss')}
        accessibilityHint=""
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [requestClose, styles, t],
  );

  function handleDismiss(): void {
    // The ref is null when the owner closed the sheet; onClose could then close the next sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!hasUnsavedChanges}
      overDragResistanceFactor={0}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (windowWidth - sizes.maxContentWidth) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {!!title && (
            <View style={styles.titleRow}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {action && <TextButton {...action} variant="headline" />}
            </View>
          )}
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors, isDark, radius }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // A dark sheet needs an edge to stand out from the dimmed screen.
    boxShadow: isDark ? `0 0 0 1px ${colors.border}` : undefined,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
}));
