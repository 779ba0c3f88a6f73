import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDealership, useProfile } from '../../hooks/useSession';
import { createThemedStyles } from '../../theme';
import { getFirstName } from '../../utils/names';
import { fillSavedReply, SAVED_REPLY_FIELDS, type SavedReplyField } from '../../utils/savedReplyFields';
import { Chip, ChipGroup, Section, Text, TextField } from '../ui';
import type { TextFieldProps } from '../ui/TextField';

/** The reply's text, with buttons that insert a field at the cursor, and a preview with sample values. */
export function SavedReplyBodyField({
  value = '',
  onChangeText,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const selectionRef = useRef<{ start: number; end: number } | null>(null);
  const sampleValues = {
    customer: t('savedReplies.sampleCustomer'),
    vehicle: t('savedReplies.sampleVehicle'),
    staff: getFirstName(useProfile().name),
    dealership: useDealership().name,
  };

  function insertField(field: SavedReplyField): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const textUpToCursor = `${value.slice(0, start)}{${field}}`;
    selectionRef.current = { start: textUpToCursor.length, end: textUpToCursor.length };
    onChangeText?.(textUpToCursor + value.slice(end));
  }

  return (
    <>
      <TextField
        {...fieldProps}
        multiline
        value={value}
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <ChipGroup>
        {SAVED_REPLY_FIELDS.map((field) => (
          <Chip
            key={field}
            icon="plus"
            label={t(`savedReplies.fields.${field}`)}
            onPress={() => insertField(field)}
          />
        ))}
      </ChipGroup>
      {value.trim() !== '' && (
        <Section title={t('savedReplies.preview')}>
          <View style={styles.bubble}>
            <Text color="textOnSolid">{fillSavedReply(value.trim(), sampleValues)}</Text>
          </View>
        </Section>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.tag,
    backgroundColor: colors.primarySolid,
  },
}));
