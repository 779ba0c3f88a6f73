import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { zRehearsalTurnInput } from '../../api/generated/zod.gen';
import { createThemedStyles } from '../../theme';
import { BaseInput, IconButton } from '../ui';

interface Props {
  isSending: boolean;
  onSend: (text: string, onSent: () => void) => void;
}

export function RehearsalComposer({ isSending, onSend }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  function sendText(): void {
    // Removes only what was sent, since the user may go on typing while the request runs.
    if (hasText) onSend(text.trim(), () => setText((currentText) => currentText.replace(text, '')));
  }

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <BaseInput
          aria-label={t('rehearsal.input')}
          placeholder={t('rehearsal.input')}
          value={text}
          onChangeText={setText}
          maxLength={zRehearsalTurnInput.shape.text.maxLength ?? undefined}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={sendText}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={t('rehearsal.send')}
        isDisabled={!hasText}
        isLoading={isSending}
        onPress={sendText}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  composer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { minHeight: sizes.touchTarget },
}));
