import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../components/settings/EditorLayout';
import { HolidaysSection } from '../components/settings/HolidaysSection';
import { TimeZoneCard } from '../components/settings/TimeZoneCard';
import { isValidHours } from '../components/settings/WeekdayRow';
import { WeeklyHoursSection } from '../components/settings/WeeklyHoursSection';
import { useSettingsEditor } from '../hooks/useSettingsEditor';

export function BusinessHoursScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { draft, onChange, save, ...editorState } = useSettingsEditor(({ businessHours }) =>
    businessHours.every(isValidHours),
  );

  return (
    <EditorLayout title={t('hours.title')} onSave={save} {...editorState}>
      <TimeZoneCard draft={draft} onChange={onChange} />
      <WeeklyHoursSection draft={draft} onChange={onChange} />
      <HolidaysSection draft={draft} onChange={onChange} />
    </EditorLayout>
  );
}
