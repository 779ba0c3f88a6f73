import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vehicle, VehicleInput } from '../../api/generated';
import { createVehicle, deleteVehicle, updateVehicle } from '../../api/vehicles';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../theme';
import { pickDirtyValues } from '../../utils/pickDirtyValues';
import { DestructiveButton } from '../common/DestructiveButton';
import { FieldError, FormField, Sheet } from '../ui';
import { getVehicleFormValues, VehicleFormSchema } from './vehicleFormSchema';

interface Props {
  customerId: string;
  /** Absent for a new vehicle. */
  vehicle?: Vehicle;
  /** Awaited before the sheet closes. `vehicleId` is null after a deletion. */
  onSaved: (vehicleId: string | null) => Promise<void>;
  onClose: () => void;
}

/** Keeps all 17 characters in view. */
const VIN_MAX_FONT_SCALE = 1.6;

export function VehicleFormSheet({ customerId, vehicle, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { http } = useSession();
  const form = useForm({
    resolver: zodResolver(VehicleFormSchema),
    defaultValues: getVehicleFormValues(vehicle),
  });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;

  const { submit, isSubmitting, errorMessage } = useSubmit(async (input: VehicleInput) => {
    const { id } = await (vehicle
      ? updateVehicle(http, vehicle.id, pickDirtyValues(input, dirtyFields))
      : createVehicle(http, customerId, input));
    await onSaved(id);
    onClose();
  });
  const submitForm = (): void => void form.handleSubmit(submit)();

  async function handleDelete(vehicleId: string): Promise<void> {
    await deleteVehicle(http, vehicleId);
    await onSaved(null);
    onClose();
  }

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t(vehicle ? 'vehicle.edit' : 'vehicle.add')}
      action={{ label: t('common:save'), isLoading: isSubmitting, onPress: submitForm }}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FieldError message={errorMessage} />
      <FormField
        control={control}
        name="vin"
        label={t('vehicle.vin')}
        hint={t('vehicle.vinHint')}
        maxFontSizeMultiplier={VIN_MAX_FONT_SCALE}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('make')}
      />
      <FormField
        control={control}
        name="make"
        label={t('vehicle.make')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('model')}
      />
      <FormField
        control={control}
        name="model"
        label={t('vehicle.model')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('year')}
      />
      <View style={styles.row}>
        <FormField
          control={control}
          name="year"
          label={t('vehicle.year')}
          inputMode="numeric"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('mileage')}
          style={styles.column}
        />
        <FormField
          control={control}
          name="mileage"
          label={t('vehicle.mileage')}
          inputMode="numeric"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          style={styles.column}
        />
      </View>
      {vehicle && (
        <DestructiveButton
          icon="trash-can-outline"
          texts={t('deleteVehicle', { returnObjects: true })}
          onConfirm={() => handleDelete(vehicle.id)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
