import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ui';
import { usePlatform } from '../platform';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const showToast = useToast();

  return (text) => {
    clipboard.copyText(text);
    showToast({ message: t('copied') });
  };
}
