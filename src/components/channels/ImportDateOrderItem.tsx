import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dealership } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useDealership } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { ListItem, OptionSheet, Spinner } from '../ui';

const DATE_ORDERS = [null, 'monthFirst', 'dayFirst'] as const;

/** Saves the choice at once. */
export function ImportDateOrderItem(): ReactElement {
  const { t } = useTranslation('settings');
  const dealership = useDealership();
  const saveSettings = useSaveSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { submit: saveDateOrder, isSubmitting } = useSubmit(
    (importDateOrder: Dealership['importDateOrder']) =>
      saveSettings({ base: dealership, draft: { ...dealership, importDateOrder }, hasConflict: false }),
    useErrorToast(),
  );

  return (
    <>
      <ListItem
        icon="calendar-text"
        tone="success"
        title={t('dateOrder.title')}
        subtitle={t(`dateOrder.${dealership.importDateOrder ?? 'automatic'}.label`)}
        trailing={isSubmitting && <Spinner />}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('dateOrder.title')}
        options={DATE_ORDERS.map((value) => ({
          value,
          ...t(`dateOrder.${value ?? 'automatic'}`, { returnObjects: true }),
        }))}
        selectedValue={dealership.importDateOrder}
        onSelect={saveDateOrder}
      />
    </>
  );
}
