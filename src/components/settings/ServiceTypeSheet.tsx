import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ServiceType } from '../../api/generated';
import { zServiceType } from '../../api/generated/zod.gen';
import { Chip, ChipGroup, FormField, Sheet } from '../ui';
import { LENGTH_MESSAGES, trimBefore } from './formValidation';
import { SheetButtons } from './SheetButtons';
import { Stepper } from './Stepper';

interface Props {
  initialValues: ServiceType;
  /** The names of the other service types. */
  usedNames: string[];
  onSubmit: (serviceType: ServiceType) => void;
  /** Absent for a new service type. */
  onRemove?: () => void;
  onClose: () => void;
}

const DURATION_STEP_MIN = 5;
const COMMON_DURATIONS_MIN = [30, 60, 120, 240];

export function ServiceTypeSheet({
  initialValues,
  usedNames,
  onSubmit,
  onRemove,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('settings');
  const isUnusedName = (name: string): boolean =>
    usedNames.every((usedName) => usedName.toLowerCase() !== name.toLowerCase());
  const schema = zServiceType.extend({
    name: trimBefore(zServiceType.shape.name).refine(isUnusedName, t('services.duplicate')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema, LENGTH_MESSAGES),
    defaultValues: initialValues,
  });
  const { field: durationField } = useController({ control, name: 'durationMin' });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(onRemove ? 'services.edit' : 'services.add')}
      hasUnsavedChanges={formState.isDirty}
    >
      <FormField
        control={control}
        name="name"
        label={t('services.name')}
        placeholder={t('services.namePlaceholder')}
        hint={t('services.nameHint')}
        returnKeyType="done"
      />
      <Stepper
        label={t('services.duration')}
        valueText={t('services.minutes', { minutes: durationField.value })}
        value={durationField.value}
        bounds={zServiceType.shape.durationMin}
        step={DURATION_STEP_MIN}
        onChange={durationField.onChange}
      />
      <ChipGroup>
        {COMMON_DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={t('services.minutes', { minutes })}
            isSelected={minutes === durationField.value}
            onPress={() => durationField.onChange(minutes)}
          />
        ))}
      </ChipGroup>
      <SheetButtons onSubmit={() => void handleSubmit(onSubmit)()} onRemove={onRemove} />
    </Sheet>
  );
}
