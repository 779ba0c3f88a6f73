import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dealership } from '../api/generated';
import { EditorLayout } from '../components/settings/EditorLayout';
import { findOverlongGreetingLanguage, GreetingSection } from '../components/settings/GreetingSection';
import { LanguagesSection } from '../components/settings/LanguagesSection';
import { OverflowSection } from '../components/settings/OverflowSection';
import { Banner, Button, ListCard, ListItem, PhoneField, Section, ToggleItem } from '../components/ui';
import { useSettingsEditor } from '../hooks/useSettingsEditor';
import type { RootScreenProps } from '../navigation/types';
import { normalizePhoneNumber } from '../utils/phoneNumbers';

function hasValidDeskNumber({ deskNumber }: Dealership): boolean {
  return deskNumber === null || normalizePhoneNumber(deskNumber) !== null;
}

function isValidDraft(draft: Dealership): boolean {
  return hasValidDeskNumber(draft) && !findOverlongGreetingLanguage(draft);
}

export function AiAnsweringScreen({ navigation }: RootScreenProps<'AiAnswering'>): ReactElement {
  const { t } = useTranslation('settings');
  const { draft, onChange, save, isSaveRefused, ...editorState } = useSettingsEditor(isValidDraft);
  const openRehearsal = (): void => navigation.navigate('Rehearsal');

  return (
    <EditorLayout
      title={t('ai.title')}
      onSave={save}
      {...editorState}
      footer={
        <Button
          variant="secondary"
          icon="play-circle-outline"
          label={t(editorState.isDirty ? 'ai.saveAndTry' : 'rehearsal.title')}
          onPress={() => (editorState.isDirty ? save(openRehearsal) : openRehearsal())}
        />
      }
    >
      <ListCard>
        <ToggleItem
          icon="creation"
          title={t('ai.enabled')}
          subtitle={t('ai.enabledDetail')}
          isOn={draft.aiEnabled}
          onChange={(aiEnabled) => onChange({ aiEnabled })}
        />
      </ListCard>
      {draft.aiEnabled ? (
        <OverflowSection draft={draft} onChange={onChange} />
      ) : (
        <Banner icon="phone-missed-outline" message={t('ai.disabledWarning')} />
      )}
      <GreetingSection draft={draft} onChange={onChange} />
      <LanguagesSection draft={draft} onChange={onChange} />
      <Section title={t('ai.knowledge')}>
        <ListCard>
          <ListItem
            icon="help-circle-outline"
            tone="info"
            title={t('questions.title')}
            subtitle={
              draft.aiQuestions.length > 0
                ? t('questions.count', { count: draft.aiQuestions.length })
                : t('questions.none')
            }
            onPress={() => navigation.navigate('AiQuestions')}
          />
        </ListCard>
      </Section>
      <Section title={t('ai.deskNumber')}>
        <PhoneField
          label={t('ai.deskNumber')}
          isLabelHidden
          autoComplete="off"
          returnKeyType="done"
          placeholder={t('ai.deskNumberPlaceholder')}
          hint={t('ai.deskNumberHint')}
          value={draft.deskNumber ?? ''}
          onChangeText={(text) => onChange({ deskNumber: text || null })}
          error={isSaveRefused && !hasValidDeskNumber(draft) ? t('ai.deskNumberInvalid') : undefined}
        />
      </Section>
    </EditorLayout>
  );
}
