import { useTranslation } from 'react-i18next';
import { showToast } from '../stores';
import { useServices } from './useRuntime';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyToClipboard() {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  return (text: string) => {
    clipboard.copyText(text);
    showToast(t('common.copied'));
  };
}
