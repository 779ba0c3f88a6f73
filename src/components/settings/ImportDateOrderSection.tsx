import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { ListCard, ListItem, OptionSheet, Section } from '../ui';

const DATE_ORDERS = [null, 'monthFirst', 'dayFirst'] as const;

export function ImportDateOrderSection({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title={t('dateOrder.section')}>
      <ListCard>
        <ListItem
          icon="file-table-outline"
          tone="success"
          title={t('dateOrder.title')}
          subtitle={t(`dateOrder.${draft.importDateOrder ?? 'automatic'}.label`)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('dateOrder.title')}
        options={DATE_ORDERS.map((value) => ({
          value,
          ...t(`dateOrder.${value ?? 'automatic'}`, { returnObjects: true }),
        }))}
        selectedValue={draft.importDateOrder}
        onSelect={(importDateOrder) => onChange({ importDateOrder })}
      />
    </Section>
  );
}
