import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dealership } from '../../api/generated';
import { zDealership } from '../../api/generated/zod.gen';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { getLanguageName } from '../../utils/languages';
import { OptionSheet, Section, TextField } from '../ui';

const GreetingSchema = zDealership.shape.aiGreeting;

function getGreeting(settings: Dealership, language: string): string {
  return language === settings.language
    ? settings.aiGreeting
    : (settings.aiGreetingTranslations[language] ?? '');
}

export function findOverlongGreetingLanguage(settings: Dealership): string | undefined {
  const languages = [settings.language, ...Object.keys(settings.aiGreetingTranslations)];
  return languages.find((language) => !GreetingSchema.safeParse(getGreeting(settings, language)).success);
}

export function GreetingSection({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const [selectedLanguage, setSelectedLanguage] = useState(draft.language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const language = draft.aiLanguages.includes(selectedLanguage) ? selectedLanguage : draft.language;
  const languageName = getLanguageName(language);
  const overlongLanguage = findOverlongGreetingLanguage(draft);

  function changeGreeting(greeting: string): void {
    if (language === draft.language) onChange({ aiGreeting: greeting });
    else onChange({ aiGreetingTranslations: { ...draft.aiGreetingTranslations, [language]: greeting } });
  }

  const languageAction = {
    label: `${languageName} ▾`,
    accessibilityLabel: `${t('ai.greetingLanguage')}, ${languageName}`,
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <Section
      title={t('ai.greeting')}
      footnote={t('ai.disclosureHint')}
      action={draft.aiLanguages.length > 1 ? languageAction : undefined}
    >
      <TextField
        label={t('ai.greeting')}
        isLabelHidden
        multiline
        value={getGreeting(draft, language)}
        onChangeText={changeGreeting}
        placeholder={t('ai.greetingPlaceholder')}
        characterLimit={GreetingSchema.maxLength ?? undefined}
        error={overlongLanguage && t('ai.greetingTooLong', { language: getLanguageName(overlongLanguage) })}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('ai.greetingLanguage')}
        options={draft.aiLanguages.map((value) => ({
          value,
          label: getLanguageName(value),
          subtitle: getGreeting(draft, value) || t('ai.builtInGreeting'),
        }))}
        selectedValue={language}
        onSelect={setSelectedLanguage}
      />
    </Section>
  );
}
