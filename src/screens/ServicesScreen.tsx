import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ServiceType } from '../api/generated';
import { zDealership } from '../api/generated/zod.gen';
import { getServiceIcon } from '../components/appointments/getServiceIcon';
import { EditorLayout } from '../components/settings/EditorLayout';
import { ServiceTypeSheet } from '../components/settings/ServiceTypeSheet';
import { SetupStepButton } from '../components/settings/SetupStepButton';
import { Stepper } from '../components/settings/Stepper';
import { FieldError, ListCard, ListItem, Section } from '../components/ui';
import { useSettingsEditor } from '../hooks/useSettingsEditor';
import type { RootScreenProps } from '../navigation/types';
import { upsertById } from '../utils/mergeSettings';

const DEFAULT_DURATION_MIN = 60;

export function ServicesScreen({ route }: RootScreenProps<'Services'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { draft, onChange, save, ...editorState } = useSettingsEditor(
    (settings) => settings.serviceTypes.length > 0,
    'hasSavedServices',
  );
  const [editedType, setEditedType] = useState<ServiceType | null>(null);
  const otherTypes = draft.serviceTypes.filter(({ id }) => id !== editedType?.id);
  const isExistingType = otherTypes.length < draft.serviceTypes.length;

  function replaceServiceTypes(serviceTypes: ServiceType[]): void {
    onChange({ serviceTypes });
    setEditedType(null);
  }

  const addAction = {
    label: t('common:add'),
    accessibilityLabel: t('services.add'),
    onPress: () => setEditedType({ id: createUuid(), name: '', durationMin: DEFAULT_DURATION_MIN }),
  };

  return (
    <EditorLayout
      title={t('services.title')}
      onSave={save}
      {...editorState}
      footer={
        route.params?.isSetupStep && (
          <SetupStepButton keepLabel={t('services.keep')} onSave={save} {...editorState} />
        )
      }
    >
      <Section title={t('services.capacity')} footnote={t('services.capacityHint')}>
        <Stepper
          label={t('services.slotCapacity')}
          valueText={String(draft.slotCapacity)}
          value={draft.slotCapacity}
          bounds={zDealership.shape.slotCapacity}
          onChange={(slotCapacity) => onChange({ slotCapacity })}
        />
      </Section>
      <Section title={t('services.list')} action={addAction} footnote={t('services.listHint')}>
        {draft.serviceTypes.length === 0 && <FieldError message={t('services.empty')} />}
        <ListCard>
          {draft.serviceTypes.map((serviceType) => (
            <ListItem
              key={serviceType.id}
              icon={getServiceIcon(serviceType.name)}
              tone="warning"
              title={serviceType.name}
              subtitle={t('services.minutes', { minutes: serviceType.durationMin })}
              onPress={() => setEditedType(serviceType)}
            />
          ))}
        </ListCard>
      </Section>
      {editedType && (
        <ServiceTypeSheet
          initialValues={editedType}
          usedNames={otherTypes.map(({ name }) => name)}
          onSubmit={(serviceType) => replaceServiceTypes(upsertById(draft.serviceTypes, serviceType))}
          onRemove={isExistingType ? () => replaceServiceTypes(otherTypes) : undefined}
          onClose={() => setEditedType(null)}
        />
      )}
    </EditorLayout>
  );
}
