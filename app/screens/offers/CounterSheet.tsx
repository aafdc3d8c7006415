import type { Offer } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import { leastOffer } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterOffer, useNegotiation, useOvertaken } from '../../hooks/useOffers';
import { midpointSuggestions } from '../../utils/offerSuggestions';
import { showToast } from '../../utils/toast';
import { AmountSheet } from './AmountSheet';
import { MovedOnSheet } from './MovedOnSheet';

export function CounterSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const { t } = useTranslation('offers');
  const { data: negotiation } = useNegotiation(offer.id);
  const countering = useCounterOffer(offer.id, ({ status, amount_cents }) => {
    onClose();
    const news = status === 'accepted' || status === 'declined' ? status : 'counter';
    showToast({ tone: news === 'declined' ? 'info' : 'success', message: t(`sent.${news}`, { amount: dollars(amount_cents) }) });
  });
  const pair = negotiation?.pair ?? offer.pair;
  const theirs = dollars(offer.amount_cents);
  const overtaken = useOvertaken(offer);

  return (
    <AmountSheet
      title={t('counter.title', { theirs })}
      pair={pair}
      side={offer.your_side}
      answered={offer}
      hint={t(`counter.bounds.${offer.your_side}`, {
        theirs,
        price: dollars(pair.price_cents),
        least: dollars(leastOffer(pair.price_cents)),
      })}
      suggestions={negotiation ? midpointSuggestions(negotiation, negotiation.history) : []}
      sending={countering}
      onSend={countering.mutate}
      onClose={onClose}
    >
      {overtaken && !countering.isPending && <MovedOnSheet offer={overtaken} onClose={onClose} />}
    </AmountSheet>
  );
}
