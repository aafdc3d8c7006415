import type { Offer } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import { OFFER_HOURS } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAnswerOffer, useNegotiation, useOvertaken, type OfferAnswer } from '../../hooks/useOffers';
import { takeHomeText, wordedFor } from '../../utils/offerWords';
import { showToast } from '../../utils/toast';
import { MovedOnSheet } from './MovedOnSheet';

interface AnswerSheetProps {
  offer: Offer;
  answer: OfferAnswer;
  onClose: () => void;
}

/** Says what accepting, declining or withdrawing will do, before it is done. */
export function AnswerSheet({ offer, answer, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation('offers');
  const { rival_count: rivals = 0, rivals: [best] = [] } = useNegotiation(offer.id).data ?? { ...offer, rivals: [] };
  const move = answer === 'withdraw' && offer.status === 'accepted' ? 'giveUp' : answer;
  const words = {
    ...wordedFor(offer.your_side),
    name: offer.other_person.display_name,
    amount: dollars(offer.amount_cents),
    money: takeHomeText(offer.your_side, offer.amount_cents, offer.pair.shipping_cents),
    hours: OFFER_HOURS,
  };
  const answering = useAnswerOffer(offer, answer, () => {
    onClose();
    showToast({ tone: move === 'accept' ? 'success' : 'info', message: t(`confirm.${move}.done`, words) });
  });
  const higher = best && best.from_role === 'buyer' && best.amount_cents > offer.amount_cents;

  // Withdrawing an offer that has just been accepted would give up the pair.
  const overtaken = useOvertaken(offer);

  return (
    <ConfirmSheet
      visible
      title={t(`confirm.${move}.title`, words)}
      message={t(`confirm.${move}.message`, words)}
      confirmLabel={t(`confirm.${move}.button`, words)}
      cancelLabel={t('confirm.notNow')}
      variant={move === 'accept' ? 'primary' : 'danger'}
      busy={answering.isPending}
      error={answering.error}
      onConfirm={answering.mutate}
      onClose={onClose}
    >
      {move === 'accept' && rivals > 0 && (
        <Banner
          tone="warning"
          title={higher ? t('rivals.higher', { name: best.buyer.display_name, amount: dollars(best.amount_cents) }) : undefined}
          message={t('rivals.willEnd', { count: rivals })}
        />
      )}
      {overtaken && !answering.isPending && <MovedOnSheet offer={overtaken} onClose={onClose} />}
    </ConfirmSheet>
  );
}
