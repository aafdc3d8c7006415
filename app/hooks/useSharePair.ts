import { useTranslation } from 'react-i18next';
import { sharePair } from '../services/sharePair';
import { showToast } from '../utils/toast';

export function useSharePair(): (pair: { id: string; title: string }) => void {
  const { t } = useTranslation('pair');
  return pair =>
    void sharePair(pair).then(
      outcome => outcome === 'copied' && showToast({ tone: 'success', message: t('detail.linkCopied') }),
      () => showToast({ tone: 'error', message: t('detail.shareFailed') })
    );
}
