import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { Conversation } from '../../api/generated';
import { createThemedStyles, spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { BaseInput, MAX_FONT_SCALE, Text } from '../ui';
import type { ComposerState } from './useComposer';

interface Props {
  ref: Ref<TextInput>;
  conversation: Conversation;
  composer: ComposerState;
  isDisabled: boolean;
}

/** The counter appears when this many characters remain. */
const COUNTER_THRESHOLD = 200;
const MAX_VISIBLE_LINE_COUNT = 5;
/** A longer name would wrap the placeholder. */
const MAX_PLACEHOLDER_NAME_LENGTH = 10;

export function ComposerInput({ ref, conversation, composer, isDisabled }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const { body, isNote, characterLimit, setBody } = composer;
  const isTooLong = body.length > characterLimit;

  function getPlaceholder(): string {
    if (isNote) return t('composer.placeholders.note');
    if (isDisabled || !conversation.replyKind) return t('composer.placeholders.disabled');
    const name = getFirstName(conversation.customer.name ?? '');
    if (name === '' || name.length > MAX_PLACEHOLDER_NAME_LENGTH) return t('composer.placeholders.unnamed');
    return t(`composer.placeholders.${conversation.replyKind}`, { name });
  }

  return (
    <View style={[styles.field, isNote && styles.noteField, isTooLong && styles.invalidField]}>
      <View style={styles.inputRow}>
        <BaseInput
          ref={ref}
          multiline
          // The draft is content, so it is exempt from the limit of the bar around it.
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          hitSlop={spacing.sm}
          aria-label={t(isNote ? 'composer.noteLabel' : 'composer.replyLabel')}
          placeholder={getPlaceholder()}
          readOnly={isDisabled}
          value={body}
          onChangeText={setBody}
          style={styles.input}
        />
      </View>
      {body.length >= characterLimit - COUNTER_THRESHOLD && (
        <Text
          variant={isTooLong ? 'tag' : 'caption'}
          color={isTooLong ? 'danger' : 'textMuted'}
          align="right"
          style={styles.counter}
        >
          {t('common:characterCount', { characterCount: body.length, characterLimit })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, typography }) => ({
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginEnd: spacing.sm,
    paddingVertical: 6,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  noteField: { borderColor: colors.warningSubtle, backgroundColor: colors.warningSubtle },
  invalidField: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row' },
  input: {
    maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * spacing.xs,
    paddingHorizontal: spacing.row,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  counter: { paddingHorizontal: spacing.row, paddingTop: spacing.xs },
}));
