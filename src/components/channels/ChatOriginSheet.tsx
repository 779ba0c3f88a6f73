import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errorMessage';
import { hasErrorStatus } from '../../api/requestError';
import { useSubmit } from '../../hooks/useSubmit';
import { Button, FormField, Sheet } from '../ui';

interface Props {
  /** The server validates the address and reduces it to its origin. */
  onSubmit: (address: string) => Promise<void>;
  onClose: () => void;
}

export function ChatOriginSheet({ onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const { control, formState, getValues, setError } = useForm({
    defaultValues: { address: '' },
    mode: 'onChange',
  });

  async function submitAddress(): Promise<void> {
    await onSubmit(getValues('address'));
    onClose();
  }

  const { submit, isSubmitting } = useSubmit(submitAddress, (error) => {
    const isInvalid = hasErrorStatus(error, 422) && error.code === 'invalid_input';
    setError('address', { message: isInvalid ? t('origins.invalid') : getErrorMessage(error) });
  });

  return (
    <Sheet isOpen onClose={onClose} title={t('origins.add')} hasUnsavedChanges={formState.isDirty}>
      <FormField
        control={control}
        name="address"
        label={t('origins.address')}
        placeholder={t('origins.placeholder')}
        hint={t('origins.hint')}
        icon="web"
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common:add')} isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
