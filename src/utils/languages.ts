import { i18n } from '../i18n';

/** "es" or "es-MX" gives "Spanish". Hermes has no `Intl.DisplayNames`, so an unlisted code is shown as it is. */
export function getLanguageName(languageCode: string): string {
  const names: Record<string, string> = i18n.t('settings:languageNames', { returnObjects: true });
  return names[languageCode.replace(/-.*/, '')] ?? languageCode.toUpperCase();
}
