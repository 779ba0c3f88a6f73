import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createCustomer, updateCustomer } from '../../api/customers';
import type { CustomerInput } from '../../api/generated';
import { useDealership, useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { pickDirtyValues } from '../../utils/pickDirtyValues';
import { Chip, ChipGroup, FieldError, FormField, Sheet, Text } from '../ui';
import { ContactFields } from './ContactFields';
import { getCustomerFormValues, CustomerFormSchema } from './customerFormSchema';

interface Props {
  /** Without `id`, the initial values of a new customer. */
  customer: CustomerInput & { id?: string };
  /** Awaited before the sheet closes. */
  onSaved: (customerId: string) => Promise<void> | void;
  onClose: () => void;
}

/** The languages in which the server writes appointment texts. */
const TEXT_LANGUAGES = ['en', 'es', 'fr'];

export function CustomerFormSheet({ customer, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { http } = useSession();
  const { aiLanguages } = useDealership();
  const form = useForm({
    resolver: zodResolver(CustomerFormSchema),
    defaultValues: getCustomerFormValues(customer),
  });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const { field: languageField } = useController({ control, name: 'preferredLanguage' });
  const languages = new Set([...TEXT_LANGUAGES, ...aiLanguages].concat(customer.preferredLanguage ?? []));

  const { submit, isSubmitting, errorMessage } = useSubmit(async (input: CustomerInput) => {
    const { id } = await (customer.id
      ? updateCustomer(http, customer.id, pickDirtyValues(input, dirtyFields))
      : createCustomer(http, input));
    await onSaved(id);
    onClose();
  });

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t(customer.id ? 'contact.edit' : 'contact.new')}
      action={{
        label: t('common:save'),
        isLoading: isSubmitting,
        onPress: () => void form.handleSubmit(submit)(),
      }}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FieldError message={errorMessage} />
      <FormField
        control={control}
        name="name"
        label={t('contact.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phones.0.text')}
      />
      <ContactFields control={control} name="phones" />
      <ContactFields control={control} name="emails" />
      <View role="radiogroup" aria-label={t('contact.language')} style={styles.languageField}>
        <Text variant="small" weight="semibold">
          {t('contact.language')}
        </Text>
        <ChipGroup>
          {[...languages, null].map((language) => (
            <Chip
              key={language}
              role="radio"
              label={language ? getLanguageName(language) : t('contact.noLanguage')}
              isSelected={language === languageField.value}
              onPress={() => languageField.onChange(language)}
            />
          ))}
        </ChipGroup>
        <Text variant="footnote" color="textMuted">
          {t('contact.languageHint')}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ languageField: { gap: spacing.sm } });
