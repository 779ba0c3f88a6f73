import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/useAppStores';
import type { Tone } from '../../theme';
import { ListItem, OptionSheet, type IconName, type Option } from '../ui';

interface Props<Value> {
  icon: IconName;
  tone: Tone;
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function PreferenceItem<Value extends string>({ icon, tone, ...sheetProps }: Props<Value>): ReactElement {
  const { title, options, selectedValue } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label;

  return (
    <>
      <ListItem icon={icon} tone={tone} title={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function AppearanceItem(): ReactElement {
  const { t } = useTranslation('account');
  const [preferences, setPreferences] = usePreferences();

  return (
    <PreferenceItem
      icon="theme-light-dark"
      tone="info"
      title={t('appearance.title')}
      options={[
        { value: 'system', label: t('system'), icon: 'cellphone', tone: 'info' },
        { value: 'light', label: t('appearance.light'), icon: 'white-balance-sunny', tone: 'warning' },
        { value: 'dark', label: t('appearance.dark'), icon: 'weather-night' },
      ]}
      selectedValue={preferences.appearance}
      onSelect={(appearance) => setPreferences({ appearance })}
    />
  );
}

/** Each language is listed under its own name, which its speakers can find in any interface language. */
export function LanguageItem(): ReactElement {
  const { t } = useTranslation('account');
  const [preferences, setPreferences] = usePreferences();

  return (
    <PreferenceItem
      icon="translate"
      tone="primary"
      title={t('language.title')}
      options={[
        { value: 'system', label: t('system') },
        { value: 'en', label: t('language.name', { lng: 'en' }) },
        { value: 'es', label: t('language.name', { lng: 'es' }) },
      ]}
      selectedValue={preferences.language}
      onSelect={(language) => setPreferences({ language })}
    />
  );
}
