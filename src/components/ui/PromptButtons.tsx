import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';

interface Props {
  onDismiss: () => void;
  children: ReactNode;
}

/** The buttons below a `Prompt` in a sheet, followed by "Not now". */
export function PromptButtons({ onDismiss, children }: Props): ReactElement {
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
