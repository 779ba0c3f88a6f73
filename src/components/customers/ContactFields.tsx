import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FormField, IconButton, PhoneField, TextButton } from '../ui';
import type { CustomerFormOutput, CustomerFormValues } from './customerFormSchema';

interface Props {
  control: Control<CustomerFormValues, unknown, CustomerFormOutput>;
  name: 'phones' | 'emails';
}

const MAX_ROW_COUNT = 10;

const FIELD_PROPS = {
  phones: { as: PhoneField },
  emails: { icon: 'email-outline', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
} as const;

/** One field per phone number or email address, with buttons to add and remove rows. */
export function ContactFields({ control, name }: Props): ReactElement {
  const { t } = useTranslation('customers');
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <View style={styles.group}>
      {fields.map((field, index) => (
        <FormField
          key={field.id}
          {...FIELD_PROPS[name]}
          control={control}
          name={`${name}.${index}.text`}
          label={index === 0 ? t(`contact.${name}.label`) : `${t(`contact.${name}.label`)} ${index + 1}`}
          isLabelHidden={index > 0}
          // Autofill would offer the staff member's own details.
          autoComplete="off"
          enterKeyHint="done"
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="minus-circle-outline"
                iconSize={20}
                label={t(`contact.${name}.remove`, { position: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_ROW_COUNT && (
        <TextButton
          label={t(`contact.${name}.add`)}
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingBottom: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
