import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listAvailableLanguages } from '../../api/dealership';
import { zAvailableLanguages } from '../../api/generated/zod.gen';
import { useServerData } from '../../hooks/useServerData';
import { useDealership } from '../../hooks/useSession';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { getLanguageName } from '../../utils/languages';
import { Chip, ChipGroup, Section, useToast } from '../ui';

const COLLAPSED_CHIP_COUNT = 5;
const LANGUAGES_CACHE = { key: 'availableLanguages', schema: zAvailableLanguages.shape.languages };

export function LanguagesSection({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const savedLanguages = useDealership().aiLanguages;
  const { data: availableLanguages } = useServerData(listAvailableLanguages, { cache: LANGUAGES_CACHE });
  const [isExpanded, setIsExpanded] = useState(false);

  const languages = [...new Set([...(availableLanguages ?? []), ...savedLanguages])];
  const visibleLanguages = languages.filter(
    (language, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || savedLanguages.includes(language),
  );
  const hasOnlyBuiltInLanguages = availableLanguages && availableLanguages.length < COLLAPSED_CHIP_COUNT;

  function toggleLanguage(language: string): void {
    if (language === draft.language) return showToast({ message: t('errors.main_language_required') });
    const isEnabled = (candidate: string): boolean => draft.aiLanguages.includes(candidate);
    onChange({
      aiLanguages: languages.filter((candidate) =>
        candidate === language ? !isEnabled(candidate) : isEnabled(candidate),
      ),
    });
  }

  return (
    <Section
      title={t('ai.languages')}
      footnote={hasOnlyBuiltInLanguages ? t('ai.moreLanguagesHint') : undefined}
    >
      <ChipGroup>
        {visibleLanguages.map((language) => {
          const isSelected = draft.aiLanguages.includes(language);
          return (
            <Chip
              key={language}
              label={getLanguageName(language)}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() => toggleLanguage(language)}
            />
          );
        })}
        {visibleLanguages.length < languages.length && (
          <Chip label={t('ai.moreLanguages')} onPress={() => setIsExpanded(true)} />
        )}
      </ChipGroup>
    </Section>
  );
}
