import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Columns } from '../components/common/Columns';
import { EditorLayout } from '../components/settings/EditorLayout';
import { HolidaysSection } from '../components/settings/HolidaysSection';
import { SetupStepButton } from '../components/settings/SetupStepButton';
import { TimeZoneCard } from '../components/settings/TimeZoneCard';
import { isValidHours } from '../components/settings/WeekdayRow';
import { WeeklyHoursSection } from '../components/settings/WeeklyHoursSection';
import { useSettingsEditor } from '../hooks/useSettingsEditor';
import type { RootScreenProps } from '../navigation/types';

export function BusinessHoursScreen({ route }: RootScreenProps<'BusinessHours'>): ReactElement {
  const { t } = useTranslation('settings');
  const { draft, onChange, save, ...editorState } = useSettingsEditor(
    ({ businessHours }) => businessHours.every(isValidHours),
    'hasSavedHours',
  );

  return (
    <EditorLayout
      title={t('hours.title')}
      onSave={save}
      {...editorState}
      isWide
      footer={
        route.params?.isSetupStep && (
          <SetupStepButton keepLabel={t('hours.keep')} onSave={save} {...editorState} />
        )
      }
    >
      <TimeZoneCard draft={draft} onChange={onChange} />
      <Columns>
        <Column>
          <WeeklyHoursSection draft={draft} onChange={onChange} />
        </Column>
        <Column>
          <HolidaysSection draft={draft} onChange={onChange} />
        </Column>
      </Columns>
    </EditorLayout>
  );
}
