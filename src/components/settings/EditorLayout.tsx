import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { Banner, ScreenHeader, ScreenLayout } from '../ui';

interface Props {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  onSave: () => void;
  footer?: ReactNode;
  /** For content in `Columns`. */
  isWide?: boolean;
  children: ReactNode;
}

/** A settings screen with Save in its header. Its banners stay visible however far the form is scrolled. */
export function EditorLayout({
  title,
  isDirty,
  isSaving,
  errorMessage,
  onSave,
  footer,
  isWide,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const isOffline = useIsOffline();
  const saveAction = {
    label: t('common:save'),
    onPress: () => onSave(),
    isLoading: isSaving,
    isDisabled: !isDirty || isOffline,
  };

  return (
    <ScreenLayout
      header={
        <>
          <ScreenHeader title={title} action={saveAction} />
          <OfflineBanner message={t('offline')} style={styles.banner} />
          {!isOffline && !!errorMessage && (
            <Banner icon="alert-circle-outline" tone="danger" message={errorMessage} style={styles.banner} />
          )}
        </>
      }
      footer={footer}
      isWide={isWide}
    >
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
