import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Holiday } from '../../api/generated';
import { zHoliday } from '../../api/generated/zod.gen';
import { usePlatform } from '../../platform';
import { formatRelativeDay } from '../../utils/dates';
import { FieldError, FormField, ListCard, ListItem, Sheet, Text } from '../ui';
import { LENGTH_MESSAGES, trimBefore } from './formValidation';
import { HolidayBookingsBanner } from './HolidayBookingsBanner';
import { SheetButtons } from './SheetButtons';

interface Props {
  initialValues: Holiday;
  minimumDate: string;
  /** The dates of the other holidays. */
  usedDates: string[];
  onSubmit: (holiday: Holiday) => void;
  /** Absent for a new holiday. */
  onRemove?: () => void;
  onClose: () => void;
}

export function HolidaySheet({
  initialValues,
  minimumDate,
  usedDates,
  onSubmit,
  onRemove,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('settings');
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const schema = z.object({
    name: trimBefore(zHoliday.shape.name),
    date: z.iso
      .date(t('holidays.dateRequired'))
      .refine((date) => !usedDates.includes(date), t('holidays.duplicate')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema, LENGTH_MESSAGES),
    defaultValues: initialValues,
  });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });

  function confirmDate(date: string): void {
    setIsPickerOpen(false);
    dateField.onChange(date);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(onRemove ? 'holidays.edit' : 'holidays.add')}
      hasUnsavedChanges={formState.isDirty}
    >
      <FormField
        control={control}
        name="name"
        label={t('holidays.name')}
        placeholder={t('holidays.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ListCard>
        <ListItem
          icon="calendar-month-outline"
          tone="info"
          title={t('holidays.date')}
          value={dateField.value ? formatRelativeDay(dateField.value) : t('holidays.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <FieldError message={dateState.error?.message} />
      {dateField.value !== '' && <HolidayBookingsBanner date={dateField.value} />}
      <Text variant="footnote" color="textMuted">
        {t('holidays.hint')}
      </Text>
      <SheetButtons onSubmit={() => void handleSubmit(onSubmit)()} onRemove={onRemove} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('holidays.date')}
          value={dateField.value || minimumDate}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
