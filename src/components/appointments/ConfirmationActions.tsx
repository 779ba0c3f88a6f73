import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../theme';
import { Button, useToast } from '../ui';

/** The buttons under a row of the "To confirm" list. */
export function ConfirmationActions({
  appointment: { id, call },
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const updateAppointment = useSessionStore('appointments', (state) => state.updateAppointment);

  const { submit, isSubmitting } = useSubmit(async () => {
    await updateAppointment(id, { status: 'confirmed' });
    showToast({
      message: t('toConfirm.confirmed'),
      action: {
        label: t('common:undo'),
        onPress: () => void updateAppointment(id, { status: 'booked' }).catch(showErrorToast),
      },
    });
  }, showErrorToast);

  return (
    <View style={styles.actions}>
      <Button
        size="small"
        icon="check"
        label={t('toConfirm.confirm')}
        isLoading={isSubmitting}
        isDisabled={isOffline}
        onPress={submit}
        style={styles.button}
      />
      {call && (
        <Button
          size="small"
          variant="secondary"
          label={t('toConfirm.openCall')}
          onPress={() =>
            navigation.navigate('Conversation', {
              conversationId: call.conversationId,
              messageId: call.messageId,
            })
          }
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingBottom: spacing.md,
  },
  button: { flex: 1 },
});
