import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Customer, CustomerInput } from '../../api/generated';
import { sizes } from '../../theme';
import { formatCustomerName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { parseCustomerQuery } from '../customers/customerFormSchema';
import { CustomerFormSheet } from '../customers/CustomerFormSheet';
import { CustomerPanel } from '../customers/CustomerPanel';
import { CustomerPicker } from '../inbox/CustomerPicker';
import { Avatar, ListCard, ListItem, Sheet } from '../ui';
import type { AppointmentFieldProps } from './appointmentFormSchema';

interface Props extends AppointmentFieldProps {
  customer: Customer | undefined;
}

/** Picks or adds the customer of a new appointment. For a stored one it opens the customer panel. */
export function CustomerField({ form, appointment, customer }: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'customers']);
  const { field, fieldState } = useController({ control: form.control, name: 'customerId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [newCustomer, setNewCustomer] = useState<CustomerInput | null>(null);
  const identity = customer
    ? { name: customer.name, phone: customer.phones[0], email: customer.emails[0] }
    : appointment?.customer;
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  function selectCustomer(customerId: string): void {
    if (customerId !== field.value) form.setValue('vehicleId', null);
    field.onChange(customerId);
    closeSheet();
  }

  function renderNewCustomerAction(query: string): ReactElement {
    return (
      <ListCard>
        <ListItem
          icon="account-plus-outline"
          title={t('customers:contact.new')}
          subtitle={query}
          onPress={() => {
            closeSheet();
            setNewCustomer(parseCustomerQuery(query));
          }}
        />
      </ListCard>
    );
  }

  return (
    <>
      {identity ? (
        <ListItem
          leading={<Avatar name={identity.name} size={sizes.iconTile} />}
          title={formatCustomerName(identity)}
          subtitle={identity.name && identity.phone ? formatPhoneNumber(identity.phone) : t('form.customer')}
          onPress={openSheet}
        />
      ) : (
        <ListItem
          icon="account-search-outline"
          tone={fieldState.error ? 'danger' : 'success'}
          title={t(field.value ? 'form.customer' : 'form.chooseCustomer')}
          titleColor={fieldState.error ? 'danger' : 'primary'}
          subtitle={field.value ? undefined : t('form.customerHint')}
          onPress={openSheet}
        />
      )}
      {appointment ? (
        <CustomerPanel customerId={appointment.customerId} isOpen={isSheetOpen} onClose={closeSheet} />
      ) : (
        <Sheet isOpen={isSheetOpen} isFullHeight title={t('form.customer')} onClose={closeSheet}>
          <CustomerPicker onSelect={({ id }) => selectCustomer(id)} renderAction={renderNewCustomerAction} />
        </Sheet>
      )}
      {newCustomer && (
        <CustomerFormSheet
          customer={newCustomer}
          onSaved={selectCustomer}
          onClose={() => setNewCustomer(null)}
        />
      )}
    </>
  );
}
