import type { Offer } from '@outgrown/rules/api/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { OfferStanding } from './OfferStanding';

/** Covers a question that the other person, or the clock, has overtaken. */
export function MovedOnSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const { t } = useTranslation('offers');
  return (
    <Sheet visible title={t('movedOn.title')} onClose={onClose} footer={<Button label={t('movedOn.button')} onPress={onClose} />}>
      <OfferStanding offer={offer} />
    </Sheet>
  );
}
