import type { PairCard } from '@outgrown/rules/api/listings';
import type { Offer } from '@outgrown/rules/api/offers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useListing } from '../../hooks/useListing';
import { BuyBar } from '../listing/BuyBar';
import { LookElsewhere } from '../offers/LookElsewhere';

function TryAgain({ pair }: { pair: PairCard }): ReactElement | null {
  const { data: listing, isFetching } = useListing(pair.id);
  if (!listing && isFetching) return null;
  const withinReach = listing && (listing.status === 'active' || listing.standing.held_for_you || listing.standing.order_id);
  return withinReach ? <BuyBar listing={listing} priced /> : <LookElsewhere size={pair} />;
}

/** What can be done once an offer has ended without a sale. */
export function NextMove({ offer: { your_side, pair } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const removed = pair.status === 'removed';

  if (your_side === 'buyer') return removed ? <LookElsewhere size={pair} /> : <TryAgain pair={pair} />;
  if (removed) return <Button label={t('next.myListings')} variant="secondary" onPress={() => navigation.navigate('MyListings')} />;
  return <Button label={t('next.listing')} variant="secondary" onPress={() => navigation.navigate('Listing', { id: pair.id })} />;
}
