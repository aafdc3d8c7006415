import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';

/** Puts a text on the clipboard, and says whether that worked. */
export function useCopy(): (text: string) => void {
  const { t } = useTranslation('orders');
  const tell = (copied: boolean): void =>
    showToast({ tone: copied ? 'success' : 'error', message: t(copied ? 'copy.done' : 'copy.failed') });
  return text => void setStringAsync(text).then(tell, () => tell(false));
}
