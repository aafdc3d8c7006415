import type { Listing } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBestOfferOn } from '../../hooks/useOffers';
import { momentText } from '../../utils/moments';
import { StandingRow } from './StandingRow';

/** Tells a seller, on their own pair, that it is held for a buyer or that offers are open. */
export function OffersOnPair({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { offer: accepted, pending_offers: count } = listing.standing;
  const offer = useBestOfferOn(listing.id, count > 0) ?? accepted;
  if (!offer) return null;

  const words = { count, amount: dollars(offer.amount_cents), until: momentText(offer.expires_at, now) };
  const key = offer.status === 'accepted' ? 'heldForBuyer' : offer.from_role === 'buyer' ? 'offers' : 'counters';
  return (
    <StandingRow
      icon={key === 'heldForBuyer' ? 'lock-clock' : 'local-offer'}
      tone={key === 'offers' ? 'warning' : 'info'}
      title={t(key === 'heldForBuyer' ? 'standing.heldForBuyer.title' : 'standing.offers.title', words)}
      detail={t(`standing.${key}.detail`, words)}
      onPress={() => navigation.navigate('Negotiation', { id: offer.id })}
    />
  );
}
