import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCustomer } from '../../api/customers';
import { useSession } from '../../hooks/useSession';
import { DestructiveButton } from '../common/DestructiveButton';

interface Props {
  customerId: string;
  onDeleted: () => void;
}

export function DeleteCustomerButton({ customerId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('customers');
  const { http, stores } = useSession();

  async function handleConfirm(): Promise<void> {
    await deleteCustomer(http, customerId);
    onDeleted();
    stores.customers.getState().removeCustomer(customerId);
  }

  return (
    <DestructiveButton
      icon="trash-can-outline"
      texts={t('deleteCustomer', { returnObjects: true })}
      onConfirm={handleConfirm}
    />
  );
}
