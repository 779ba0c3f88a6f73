import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui';

interface Props {
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet's buttons, followed by "Not now". */
export function SheetButtons({ onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {children}
      <Button variant="plain" label={t('notNow')} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginBottom: -spacing.md },
});
