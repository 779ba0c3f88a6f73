import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui';

interface Props {
  onSubmit: () => void;
  /** Absent for a new item. */
  onRemove?: () => void;
}

export function SheetButtons({ onSubmit, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button label={t(onRemove ? 'done' : 'add')} onPress={onSubmit} />
      {onRemove && (
        <Button label={t('remove')} variant="dangerSecondary" icon="trash-can-outline" onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
